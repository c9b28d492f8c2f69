import { Navigator, Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { Scenes } from './Scenes'
import type { ScreenStackProps } from './ScreenStack'

export function ScreenStack({ open, closed }: ScreenStackProps): ReactElement {
  return (
    <Navigator>
      {[...open, ...closed].map((name) => (
        <Stack.Protected key={name} guard={open.includes(name)}>
          <Navigator.Screen name={name} />
        </Stack.Protected>
      ))}
      <Scenes />
    </Navigator>
  )
}
