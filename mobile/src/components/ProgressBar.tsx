import { memo, type ReactElement } from 'react'
import { Box } from './primitives'

interface ProgressBarProps {
  label: string
  value: number
  /** A second stretch, for what is under way. */
  begun?: number
  max: number
  onFill?: boolean
  testID?: string
}

export const ProgressBar = memo(function ProgressBar(props: ProgressBarProps): ReactElement {
  const { label, value, begun = 0, max, onFill, testID } = props
  const stretch = (amount: number, color: string): ReactElement => (
    <Box
      className={`${amount > 0 ? 'min-w-2' : ''} shrink ${color}`}
      style={{ width: `${(100 * amount) / (max || 1)}%` }}
    />
  )
  return (
    <Box
      accessible
      role="progressbar"
      testID={testID}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={`h-3 flex-row overflow-hidden rounded-pill ${onFill ? 'bg-primary-edge' : 'bg-line'}`}
    >
      {stretch(
        value,
        onFill
          ? 'rounded-pill bg-on-fill'
          : begun
            ? 'bg-primary-bright'
            : 'rounded-pill bg-primary-bright',
      )}
      {begun > 0 && stretch(begun, 'bg-select-bright')}
    </Box>
  )
})
