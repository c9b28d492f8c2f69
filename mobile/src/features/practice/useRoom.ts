import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** What gives way as height runs short, mostly to the keyboard. */
export interface Room {
  /** Feedback takes the place of the example. */
  snug: boolean
  /** The prompt shares a line with the counter. */
  compact: boolean
  /** The letter keys keep to one row, which scrolls. */
  short: boolean
  /** Buttons lose their labels and share the letter keys' row. */
  cramped: boolean
}

const MENU_HEIGHT = 120

export function useRoom(menuOpen: boolean): [Room, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(Infinity)
  const onLayout = useCallback(
    (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height),
    [],
  )
  const left = height - (menuOpen ? MENU_HEIGHT : 0)
  return [
    { snug: left < 700, compact: left < 540, short: height < 540, cramped: height < 400 },
    onLayout,
  ]
}
