import { addToLog, extendStreak, NO_ACTIVITY, NO_STREAK } from '../activity'
import { localDate } from '../calendar'
import { remember } from '../review/memory'
import type { Move, Moved } from '../session/moves'
import { withNote, type Session } from '../session/session'
import type { WordMark } from '../word'
import type { PracticeContext, RecordUpdates } from './state'

interface Consequence {
  session: Session
  records: RecordUpdates
}

/** A mark that says nothing is not kept. */
export function changedMark(
  mark: WordMark | undefined,
  change: Partial<Pick<WordMark, 'known' | 'favorite'>>,
  now: Date,
): WordMark | null {
  const changed = {
    known: false,
    favorite: false,
    ...mark,
    ...change,
    updatedAt: now.toISOString(),
  }
  return changed.known || changed.favorite ? changed : null
}

export const knownMarks = (
  wordIds: readonly string[],
  known: boolean,
  { markOf, now }: PracticeContext,
): RecordUpdates['marks'] =>
  Object.fromEntries(wordIds.map((id) => [id, changedMark(markOf(id), { known }, now)]))

function moveMemory(moved: Moved, wordId: string, context: PracticeContext): Consequence {
  const { session, outcome } = moved
  const before = context.memoryOf(wordId)
  const after = outcome && remember(before, outcome, localDate(context.now), wordId)
  if (!after || after === before) return { session, records: {} }
  const { help } = session
  return {
    session:
      help?.kind === 'correction' && outcome === 'missed'
        ? { ...session, help: { ...help, memoryBefore: before ?? null } }
        : session,
    records: { memories: { [wordId]: after } },
  }
}

/** Adds an answered word and a finished session to the day's log, each once. */
function logActivity(moved: Moved, wordId: string, context: PracticeContext): Consequence {
  const { session, ended } = moved
  const result = ended?.result
  const isAnswered = !!result && result !== 'skipped' && result !== 'known'
  const words = Number(isAnswered && !session.counted[wordId])
  const sessions = Number(session.status === 'completed' && !session.finishCounted)
  if (words + sessions === 0) return { session, records: {} }

  const date = localDate(context.now)
  const log = addToLog(context.logOn(date) ?? NO_ACTIVITY, { words, sessions })
  return {
    session: {
      ...session,
      counted: words ? { ...session.counted, [wordId]: true } : session.counted,
      finishCounted: session.finishCounted || sessions > 0,
    },
    records: {
      activity: { [date]: log },
      ...(log.activities > 0 && {
        streak: extendStreak(context.streak ?? NO_STREAK, date, context.logOn),
      }),
    },
  }
}

/** What a move adds to the word's memory and mark, the day's log and the streak. */
export function consequencesOf(
  { before, move, moved, wordId }: { before: Session; move: Move; moved: Moved; wordId: string },
  context: PracticeContext,
): Consequence {
  const remembered = moveMemory(moved, wordId, context)
  const { session, records } = logActivity(
    { ...moved, session: remembered.session },
    wordId,
    context,
  )
  const all = { ...remembered.records, ...records }
  if (move.type === 'markKnown') {
    return {
      session: context.markOf(wordId)?.known
        ? withNote(session, wordId, { wasKnown: true })
        : session,
      records: { ...all, marks: knownMarks([wordId], true, context) },
    }
  }
  const memoryBefore = before.help?.kind === 'correction' ? before.help.memoryBefore : undefined
  const isMissUndone = move.type === 'takeBackMiss' && !session.results[wordId]
  return isMissUndone && memoryBefore !== undefined
    ? { session, records: { memories: { [wordId]: memoryBefore } } }
    : { session, records: all }
}
