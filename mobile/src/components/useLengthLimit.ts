import { useEffect, useState, type RefObject } from 'react'
import type { TextInput } from 'react-native'

export interface LengthLimit {
  length: number
  onRefused(): unknown
}

type OnChangeText = ((text: string) => void) | undefined

/** Refuses text that would freeze the screen. `maxLength` would break composition on iOS. */
export type UseLengthLimit = (
  field: RefObject<TextInput | null>,
  limit: LengthLimit | undefined,
  onChangeText: OnChangeText,
) => OnChangeText

export const useLengthLimit: UseLengthLimit = (field, limit, onChangeText) => {
  const [refusals, setRefusals] = useState(0)
  // Only after the render: until then the field's event count is stale, and the phone ignores it.
  useEffect(() => void (refusals > 0 && field.current?.clear()), [field, refusals])
  if (!limit) return onChangeText
  return (text) => {
    if (text.length <= limit.length) return onChangeText?.(text)
    setRefusals(refusals + 1)
    onChangeText?.('')
    limit.onRefused()
  }
}
