import type { ReactElement } from 'react'
import { Label, type InkColor } from './Label'
import { Box } from './primitives'

interface StatProps {
  value: string
  label: string
  color?: InkColor
  testID: string
}

export function Stat({ value, label, color, testID }: StatProps): ReactElement {
  return (
    <Box
      accessible
      className="max-w-full grow min-w-[30%] items-center rounded-md bg-page px-1 py-3"
    >
      <Label kind="title" color={color} testID={testID}>
        {value}
      </Label>
      <Label kind="caption" color="ink-soft" fits={label} className="text-center">
        {label}
      </Label>
    </Box>
  )
}
