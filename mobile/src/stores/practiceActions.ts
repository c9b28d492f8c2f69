import {
  currentWordId,
  resetSession,
  restoreSession,
  undoTimeLeft,
  type Step,
  type Word,
} from '@vocab/core'
import { now } from '@/services/clock'
import { markChange, readMark } from './marksStore'
import {
  act,
  latestView,
  replaceSession,
  sessionWithDraft,
  show,
  useSession,
  type FinishedWord,
} from './sessionStore'

type Shown = Promise<unknown>

export const finishedIn = ({ ended, session }: Step, chosenId?: string): FinishedWord | null =>
  ended ? { wordId: ended.wordId, reps: session.reps, chosenId } : null

export const showNextWord = (): Shown => show({ finished: null, remark: null })

/** Acts only on the word that the learner sees: a second tap must not land on the next one. */
const actOnShownWord: typeof act = async (action, describe = () => ({})) => {
  const { session, finished } = useSession.getState()
  const latest = latestView()
  if (finished || latest.finished || !session || !latest.session) return
  if (currentWordId(session) !== currentWordId(latest.session)) return
  await act(action, (step, before) => ({ remark: null, ...describe(step, before) }))
}

export const reveal = (): Shown => actOnShownWord({ type: 'reveal' })

export const flip = (): Shown => actOnShownWord({ type: 'flip' })

export const takeBackMiss = (): Shown => actOnShownWord({ type: 'takeBackMiss' })

export const gradeFlashcard = (correct: boolean): Shown =>
  actOnShownWord({ type: 'judge', correct })

export const chooseOption = (word: Word, option: Word): Shown =>
  actOnShownWord(
    { type: 'judge', correct: option.id === word.id, chosen: option.term },
    (step) => ({
      finished: finishedIn(step, option.id),
    }),
  )

export async function pause(): Promise<void> {
  await Promise.all([act({ type: 'pause' }), showNextWord()])
}

/** Steps from the latest value, so that two quick taps are two steps. */
export const changeReps = (by: number): Shown =>
  act({ type: 'setReps', reps: (latestView().session?.reps ?? 0) + by }, (step) =>
    step.ended ? { finished: finishedIn(step), remark: null } : {},
  )

export const skip = (): Shown =>
  actOnShownWord({ type: 'skip' }, ({ session }, before) => ({
    remark: currentWordId(session) === currentWordId(before) ? { kind: 'lastWord' } : null,
  }))

export function markKnown(): Shown {
  const { session } = latestView()
  const wordId = (session && currentWordId(session)) ?? ''
  const wasKnown = (session && readMark({ id: wordId, lang: session.targetLang })?.known) ?? false
  return actOnShownWord({ type: 'markKnown' }, (_, before) => ({
    beforeKnown: { session: before, wordId, wasKnown },
  }))
}

export async function undoMarkKnown(): Promise<void> {
  const { session, snapshot, beforeKnown } = latestView()
  if (!session || !beforeKnown) return
  const { wordId: id, wasKnown: known } = beforeKnown
  await replaceSession(restoreSession(beforeKnown.session, session), snapshot, [
    markChange({ id, lang: session.targetLang }, { known }),
  ])
}

export const keepMarkKnown = (): Shown => show({ beforeKnown: null })

export async function reset(): Promise<void> {
  const present = sessionWithDraft()
  if (!present || present.status === 'completed') return
  const { session, snapshot } = resetSession(present, latestView().snapshot, now())
  await replaceSession(session, snapshot)
}

export const resetUndoTimeLeft = (): number => undoTimeLeft(latestView().snapshot, now())

export async function undoReset(): Promise<void> {
  const { session, snapshot } = latestView()
  if (!session || !snapshot || resetUndoTimeLeft() === 0) return
  await replaceSession(restoreSession(snapshot.session, session))
}

export const keepReset = (): Shown => show({ snapshot: null })
