import { memo, type ReactElement } from 'react'
import { Box } from './primitives'

interface ProgressBarProps {
  label: string
  value: number
  max: number
}

export const ProgressBar = memo(function ProgressBar({
  label,
  value,
  max,
}: ProgressBarProps): ReactElement {
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-3 flex-row overflow-hidden rounded-pill bg-line"
    >
      <Box
        className="rounded-pill bg-primary-edge"
        style={{ width: `${(100 * value) / (max || 1)}%` }}
      />
    </Box>
  )
})
