import { COLUMN_WIDTH } from '@vocab/theme'
import { Dimensions, type TextStyle } from 'react-native'

/** The type size that keeps a run of this many ems within the column, less its margins. */
export type FitType = (size: number, ems: number, margins: number) => TextStyle | undefined

export const fitType: FitType = (size, ems, margins) => {
  const { width, fontScale } = Dimensions.get('window')
  const largest = (Math.min(width, COLUMN_WIDTH) - margins) / ems / fontScale
  return largest < size ? { fontSize: largest } : undefined
}
