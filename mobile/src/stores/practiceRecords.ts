import {
  askedWordId,
  recoverSession,
  type LangCode,
  type PracticeContext,
  type PracticeState,
  type RecordUpdates,
  type Session,
} from '@vocab/core'
import { difference, put, putAll, type Changes, type Table } from '@/services/storage/table'
import type { SavedStore } from './savedStore'
import {
  ACTIVITY,
  COUNTED_WORDS,
  CURSOR,
  CURSOR_FIELDS,
  MARKS,
  MEMORIES,
  PLAN,
  PLAN_FIELDS,
  SNAPSHOT,
  STREAK,
  WORD_NOTES,
  WORD_RESULTS,
} from './tables'

type Reader = Pick<SavedStore, 'readEntry' | 'readTable'>

const langOf = (wordId: string): LangCode => wordId.slice(0, wordId.indexOf(':')) as LangCode

export const practiceContext = ({ readEntry }: Reader, now: Date): PracticeContext => ({
  now,
  markOf: (id) => readEntry(MARKS[langOf(id)], id),
  memoryOf: (id) => readEntry(MEMORIES[langOf(id)], id),
  logOn: (date) => readEntry(ACTIVITY, date),
  streak: readEntry(STREAK),
})

export function readSession({ readEntry, readTable }: Reader): Session | null {
  const plan = readEntry(PLAN)
  if (!plan) return null
  return recoverSession(plan, readEntry(CURSOR), {
    results: readTable(WORD_RESULTS),
    notes: readTable(WORD_NOTES),
    counted: readTable(COUNTED_WORDS),
  })
}

const pick = <Name extends keyof Session>(
  session: Session,
  fields: Record<Name, unknown>,
): Pick<Session, Name> =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, session[name as Name]])) as never

function sessionChanges(before: Session | null, after: Session | null, saved: Reader): Changes[] {
  if (before === after) return []
  const isSamePlan = before?.plannedIds === after?.plannedIds
  // With no plan, the other tables may still hold what is left of a damaged session.
  const earlier = before ?? {
    results: saved.readTable(WORD_RESULTS),
    notes: saved.readTable(WORD_NOTES),
    counted: saved.readTable(COUNTED_WORDS),
  }
  return [
    isSamePlan ? {} : put(PLAN, after && pick(after, PLAN_FIELDS)),
    put(CURSOR, after && { ...pick(after, CURSOR_FIELDS), askedId: askedWordId(after) ?? null }),
    difference(WORD_RESULTS, earlier.results, after?.results ?? {}),
    difference(WORD_NOTES, earlier.notes, after?.notes ?? {}),
    difference(COUNTED_WORDS, earlier.counted, after?.counted ?? {}),
  ]
}

/** The words of one step are all of one language. */
function byLanguage<T>(
  tables: Record<LangCode, Table<T>>,
  entries: Record<string, T | null> = {},
): Changes[] {
  const [wordId] = Object.keys(entries)
  return wordId === undefined ? [] : [putAll(tables[langOf(wordId)], entries)]
}

/** What a step writes. For a step on one word, its size does not depend on the session's. */
export const practiceChanges = (
  [before, after]: [PracticeState, PracticeState],
  { marks, memories, activity, streak }: RecordUpdates,
  saved: Reader,
): Changes[] => [
  ...sessionChanges(before.session, after.session, saved),
  ...(before.snapshot === after.snapshot ? [] : [put(SNAPSHOT, after.snapshot)]),
  ...byLanguage(MARKS, marks),
  ...byLanguage(MEMORIES, memories),
  ...(activity ? [putAll(ACTIVITY, activity)] : []),
  ...(streak === undefined ? [] : [put(STREAK, streak)]),
]
