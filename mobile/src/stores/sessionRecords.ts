import { DEFAULT_REPS, FRESH_WORD, orderOf, type Session, type SessionCursor } from '@vocab/core'
import { put, type Changes } from '@/services/storage/table'
import {
  COUNTED_WORDS,
  CURSOR,
  CURSOR_FIELDS,
  PLAN,
  PLAN_FIELDS,
  WORD_NOTES,
  WORD_RESULTS,
} from '@/services/storage/tables'
import { readEntry, readTable, replaceTable } from './savedStore'

const pick = <Name extends keyof Session>(
  session: Session,
  fields: Record<Name, unknown>,
): Pick<Session, Name> =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, session[name as Name]])) as never

/** The saved session. One that was active when the app stopped comes back paused. */
export function readSession(): Session | null {
  const plan = readEntry(PLAN)
  if (!plan) return null
  const records = {
    results: { ...readTable(WORD_RESULTS) },
    notes: { ...readTable(WORD_NOTES) },
    counted: { ...readTable(COUNTED_WORDS) },
  }
  const wordIds = orderOf(plan.plannedIds, records)
  // A damaged cursor costs only the place within one word.
  const cursor: SessionCursor = readEntry(CURSOR) ?? {
    ...FRESH_WORD,
    reps: DEFAULT_REPS,
    index: wordIds.filter((id) => records.results[id]).length,
    status: 'paused',
    finishCounted: false,
    updatedAt: plan.startedAt,
  }
  const isOver = cursor.status === 'completed' || cursor.index >= wordIds.length
  return { ...plan, ...cursor, ...records, wordIds, status: isOver ? 'completed' : 'paused' }
}

/** For a step on one word: its size does not depend on the session's. */
export const wordChanges = (session: Session, wordId: string): Changes[] => [
  put(CURSOR, pick(session, CURSOR_FIELDS)),
  put(WORD_RESULTS, session.results[wordId] ?? null, wordId),
  put(WORD_NOTES, session.notes[wordId] ?? null, wordId),
  put(COUNTED_WORDS, session.counted[wordId] ?? null, wordId),
]

export const wholeSessionChanges = (session: Session | null): Changes[] => [
  put(PLAN, session && pick(session, PLAN_FIELDS)),
  put(CURSOR, session && pick(session, CURSOR_FIELDS)),
  replaceTable(WORD_RESULTS, session?.results ?? {}),
  replaceTable(WORD_NOTES, session?.notes ?? {}),
  replaceTable(COUNTED_WORDS, session?.counted ?? {}),
]
