import type { Grade } from '../grading/verdict'
import type { Outcome } from '../review/memory'
import { MAX_ANSWER_LENGTH } from '../text'
import { MODE_RULES, rulesOf, type TurnKind } from './modes'
import {
  completeIfNothingLeft,
  FRESH_WORD,
  isTaught,
  MAX_REPS,
  MIN_REPS,
  modeOf,
  withNote,
  withResult,
  type Result,
  type Session,
} from './session'

const MISSES_KEPT = 3
const WORDS_BEFORE_SECOND_LOOK = 5

/** What a learner does about the word that is being asked. */
export type Move =
  | { type: 'answer'; typed: string; grade: Grade }
  | { type: 'judge'; correct: boolean }
  | { type: 'choose'; optionId: string; term: string }
  | { type: 'hint'; canHear: boolean }
  | { type: 'setReps'; reps: number }
  | { type: 'flip' | 'reveal' | 'skip' | 'markKnown' | 'claimKnowledge' | 'takeBackMiss' }

export interface Moved {
  session: Session
  /** What the move says of the word's memory. */
  outcome?: Outcome
  /** Set if the word's turn is over. A second look ends with no result. */
  ended?: { result?: Result }
  /** Whether the text in the field has done its job. */
  usedDraft?: boolean
}

interface Asked {
  session: Session
  id: string
  kind: TurnKind
}

function outcomeOf(session: Session, id: string, whenRight: Outcome): Outcome {
  if (isTaught(session, id)) return 'taught'
  if (session.results[id] === 'wrong' || session.results[id] === 'revealed') return 'missed'
  return session.notes[id]?.helped || session.notes[id]?.typoUsed ? 'helped' : whenRight
}

function endWord(session: Session, id: string, result: Result, outcome?: Outcome): Moved {
  const secondLooks = session.secondLooks.map(({ wordId, wordsToWait }) => ({
    wordId,
    wordsToWait: Math.max(0, wordsToWait - 1),
  }))
  if (MODE_RULES[modeOf(session, id)].teaches && (outcome === 'taught' || outcome === 'missed')) {
    secondLooks.push({ wordId: id, wordsToWait: WORDS_BEFORE_SECOND_LOOK })
  }
  const next: Session = {
    ...withResult(session, id, result),
    ...FRESH_WORD,
    secondLooks,
    ...(result === 'known'
      ? { wordIds: session.wordIds.filter((other) => other !== id) }
      : { index: session.index + 1 }),
  }
  return { session: completeIfNothingLeft(next), outcome, ended: { result }, usedDraft: true }
}

const endAnswered = (session: Session, id: string, mode = modeOf(session, id)): Moved =>
  endWord(
    session,
    id,
    session.results[id] ?? 'correct',
    outcomeOf(session, id, MODE_RULES[mode].outcomeWhenRight),
  )

/** A miss moves the memory when it is made, so ending its word on a later day is not a second one. */
function endWritten(session: Session, id: string): Moved {
  const moved = endAnswered(session, id)
  return moved.outcome === 'missed' ? { ...moved, outcome: undefined } : moved
}

function endSecondLook(session: Session): Moved {
  const next = { ...session, ...FRESH_WORD, secondLooks: session.secondLooks.slice(1) }
  return { session: completeIfNothingLeft(next), ended: {}, usedDraft: true }
}

function withMiss(session: Session, id: string, attempt?: string): Session {
  const missed = session.results[id] === 'revealed' ? session : withResult(session, id, 'wrong')
  if (attempt === undefined) return missed
  const misses = [...(session.notes[id]?.misses ?? []), attempt].slice(-MISSES_KEPT)
  return withNote(missed, id, { misses })
}

function answerWrongly({ session, id, kind }: Asked, typed: string, grade: Grade): Moved {
  const { counts, actions } = rulesOf(kind)
  const canTakeBack = actions.includes('takeBackMiss') && !session.notes[id]?.typoUsed
  const miss = canTakeBack && grade.verdict === 'wrong' ? grade : undefined
  const help = {
    kind: 'correction',
    typed,
    couldBeTypo: miss?.couldBeTypo ?? false,
    // While a word is copied or heard, no other word fits.
    couldBeSynonym: kind === 'recall' && !session.help && (miss?.couldBeSynonym ?? false),
  } as const
  const missed = { ...(counts ? withMiss(session, id, typed) : session), draft: '', help }
  const outcome = counts ? outcomeOf(missed, id, 'missed') : undefined
  return { session: missed, outcome, usedDraft: true }
}

