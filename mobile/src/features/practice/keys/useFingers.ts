import { useEffect, type RefObject } from 'react'
import { Platform, type GestureResponderEvent, type View, type ViewProps } from 'react-native'

interface KeyActions {
  down(): void
  up(): void
}

const keysOnScreen = new Map<RefObject<View | null>, KeyActions>()
const keyByFinger = new Map<string, KeyActions>()

function land(finger: string, key: KeyActions): void {
  keyByFinger.set(finger, key)
  key.down()
}

function lift({ nativeEvent: { identifier } }: GestureResponderEvent): void {
  keyByFinger.get(identifier)?.up()
  keyByFinger.delete(identifier)
}

/** Gives each finger to the key that it is on. Android sends them all to the first finger's view. */
export function useFingers(
  view: RefObject<View | null>,
  key: KeyActions,
): Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> {
  useEffect(() => {
    keysOnScreen.set(view, key)
    return () => void keysOnScreen.delete(view)
  })

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, touches, pageX, pageY } = nativeEvent
    if (touches.length === 1) return land(identifier, key)
    for (const [{ current }, other] of keysOnScreen) {
      current?.measure((_x, _y, width, height, left, top) => {
        const isOnIt = pageX >= left && pageX < left + width && pageY >= top && pageY < top + height
        if (isOnIt) land(identifier, other)
      })
    }
  }

  return Platform.OS === 'android'
    ? { onTouchStart, onTouchEnd: lift }
    : { onTouchStart: key.down, onTouchEnd: key.up }
}
