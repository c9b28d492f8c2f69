import { dropPendingWords, resetSession, restoreSession, undoTimeLeft } from '../session/rewind'
import { isOpen, type Session } from '../session/session'
import { startSession } from '../session/start'
import { setKnown, undoKnown, withoutKnownWords } from './known'
import { stepOnWord } from './onWord'
import { replaceSession } from './replaceSession'
import {
  placeOf,
  type PracticeContext,
  type PracticeEvent,
  type PracticeState,
  type PracticeStep,
} from './state'
import { changeKeyboard, hideSpelling, refuseLongText, showNext, submit, typeText } from './typing'

/** Every rule of a session: the state after an event, what to save with it, and what to do. */
export function stepPractice(
  state: PracticeState,
  event: PracticeEvent,
  context: PracticeContext,
): PracticeStep {
  const { session, snapshot, knownUndo } = state
  const { now } = context
  const lessKnown = (whole: Session): Session | null =>
    withoutKnownWords(whole, (id) => context.markOf(id)?.known === true)

  switch (event.type) {
    case 'start':
      return replaceSession(startSession(event.request, context.memoryOf, now))
    case 'discard':
      return replaceSession(null)
    case 'type':
      return typeText(state, event.text)
    case 'refuseLongText':
      return { state: refuseLongText(state) }
    case 'submit':
      return submit(state, event, context)
    case 'showNext':
      return { state: showNext(state) }
    case 'hideSpelling':
      return { state: hideSpelling(state) }
    case 'changeKeyboard':
      return changeKeyboard(state)
    case 'changeReps':
      return stepOnWord(state, { type: 'setReps', reps: (session?.reps ?? 0) + event.by }, context)
    case 'pause': {
      const paused =
        session?.status === 'active' ? ({ ...session, status: 'paused' } as const) : session
      return { state: { ...state, session: paused, finished: null, feedback: null } }
    }
    case 'reset': {
      if (!isOpen(session)) return { state }
      const reset = resetSession(session, snapshot, now)
      return replaceSession(lessKnown(reset.session), reset.snapshot)
    }
    case 'undoReset':
      if (!session || !snapshot || undoTimeLeft(snapshot, now) === 0) return { state }
      return replaceSession(lessKnown(restoreSession(snapshot.session, session)))
    case 'setKnown':
      return setKnown(state, event, context)
    case 'undoKnown':
      return undoKnown(state, context)
    case 'expireUndo':
      return { state: knownUndo ? { ...state, knownUndo: null } : { ...state, snapshot: null } }
    case 'dropWords': {
      const rest = isOpen(session) ? dropPendingWords(session, event.isDropped) : session
      return rest === session ? { state } : replaceSession(rest)
    }
    default: {
      const isSeen = !state.finished && (event.on ?? placeOf(state)) === placeOf(state)
      return isSeen ? stepOnWord(state, event, context) : { state }
    }
  }
}
