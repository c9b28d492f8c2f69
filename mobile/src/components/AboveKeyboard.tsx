import type { PropsWithChildren, ReactElement } from 'react'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}
