import type { ReactElement, Ref } from 'react'
import { Pressable, type PressableProps, type View } from 'react-native'

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown
  ref?: Ref<View>
}

/** Anything that can be tapped. */
export function Touch({ onPress, role = 'button', ...props }: TouchProps): ReactElement {
  // react-native-web presses only buttons on Space, but checkboxes and the like need it too.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return
    event.preventDefault()
    onPress()
  }
  return (
    <Pressable role={role} onPress={() => void onPress()} onKeyDown={pressOnSpace} {...props} />
  )
}
