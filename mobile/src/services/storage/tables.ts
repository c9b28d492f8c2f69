import {
  isLangCode,
  LANGUAGES,
  LEVELS,
  MAX_REPS,
  MIN_REPS,
  MODES,
  RESULTS,
  STATUSES,
  type ActivityLog,
  type Entitlement,
  type Help,
  type LangCode,
  type LanguagePair,
  type LastPractice,
  type Level,
  type Mode,
  type Session,
  type SessionCursor,
  type SessionPlan,
  type SessionSnapshot,
  type Streak,
  type WordMark,
  type WordNote,
} from '@vocab/core'
import {
  either,
  integer,
  isDate,
  isFlag,
  isText,
  isTime,
  listOf,
  mapOf,
  oneOf,
  optional,
  orNull,
  shape,
  type Check,
  type Fields,
} from './checks'
import type { Table } from './table'

export interface Profile extends LanguagePair {
  id: string
  userId: string | null
  defaultReps: number
  createdAt: string
}

export interface SetupChoices {
  levels: Level[]
  categoryIds: string[]
  count: number
  modes: Mode[]
  /** Null follows the default in Settings. */
  reps: number | null
  includeKnown: boolean
}

export interface Receipt {
  text: string
  verified: boolean
}

export const ALL_TABLES: Table<unknown>[] = []

function table<T>(name: string, isEntry: Check<T>): Table<T> {
  const defined = { name, isEntry }
  ALL_TABLES.push(defined)
  return defined
}

const perLanguage = <T>(name: string, isEntry: Check<T>): Record<LangCode, Table<T>> =>
  Object.fromEntries(LANGUAGES.map((lang) => [lang, table(`${name}.${lang}`, isEntry)])) as never

const isCount = integer(0)
const isReps = integer(MIN_REPS, MAX_REPS)
const isResult = oneOf(RESULTS)
const isModes = (value: unknown): value is Mode[] => listOf(oneOf(MODES))(value) && value.length > 0
const isTrue = oneOf([true])
const isNote = shape<WordNote>({
  misses: optional(listOf(isText)),
  lenient: optional(isFlag),
  typoUsed: optional(isFlag),
  skipOrder: optional(isCount),
})
const isHelp: Check<Help> = either(
  shape({ kind: oneOf(['revealed', 'flipped']) }),
  shape({ kind: oneOf(['correction']), typed: isText, couldBeTypo: isFlag }),
)

export const PLAN_FIELDS: Fields<SessionPlan> = {
  id: isText,
  nativeLang: isLangCode,
  targetLang: isLangCode,
  plannedIds: listOf(isText),
  modes: isModes,
  wordModes: mapOf(oneOf(MODES)),
  startedAt: isTime,
}

export const CURSOR_FIELDS: Fields<SessionCursor> = {
  reps: isReps,
  index: isCount,
  repDone: integer(0, MAX_REPS),
  status: oneOf(STATUSES),
  draft: isText,
  help: orNull(isHelp),
  finishCounted: isFlag,
  updatedAt: isTime,
}

export const PROFILE = table(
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

export const SETUP = table(
  'setup',
  shape<SetupChoices>({
    levels: listOf(oneOf(LEVELS)),
    categoryIds: listOf(isText),
    count: integer(1),
    modes: isModes,
    reps: orNull(isReps),
    includeKnown: isFlag,
  }),
)

export const STRICT_SPELLING = table('strict', isFlag)

export const PLAN = table('plan', shape(PLAN_FIELDS))
export const CURSOR = table('cursor', shape(CURSOR_FIELDS))
export const WORD_RESULTS = table('results', isResult)
export const WORD_NOTES = table('notes', isNote)
export const COUNTED_WORDS = table('counted', isTrue)

export const SNAPSHOT = table(
  'snapshot',
  shape<SessionSnapshot>({
    expiresAt: isTime,
    session: shape<Session>({
      ...PLAN_FIELDS,
      ...CURSOR_FIELDS,
      wordIds: listOf(isText),
      results: mapOf(isResult),
      notes: mapOf(isNote),
      counted: mapOf(isTrue),
    }),
  }),
)

export const MARKS = perLanguage(
  'marks',
  shape<WordMark>({ known: isFlag, favorite: isFlag, updatedAt: isTime }),
)
export const HISTORY = perLanguage(
  'history',
  shape<LastPractice>({ result: isResult, date: isDate }),
)

export const ACTIVITY = table(
  'activity',
  shape<ActivityLog>({ activities: isCount, wordsAnswered: isCount, sessionsFinished: isCount }),
)
export const STREAK = table(
  'streak',
  shape<Streak>({ current: isCount, best: isCount, lastActiveDate: orNull(isDate) }),
)

export const ENTITLEMENT = table(
  'entitlement',
  shape<Entitlement>({
    premium: isFlag,
    plan: orNull(isText),
    expiresAt: orNull(isTime),
    verifiedAt: isTime,
  }),
)
export const RECEIPT = table('receipt', shape<Receipt>({ text: isText, verified: isFlag }))
