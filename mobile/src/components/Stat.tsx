import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Label, type InkColor } from './Label'
import { Box } from './primitives'

interface StatProps {
  value: string
  label: string
  color?: InkColor
  testID: string
}

const MIN_WIDTH_FOR_THREE_COLUMNS = 380

export function Stat({ value, label, color, testID }: StatProps): ReactElement {
  const share =
    useWindowDimensions().width >= MIN_WIDTH_FOR_THREE_COLUMNS ? 'min-w-[30%]' : 'min-w-[45%]'
  return (
    <Box
      accessible
      className={`max-w-full grow items-center rounded-md bg-page px-1 py-2 ${share}`}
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
