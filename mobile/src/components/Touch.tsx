import { useRef, type ReactElement, type ReactNode, type Ref } from 'react'
import { Pressable, type View, type ViewProps } from 'react-native'
import { usePress } from './usePress'

export interface TouchProps extends Pick<
  ViewProps,
  'role' | 'testID' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-expanded'
> {
  onPress: () => unknown
  disabled?: boolean
  /** For keys and steppers, which are pressed in quick runs. */
  instant?: boolean
  className?: string
  ref?: Ref<View>
  children?: ReactNode
}

/** Anything that can be tapped. */
export function Touch({ onPress, instant, role = 'button', ...props }: TouchProps): ReactElement {
  const { isAllowed, press } = usePress({ onPress, instant, role })
  const beganTooSoon = useRef(false)
  return (
    <Pressable
      role={role}
      onPressIn={() => (beganTooSoon.current = !isAllowed())}
      // This comes just before onPress. TalkBack's click comes with neither, and must find it reset.
      onPressOut={() => setTimeout(() => (beganTooSoon.current = false))}
      onPress={() => beganTooSoon.current || press()}
      {...props}
    />
  )
}
