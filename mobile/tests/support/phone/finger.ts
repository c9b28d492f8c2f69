import { act } from '@testing-library/react-native/pure'
import { TextInput } from 'react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import { keyboard } from './NativeField'

export function hostsAround(element: ReactTestInstance | null): ReactTestInstance[] {
  if (!element) return []
  return [...(typeof element.type === 'string' ? [element] : []), ...hostsAround(element.parent)]
}

/** As ScrollView.js has it: a tap that the scroll view takes closes the keyboard, and no more. */
const isTakenByScrollView = (path: ReactTestInstance[], hasResponder: boolean) =>
  path.some(({ type, props: { keyboardShouldPersistTaps: persists = 'never' } }) => {
    if ((type as string) !== 'RCTScrollView' || !keyboard.isUp) return false
    return persists === 'never' || (persists === 'handled' && !hasResponder)
  })

/** Sends a touch through the responder system and the touch events, and gives the way to end it. */
export async function fingerDown(target: ReactTestInstance, touch: object = {}) {
  const path = hostsAround(target)
  const nativeEvent = { identifier: 0, pageX: 1, pageY: 1, touches: [{}], ...touch }
  const event = { nativeEvent, currentTarget: { measure() {} }, persist() {} }
  const responder = path.find(({ props }) => props.onStartShouldSetResponder?.(event))
  if (isTakenByScrollView(path, responder !== undefined)) {
    return () => act(async () => TextInput.State.currentlyFocusedInput().blur())
  }
  const send = (toResponder: string, toAll: string) =>
    act(async () => {
      responder?.props[toResponder]?.(event)
      for (const { props } of path) props[toAll]?.(event)
    })
  await send('onResponderGrant', 'onTouchStart')
  return () => send('onResponderRelease', 'onTouchEnd')
}
