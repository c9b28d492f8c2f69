import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Label, type InkColor } from './Label'

interface StatProps {
  value: string
  label: string
  color?: InkColor
  testID: string
}

export function Stat({ value, label, color, testID }: StatProps): ReactElement {
  return (
    <View
      accessible
      className="max-w-full grow min-w-[30%] items-center rounded-md bg-page px-1 py-3"
    >
      <Label kind="title" color={color} testID={testID}>
        {value}
      </Label>
      <Label kind="caption" color="ink-soft" className="text-center">
        {label}
      </Label>
    </View>
  )
}
