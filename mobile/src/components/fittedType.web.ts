import { COLUMN_WIDTH } from '@vocab/theme'
import type { FitType } from './fittedType'

export const fitType: FitType = (size, ems, margins) => ({
  fontSize:
    `min(${size / 16}rem, (min(100vw, ${COLUMN_WIDTH}px) - ${margins}px) / ${ems})` as never,
})
