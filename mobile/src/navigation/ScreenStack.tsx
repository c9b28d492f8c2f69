import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { usePalette } from '@/components/usePalette'
import { useReducedMotion } from '@/components/useReducedMotion'

export interface ScreenStackProps {
  /** Route names. The first is where the stack goes when its screen closes. */
  open: readonly string[]
  closed: readonly string[]
}

export function ScreenStack({ open, closed }: ScreenStackProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: usePalette().page },
        // From iOS 26 a swipe anywhere goes back, unless it is kept to the edge.
        fullScreenGestureEnabled: false,
      }}
    >
      {[...open, ...closed].map((name) => (
        <Stack.Protected key={name} guard={open.includes(name)}>
          {/* The app's own keys reach the edge, so Practice is left only by its button. */}
          <Stack.Screen name={name} options={{ gestureEnabled: name !== 'practice' }} />
        </Stack.Protected>
      ))}
    </Stack>
  )
}
