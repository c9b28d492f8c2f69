import { useEffect, useRef, type RefObject } from 'react'
import { Platform, type View } from 'react-native'

/** In a browser, moves the focus to a control whenever `step` changes, so that keys alone will do. */
export function useKeyboardStart(step: unknown): RefObject<View | null> {
  const ref = useRef<View>(null)
  useEffect(() => {
    if (Platform.OS === 'web') ref.current?.focus()
  }, [step])
  return ref
}
