import { LEVELS, type Mode, type WordFilter } from '@vocab/core'
import { DAILY_GOALS } from '@vocab/core/review'
import {
  integer,
  isFlag,
  isText,
  listOf,
  oneOf,
  orNull,
  shape,
  type Fields,
} from '@/services/storage/checks'
import { defineTable, type Table } from '@/services/storage/table'
import { isModes, isReps } from './fields'

export interface SetupChoices extends WordFilter {
  count: number
  modes: Mode[]
  /** Null follows the default in Settings. */
  reps: number | null
  includeKnown: boolean
  showsNewFirst: boolean
  dictation: boolean
}

const FILTER_FIELDS: Fields<WordFilter> = {
  levels: listOf(oneOf(LEVELS)),
  categoryIds: listOf(isText),
}

export const SETUP = defineTable(
  'setup',
  shape<SetupChoices>({
    ...FILTER_FIELDS,
    count: integer(1),
    modes: isModes,
    reps: orNull(isReps),
    includeKnown: isFlag,
    showsNewFirst: isFlag,
    dictation: isFlag,
  }),
  (choices) => ({ ...choices, showsNewFirst: true, dictation: false }),
)

export const DAILY_GOAL = defineTable('goal', oneOf(DAILY_GOALS))
export const MUTED = defineTable('muted', isFlag)
export const HIDES_ROMANIZATION = defineTable('hideRomanization', isFlag)

// These are keyed by target language.
export const NEW_WORD_SOURCE = defineTable('newWords', shape(FILTER_FIELDS))
export const STRICT_SPELLING = defineTable('strict', isFlag)
export const ASKS_FOR_ARTICLE = defineTable('article', isFlag)
export const USES_APP_KEYS = defineTable('keys', isFlag)

export const PREFERENCE_TABLES: Table<unknown>[] = [
  SETUP,
  DAILY_GOAL,
  MUTED,
  HIDES_ROMANIZATION,
  NEW_WORD_SOURCE,
  STRICT_SPELLING,
  ASKS_FOR_ARTICLE,
  USES_APP_KEYS,
]
