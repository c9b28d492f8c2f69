import {
  isLangCode,
  MAX_REPS,
  RESULTS,
  STATUSES,
  type Correction,
  type Help,
  type SecondLook,
  type Session,
  type SessionCursor,
  type SessionPlan,
  type SessionSnapshot,
  type StoredCursor,
  type WordNote,
} from '@vocab/core'
import {
  either,
  integer,
  isFlag,
  isObject,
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
} from '@/services/storage/checks'
import { defineTable, type Table } from '@/services/storage/table'
import { isCount, isMode, isModes, isReps, isWordId } from './fields'
import { isMemory } from './learnerTables'

const isResult = oneOf(RESULTS)
const isTrue = oneOf([true])
const isNote = shape<WordNote>({
  misses: optional(listOf(isText)),
  lenient: optional(isFlag),
  forgiven: optional(isText),
  typoUsed: optional(isFlag),
  helped: optional(isFlag),
  claimed: optional(isFlag),
  wasKnown: optional(isFlag),
  skipOrder: optional(isCount),
})
const isHelp: Check<Help> = either(
  shape({ kind: oneOf(['revealed', 'flipped']) }),
  shape<Correction>({
    kind: oneOf(['correction']),
    typed: isText,
    couldBeTypo: isFlag,
    couldBeSynonym: optional(isFlag),
    memoryBefore: optional(orNull(isMemory)),
  }),
)

export const PLAN_FIELDS: Fields<SessionPlan> = {
  id: isText,
  nativeLang: isLangCode,
  targetLang: isLangCode,
  plannedIds: listOf(isWordId),
  modes: isModes,
  wordModes: mapOf(isMode),
  newIds: listOf(isText),
  taughtIds: listOf(isText),
  includesKnown: isFlag,
  dictation: isFlag,
  startedAt: isTime,
}

export const CURSOR_FIELDS: Fields<SessionCursor> = {
  reps: isReps,
  index: isCount,
  repDone: integer(0, MAX_REPS),
  status: oneOf(STATUSES),
  draft: isText,
  help: orNull(isHelp),
  isFading: isFlag,
  hintLetters: orNull(isCount),
  secondLooks: listOf(shape<SecondLook>({ wordId: isText, wordsToWait: isCount })),
  finishCounted: isFlag,
  updatedAt: isTime,
}

// A session of version 1 goes on as it began: it teaches nothing.
const PLAN_SINCE_2 = { newIds: [], taughtIds: [], includesKnown: false, dictation: false }
const CURSOR_SINCE_2 = { isFading: false, hintLetters: null, secondLooks: [] }

export const PLAN = defineTable('plan', shape(PLAN_FIELDS), (plan) => ({
  ...plan,
  ...PLAN_SINCE_2,
}))
export const CURSOR = defineTable(
  'cursor',
  shape<StoredCursor>({ ...CURSOR_FIELDS, askedId: orNull(isText) }),
  (cursor) => ({ ...cursor, ...CURSOR_SINCE_2, askedId: null }),
)
export const WORD_RESULTS = defineTable('results', isResult)
export const WORD_NOTES = defineTable('notes', isNote)
export const COUNTED_WORDS = defineTable('counted', isTrue)

export const SNAPSHOT = defineTable(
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
  ({ session, ...snapshot }) => ({
    ...snapshot,
    session: isObject(session) && { ...session, ...PLAN_SINCE_2, ...CURSOR_SINCE_2 },
  }),
)

export const SESSION_TABLES: Table<unknown>[] = [
  PLAN,
  CURSOR,
  WORD_RESULTS,
  WORD_NOTES,
  COUNTED_WORDS,
]
