import {
  isLangCode,
  LANGUAGES,
  RESULTS,
  type ActivityLog,
  type LangCode,
  type LanguagePair,
  type Streak,
  type WordMark,
} from '@vocab/core'
import { remember, type Memory } from '@vocab/core/review'
import {
  integer,
  isDate,
  isFlag,
  isText,
  isTime,
  numberWithin,
  oneOf,
  optional,
  orNull,
  shape,
  type Check,
} from '@/services/storage/checks'
import { defineTable, type Migration, type Table } from '@/services/storage/table'
import { isCount, isReps } from './fields'

export interface Profile extends LanguagePair {
  id: string
  userId: string | null
  defaultReps: number
  createdAt: string
}

const perLanguage = <T>(
  name: string,
  isEntry: Check<T>,
  ...migrations: Migration[]
): Record<LangCode, Table<T>> =>
  Object.fromEntries(
    LANGUAGES.map((lang) => [lang, defineTable(`${name}.${lang}`, isEntry, ...migrations)]),
  ) as never

export const PROFILE = defineTable(
  'profile',
  shape<Profile>({
    id: isText,
    userId: orNull(isText),
    nativeLang: isLangCode,
    targetLang: isLangCode,
    defaultReps: isReps,
    createdAt: isTime,
  }),
)

export const MARKS = perLanguage(
  'marks',
  shape<WordMark>({ known: isFlag, favorite: isFlag, updatedAt: isTime }),
)

/** Version 1 kept only a word's last result and its date. */
const lastResultToMemory: Migration = ({ result, date }, wordId) => {
  if (!oneOf(RESULTS)(result) || !isDate(date)) return undefined
  if (result === 'skipped') return null
  const wasMissed = result === 'wrong' || result === 'revealed'
  return remember(undefined, wasMissed ? 'missed' : 'recalled', date, wordId)
}

const hasMemoryFields = shape<Memory>({
  stability: numberWithin(0.01, 36_500),
  difficulty: numberWithin(1, 10),
  reviewedOn: isDate,
  dueOn: isDate,
  reviews: integer(1),
  misses: isCount,
  whileStubborn: optional(oneOf(['taught', 'asked'])),
})

/** A due date years after the review is damage, and would hide the word. */
export const isMemory = (value: unknown): value is Memory =>
  hasMemoryFields(value) && parseInt(value.dueOn) - parseInt(value.reviewedOn) <= 2

export const MEMORIES = perLanguage('history', isMemory, lastResultToMemory)

export const ACTIVITY = defineTable(
  'activity',
  shape<ActivityLog>({ activities: isCount, wordsAnswered: isCount, sessionsFinished: isCount }),
)

export const STREAK = defineTable(
  'streak',
  shape<Streak>({ current: isCount, best: isCount, lastActiveDate: orNull(isDate) }),
)

export const LEARNER_TABLES: Table<unknown>[] = [
  PROFILE,
  ...Object.values(MARKS),
  ...Object.values(MEMORIES),
  ACTIVITY,
  STREAK,
]
