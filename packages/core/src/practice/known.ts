import { dropPendingWords, undoTimeLeft } from '../session/rewind'
import { isOpen, type Session } from '../session/session'
import { knownMarks } from './consequences'
import { replaceSession } from './replaceSession'
import type { KnownUndo, PracticeContext, PracticeState, PracticeStep } from './state'

const KNOWN_UNDO_MS = 6000

export const offerKnownUndo = (
  session: Session | null,
  wordIds: readonly string[],
  { markOf, now }: PracticeContext,
  earlier: KnownUndo['earlier'] = {},
): KnownUndo => ({
  session,
  wordIds: wordIds.filter((id) => !markOf(id)?.known),
  earlier,
  expiresAt: new Date(now.getTime() + KNOWN_UNDO_MS).toISOString(),
})

export const withoutKnownWords = (
  session: Session | null,
  isKnown: (wordId: string) => boolean,
): Session | null =>
  isOpen(session) && !session.includesKnown ? dropPendingWords(session, isKnown) : session

/** Marks words outside Practice. Known ones leave the paused session. */
export function setKnown(
  state: PracticeState,
  {
    wordIds,
    known,
    offersUndo,
  }: { wordIds: readonly string[]; known: boolean; offersUndo: boolean },
  context: PracticeContext,
): PracticeStep {
  const nowKnown = new Set(known ? wordIds : [])
  const step = replaceSession(
    withoutKnownWords(state.session, (id) => nowKnown.has(id)),
    state.snapshot,
  )
  const knownUndo = offersUndo ? offerKnownUndo(state.session, wordIds, context) : null
  return {
    ...step,
    state: { ...step.state, knownUndo },
    records: { marks: knownMarks(wordIds, known, context) },
  }
}

export function undoKnown(state: PracticeState, context: PracticeContext): PracticeStep {
  const { knownUndo, snapshot } = state
  if (!knownUndo || undoTimeLeft(knownUndo, context.now) === 0) return { state }
  return {
    ...replaceSession(knownUndo.session, snapshot),
    records: { ...knownUndo.earlier, marks: knownMarks(knownUndo.wordIds, false, context) },
  }
}
