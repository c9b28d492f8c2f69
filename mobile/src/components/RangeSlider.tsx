import Slider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { Directed } from './Directed'
import { usePalette } from './usePalette'
import { useWriting } from './writing'

interface RangeSliderProps {
  label: string
  testID: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
}

/** The slider brings no keys, ARIA values or mirroring of its own. */
export function RangeSlider(props: RangeSliderProps): ReactElement {
  const { label, testID, value, min, max, onChange } = props
  const mirrored = useWriting().dir === 'rtl'
  const colors = usePalette()
  const forward = mirrored ? -1 : 1

  function moveByKey(event: KeyboardEvent): void {
    const target = {
      ArrowRight: value + forward,
      ArrowLeft: value - forward,
      ArrowUp: value + 1,
      ArrowDown: value - 1,
      PageUp: value + 10,
      PageDown: value - 10,
      Home: min,
      End: max,
    }[event.key]
    if (target === undefined) return
    event.preventDefault()
    onChange(Math.min(max, Math.max(min, target)))
  }

  return (
    // On web, `inverted` mirrors only the pointer, and the track follows the page's direction.
    <Directed dir={mirrored && Platform.OS === 'web' ? 'rtl' : 'ltr'}>
      <Slider
        testID={testID}
        aria-label={label}
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        tabIndex={0}
        onKeyDown={moveByKey}
        inverted={mirrored}
        disabled={max <= min}
        minimumValue={min}
        maximumValue={Math.max(max, min + 1)}
        step={1}
        value={value}
        onValueChange={(moved) => moved !== value && onChange(moved)}
        tapToSeek
        minimumTrackTintColor={colors['select-edge']}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors['select-edge']}
        thumbSize={26}
        style={{ height: 44 }}
      />
    </Directed>
  )
}
