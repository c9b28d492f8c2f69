import { localDate } from '../calendar'
import { rulesOf, type TurnKind } from '../session/modes'
import { makeMove, type Move, type Moved } from '../session/moves'
import { askedWordId, turnKindOf, type Session } from '../session/session'
import { consequencesOf } from './consequences'
import { offerKnownUndo } from './known'
import type { Feedback, FinishedTurn, PracticeContext, PracticeState, PracticeStep } from './state'

const ANSWERS: Partial<Record<Move['type'], readonly string[]>> = {
  answer: ['typing'],
  choose: ['choosing'],
  // A quiz with too few words becomes a flashcard.
  flip: ['flipping', 'choosing'],
  judge: ['flipping', 'choosing'],
}

function isAllowed({ type }: Move, kind: TurnKind): boolean {
  const { answeredBy, actions } = rulesOf(kind)
  return (
    type === 'setReps' ||
    (ANSWERS[type]?.includes(answeredBy) ?? actions.some((action) => action === type))
  )
}

/** A word that was written or chosen stays on screen for a moment. */
function finishedTurn(
  move: Move,
  moved: Moved,
  wordId: string,
  kind: TurnKind,
): FinishedTurn | null {
  if (!moved.ended || !['answer', 'choose', 'setReps'].includes(move.type)) return null
  const chosenId = move.type === 'choose' ? move.optionId : undefined
  return { wordId, kind, reps: moved.session.reps, chosenId }
}

function feedbackOn(move: Move, before: Session, after: Session): Feedback | null {
  if (move.type === 'answer') return { kind: 'graded', grade: move.grade, typed: move.typed }
  const isAskedAgain = move.type === 'skip' && askedWordId(after) === askedWordId(before)
  return isAskedAgain ? { kind: 'lastWord' } : null
}

/** Makes a move on the word that is being asked, with all that follows from it. */
export function stepOnWord(
  state: PracticeState,
  move: Move,
  context: PracticeContext,
  canHear = false,
): PracticeStep {
  const before = state.session
  const wordId = before && askedWordId(before)
  if (!before || !wordId) return { state }
  const kind = turnKindOf(before, wordId, canHear)
  if (!isAllowed(move, kind)) return { state }

  const active: Session = { ...before, status: 'active', updatedAt: context.now.toISOString() }
  const moved = makeMove({ session: active, id: wordId, kind }, move)
  const { session, records } = consequencesOf({ before, move, moved, wordId }, context)
  const keepsScreen = move.type === 'setReps' && !moved.ended
  const date = localDate(context.now)
  return {
    state: {
      ...state,
      session,
      snapshot: session.status === 'completed' ? null : state.snapshot,
      knownUndo:
        move.type === 'markKnown'
          ? offerKnownUndo(before, [wordId], context, {
              activity: { [date]: context.logOn(date) ?? null },
              streak: context.streak ?? null,
            })
          : null,
      finished: keepsScreen ? state.finished : finishedTurn(move, moved, wordId, kind),
      feedback: keepsScreen ? state.feedback : feedbackOn(move, before, session),
      fieldText: moved.usedDraft ? '' : state.fieldText,
    },
    records,
    effects: moved.usedDraft ? [{ type: 'writeField', text: '' }] : [],
  }
}
