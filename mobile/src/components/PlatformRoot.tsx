import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { createPressGuard, PressGuardContext } from './pressGuard'

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  const [guard] = useState(() => createPressGuard())
  return (
    <PressGuardContext value={guard}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </PressGuardContext>
  )
}