function answerRightly({ session, id, kind }: Asked, typed: string, grade: Grade): Moved {
  if (!rulesOf(kind).counts) return endSecondLook(session)
  let noted = session
  if (grade.verdict === 'lenient') noted = withNote(noted, id, { lenient: true, forgiven: typed })
  // A word that was only ever heard has not been recalled from its meaning.
  if (kind === 'dictation' && session.repDone === 0) noted = withNote(noted, id, { helped: true })
  const next = {
    ...noted,
    ...FRESH_WORD,
    repDone: session.repDone + 1,
    isFading: session.isFading || session.help !== null || kind === 'copy',
  }
  if (next.repDone >= next.reps) return endWritten(next, id)
  return { session: next, outcome: kind === 'copy' ? 'taught' : undefined, usedDraft: true }
}

function takeBackMiss(session: Session, id: string): Session {
  const { help } = session
  if (help?.kind !== 'correction' || !(help.couldBeTypo || help.couldBeSynonym)) return session
  const misses = session.notes[id]?.misses?.slice(0, -1) ?? []
  const { [id]: result, ...otherResults } = session.results
  const isCleared = result === 'wrong' && misses.length === 0
  return {
    ...withNote(session, id, { misses, typoUsed: true }),
    results: isCleared ? otherResults : session.results,
    // Only someone who merely slipped is known to have the word.
    help: isCleared && help.couldBeTypo ? null : { kind: 'revealed' },
  }
}

function reveal({ session, id, kind }: Asked): Moved {
  const help = { kind: 'revealed' } as const
  if (!rulesOf(kind).counts) return { session: { ...session, help } }
  const revealed = { ...withResult(session, id, 'revealed'), help }
  return { session: revealed, outcome: outcomeOf(revealed, id, 'missed') }
}

function skip({ session, id, kind }: Asked): Moved {
  if (!rulesOf(kind).counts) return endSecondLook(session)
  if (session.notes[id]?.skipOrder !== undefined) return endWord(session, id, 'skipped')
  const skipOrder = (session.notes[session.wordIds.at(-1) ?? id]?.skipOrder ?? 0) + 1
  const wordIds = [...session.wordIds.filter((other) => other !== id), id]
  return {
    session: { ...withNote(session, id, { skipOrder }), ...FRESH_WORD, wordIds },
    usedDraft: true,
  }
}

function hint(session: Session, id: string, canHear: boolean): Session {
  const letters = session.hintLetters === null && canHear ? 0 : (session.hintLetters ?? 0) + 1
  return {
    ...withNote(session, id, { helped: true }),
    hintLetters: Math.min(letters, MAX_ANSWER_LENGTH),
  }
}

/** The session after a move, which the kind of turn must allow. */
export function makeMove(asked: Asked, move: Move): Moved {
  const { session, id } = asked
  switch (move.type) {
    case 'answer':
      if (move.grade.verdict === 'retry') return { session }
      return (move.grade.verdict === 'wrong' ? answerWrongly : answerRightly)(
        asked,
        move.typed,
        move.grade,
      )
    case 'judge':
      return endAnswered(move.correct ? session : withMiss(session, id), id, 'flashcard')
    case 'choose':
      return endAnswered(move.optionId === id ? session : withMiss(session, id, move.term), id)
    case 'flip':
      return { session: { ...session, help: session.help ?? { kind: 'flipped' } } }
    case 'reveal':
      return reveal(asked)
    case 'skip':
      return skip(asked)
    case 'markKnown':
      return endWord(session, id, 'known')
    case 'hint':
      return { session: hint(session, id, move.canHear) }
    case 'claimKnowledge':
      if (session.help) return { session }
      return {
        session: { ...withNote(session, id, { claimed: true }), ...FRESH_WORD },
        usedDraft: true,
      }
    case 'takeBackMiss':
      return { session: takeBackMiss(session, id) }
    case 'setReps': {
      const changed = { ...session, reps: Math.min(MAX_REPS, Math.max(MIN_REPS, move.reps)) }
      return changed.repDone >= changed.reps ? endWritten(changed, id) : { session: changed }
    }
  }
}
