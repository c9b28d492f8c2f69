import type { ReactElement } from 'react'
import { Label } from './Label'
import { Box } from './primitives'

export interface Bar {
  value: number
  isToday: boolean
  /** Shown above and below the bar, where there are few. */
  captions?: [string, string]
}

interface BarChartProps {
  bars: Bar[]
  /** The whole chart as a sentence, for screen readers. */
  inWords: string
  testID: string
}

const TALLEST = 72

export function BarChart({ bars, inWords, testID }: BarChartProps): ReactElement {
  const most = Math.max(1, ...bars.map(({ value }) => value))
  const caption = (text?: string): ReactElement | undefined =>
    text === undefined ? undefined : (
      <Label kind="caption" color="ink-soft" maxFontSizeMultiplier={1}>
        {text}
      </Label>
    )
  return (
    <Box
      accessible
      role="img"
      aria-label={inWords}
      testID={testID}
      className="min-h-20 flex-row items-end gap-0.5"
    >
      {bars.map(({ value, isToday, captions }, index) => (
        <Box key={index} className="flex-1 items-center gap-1">
          {caption(captions?.[0])}
          <Box
            className={`min-h-1 w-full max-w-4 rounded-pill ${value === 0 ? 'bg-line' : isToday ? 'bg-select-bright' : 'bg-primary-bright'}`}
            style={{ height: (TALLEST * value) / most }}
          />
          {caption(captions?.[1])}
        </Box>
      ))}
    </Box>
  )
}
