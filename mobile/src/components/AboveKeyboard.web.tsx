import type { PropsWithChildren, ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

/** Safari's keyboard shrinks only the visual viewport, which is what the window's size follows. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return <View style={{ flex: 1, maxHeight: useWindowDimensions().height }}>{children}</View>
}
