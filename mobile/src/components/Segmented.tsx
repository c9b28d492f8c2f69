import type { ReactElement } from 'react'
import { Label } from './Label'
import { Box } from './primitives'
import { Touch } from './Touch'

interface SegmentedProps<T> {
  label: string
  options: { value: T; label: string; testID?: string; disabled?: boolean }[]
  value: T
  onChange: (value: T) => unknown
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>): ReactElement {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-pill border-2 border-line bg-surface p-0.5"
    >
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={selected}
            testID={option.testID}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-pill active:opacity-70 ${selected ? 'bg-select' : 'bg-surface'} ${option.disabled ? 'opacity-40' : ''}`}
          >
            <Label kind="strong" color={selected ? 'on-fill' : 'ink-soft'}>
              {option.label}
            </Label>
          </Touch>
        )
      })}
    </Box>
  )
}
