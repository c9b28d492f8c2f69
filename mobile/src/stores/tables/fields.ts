import { isLangCode, MAX_REPS, MIN_REPS, MODES, type Mode } from '@vocab/core'
import { integer, isText, listOf, oneOf } from '@/services/storage/checks'

export const isCount = integer(0)
export const isReps = integer(MIN_REPS, MAX_REPS)
export const isWordId = (value: unknown): value is string =>
  isText(value) && isLangCode(value.slice(0, value.indexOf(':')))
export const isMode = oneOf(MODES)
export const isModes = (value: unknown): value is Mode[] =>
  listOf(isMode)(value) && value.length > 0
