import type { ReactElement, ReactNode, Ref } from 'react'
import { Pressable, type View, type ViewProps } from 'react-native'

export interface TouchProps extends Pick<
  ViewProps,
  'role' | 'testID' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-expanded'
> {
  onPress: () => unknown
  disabled?: boolean
  className?: string
  ref?: Ref<View>
  children?: ReactNode
}

/** Anything that can be tapped. */
export function Touch({ onPress, role = 'button', ...props }: TouchProps): ReactElement {
  return <Pressable role={role} onPress={() => void onPress()} {...props} />
}
