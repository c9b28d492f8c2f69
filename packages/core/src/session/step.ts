import type { Grade } from '../grading/verdict'
import { isTooLong } from '../text'
import {
  currentWordId,
  FRESH_WORD,
  MAX_REPS,
  MIN_REPS,
  type Result,
  type Session,
  type WordNote,
} from './session'

const MISSES_KEPT = 3

export type SessionAction =
  | { type: 'answer'; typed: string; grade: Grade }
  | { type: 'takeBackMiss' }
  /** Ends a flashcard or a quiz word. */
  | { type: 'judge'; correct: boolean; chosen?: string }
  | { type: 'flip' }
  | { type: 'reveal' }
  | { type: 'skip' }
  | { type: 'markKnown' }
  | { type: 'setReps'; reps: number }
  | { type: 'draft'; text: string }
  | { type: 'pause' }

export interface Step {
  session: Session
  /** The word that this step ended, and whether it adds to the day's answered words. */
  ended?: { wordId: string; result: Result; countsAsAnswered: boolean }
  /** Whether this step adds to the day's finished sessions. */
  countsAsFinished?: boolean
}

const withResult = (session: Session, id: string, result: Result): Session =>
  session.results[id] === result
    ? session
    : { ...session, results: { ...session.results, [id]: result } }

const withNote = (session: Session, id: string, note: WordNote): Session => ({
  ...session,
  notes: { ...session.notes, [id]: { ...session.notes[id], ...note } },
})

/** Completes the session if no word is left. */
export function settle(step: Step): Step {
  const { session } = step
  if (session.index < session.wordIds.length) return step
  return {
    ...step,
    session: { ...session, status: 'completed', finishCounted: true },
    countsAsFinished: !session.finishCounted,
  }
}

function endWord(session: Session, wordId: string, result: Result): Step {
  const countsAsAnswered = result !== 'skipped' && result !== 'known' && !session.counted[wordId]
  const next: Session = {
    ...withResult(session, wordId, result),
    ...FRESH_WORD,
    ...(result === 'known'
      ? { wordIds: session.wordIds.filter((id) => id !== wordId) }
      : { index: session.index + 1 }),
    counted: countsAsAnswered ? { ...session.counted, [wordId]: true } : session.counted,
  }
  return settle({ session: next, ended: { wordId, result, countsAsAnswered } })
}

const endAnswered = (session: Session, id: string): Step =>
  endWord(session, id, session.results[id] ?? 'correct')

const endIfRepeated = (session: Session, id: string): Step =>
  session.repDone >= session.reps ? endAnswered(session, id) : { session }

function recordMiss(session: Session, id: string, attempt: string | undefined): Session {
  const missed = session.results[id] === 'revealed' ? session : withResult(session, id, 'wrong')
  if (attempt === undefined) return missed
  const misses = [...(session.notes[id]?.misses ?? []), attempt].slice(-MISSES_KEPT)
  return withNote(missed, id, { misses })
}

function answer(session: Session, id: string, typed: string, grade: Grade): Step {
  if (grade.verdict === 'retry') return { session }
  if (grade.verdict === 'wrong') {
    const couldBeTypo = grade.couldBeTypo && !session.notes[id]?.typoUsed
    const help = { kind: 'correction', typed, couldBeTypo } as const
    return { session: { ...recordMiss(session, id, typed), draft: '', help } }
  }
  const noted = grade.verdict === 'lenient' ? withNote(session, id, { lenient: true }) : session
  return endIfRepeated({ ...noted, ...FRESH_WORD, repDone: session.repDone + 1 }, id)
}

function takeBackMiss(session: Session, id: string): Session {
  if (session.help?.kind !== 'correction' || !session.help.couldBeTypo) return session
  const misses = session.notes[id]?.misses?.slice(0, -1) ?? []
  const { [id]: result, ...otherResults } = session.results
  return {
    ...withNote(session, id, { misses, typoUsed: true }),
    results: result === 'wrong' && misses.length === 0 ? otherResults : session.results,
    help: null,
  }
}

function skip(session: Session, id: string): Step {
  if (session.notes[id]?.skipOrder !== undefined) return endWord(session, id, 'skipped')
  const skipOrder = (session.notes[session.wordIds.at(-1) ?? id]?.skipOrder ?? 0) + 1
  const wordIds = [...session.wordIds.filter((other) => other !== id), id]
  return { session: { ...withNote(session, id, { skipOrder }), ...FRESH_WORD, wordIds } }
}

function apply(session: Session, id: string, action: SessionAction): Step {
  switch (action.type) {
    case 'answer':
      return answer(session, id, action.typed, action.grade)
    case 'takeBackMiss':
      return { session: takeBackMiss(session, id) }
    case 'judge':
      return endAnswered(action.correct ? session : recordMiss(session, id, action.chosen), id)
    case 'flip':
      return { session: { ...session, help: session.help ?? { kind: 'flipped' } } }
    case 'reveal':
      return { session: { ...withResult(session, id, 'revealed'), help: { kind: 'revealed' } } }
    case 'skip':
      return skip(session, id)
    case 'markKnown':
      return endWord(session, id, 'known')
    case 'setReps': {
      const reps = Math.min(MAX_REPS, Math.max(MIN_REPS, action.reps))
      return endIfRepeated({ ...session, reps }, id)
    }
    case 'draft':
      return { session: isTooLong(action.text) ? session : { ...session, draft: action.text } }
    case 'pause':
      return { session: { ...session, status: 'paused' } }
  }
}

/** The session after one action on its current word. A completed session does not change. */
export function stepSession(session: Session, action: SessionAction, now: Date): Step {
  const id = currentWordId(session)
  if (id === undefined) return { session }
  return apply({ ...session, status: 'active', updatedAt: now.toISOString() }, id, action)
}
