import type { Grade } from '../grading/verdict'
import { rulesOf } from '../session/modes'
import { askedWordId, isOpen, turnKindOf } from '../session/session'
import { isTooLong } from '../text'
import { stepOnWord } from './onWord'
import type { Grader, PracticeContext, PracticeState, PracticeStep } from './state'

/** Text this long can only be a paste gone wrong, and laying it out would freeze the screen. */
export const MAX_FIELD_LENGTH = 2000

const isAccepted = ({ verdict }: Grade): boolean => verdict === 'exact' || verdict === 'lenient'

export const showNext = (state: PracticeState): PracticeState =>
  state.finished ? { ...state, finished: null, feedback: null } : state

/** An accepted answer's right spelling is shown only for a moment, so that the next one is recall. */
export function hideSpelling(state: PracticeState): PracticeState {
  const { feedback, finished } = state
  if (finished || feedback?.kind !== 'graded' || !isAccepted(feedback.grade)) return state
  return { ...state, feedback: { ...feedback, grade: { verdict: 'exact', reason: 'exact' } } }
}

export const refuseLongText = (state: PracticeState): PracticeState => ({
  ...state,
  feedback: { kind: 'graded', grade: { verdict: 'retry', reason: 'too_long' }, typed: '' },
})

export function typeText(state: PracticeState, text: string): PracticeStep {
  const { session, fieldText, finished } = state
  if (text.length > MAX_FIELD_LENGTH) {
    return { state: refuseLongText(state), effects: [{ type: 'writeField', text: fieldText }] }
  }
  return {
    state: {
      ...state,
      fieldText: text,
      session:
        isOpen(session) && !isTooLong(text)
          ? { ...session, status: 'active', draft: text }
          : session,
      typedAfterId: fieldText === '' ? (finished?.wordId ?? null) : state.typedAfterId,
    },
  }
}

const clearField = (state: PracticeState): PracticeStep => ({
  state: typeText(state, '').state,
  effects: [{ type: 'writeField', text: '' }],
})

/** Text in the wrong alphabet, and the advice about it, are of no use on the right keys. */
export function changeKeyboard(state: PracticeState): PracticeStep {
  const { feedback, fieldText } = state
  const isForeign = feedback?.kind === 'graded' && feedback.grade.reason === 'script'
  if (!isForeign) return { state }
  const advised = { ...state, feedback: null }
  return fieldText === feedback.typed ? clearField(advised) : { state: advised }
}

/**
 * Enter or Check. A typist may run on past a finished word: a right answer to the next word counts,
 * one more repetition of the finished word is dropped, and nothing is held against a prompt that
 * was not yet on screen.
 */
export function submit(
  state: PracticeState,
  { grade: gradeAs, canHear }: { grade: Grader; canHear: boolean },
  context: PracticeContext,
): PracticeStep {
  const { session, finished, fieldText: typed, typedAfterId } = state
  const wordId = session && askedWordId(session)
  if (!session || !wordId || typed.trim() === '') return { state: showNext(state) }
  const kind = turnKindOf(session, wordId, canHear)
  if (rulesOf(kind).answeredBy !== 'typing') return { state: showNext(state) }

  const grade = gradeAs(typed, wordId, kind === 'dictation' && !session.help)
  if (!isAccepted(grade)) {
    if (typedAfterId !== null && isAccepted(gradeAs(typed, typedAfterId, false))) {
      return clearField(showNext(state))
    }
    if (finished) return { state: showNext(state) }
  }
  const step = stepOnWord(state, { type: 'answer', typed, grade }, context, canHear)
  if (grade.verdict === 'retry') return step
  const verdict = { type: 'signalVerdict', accepted: isAccepted(grade) } as const
  return { ...step, effects: [...(step.effects ?? []), verdict] }
}
