import { useCallback, useState } from 'react'
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native'
import { useTextScale } from '@/components/useTextScale'

/** What gives way as height runs short, mostly to the keyboard. */
export interface Room {
  /** Feedback takes the place of the prompt's example. */
  dropsExample: boolean
  /** The prompt shares a line with the counter. */
  isCompact: boolean
  /** The letter keys keep to one row, and Undo moves into the header. */
  isShort: boolean
  /** Skip and Mark known lose their labels, and all buttons share one row. */
  isCramped: boolean
}

export interface MeasuredRoom {
  room: Room
  onLayout(event: LayoutChangeEvent): void
}

const MENU_HEIGHT = 60

export function useRoom(menuOpen: boolean): MeasuredRoom {
  // The window stands in until the first layout, so that the screen does not open in another shape.
  const windowHeight = useWindowDimensions().height
  const [measured, setMeasured] = useState<number>()
  const onLayout = useCallback(
    (event: LayoutChangeEvent) => setMeasured(event.nativeEvent.layout.height),
    [],
  )
  // Text grows with its scale and space does not, so the need for room grows by less.
  const height = (measured ?? windowHeight) / Math.pow(useTextScale(), 0.75)
  const left = height - (menuOpen ? MENU_HEIGHT : 0)
  return {
    room: {
      dropsExample: left < 640,
      isCompact: left < 540,
      isShort: height < 540,
      isCramped: height < 400,
    },
    onLayout,
  }
}
