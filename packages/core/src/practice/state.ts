import type { ActivityLog, LogLookup, Streak } from '../activity'
import type { Grade } from '../grading/verdict'
import type { Memory } from '../review/memory'
import type { TurnKind } from '../session/modes'
import type { Move } from '../session/moves'
import type { SessionSnapshot } from '../session/rewind'
import { askedWordId, dueSecondLook, type Session } from '../session/session'
import type { SessionRequest } from '../session/start'
import type { WordMark } from '../word'

/** What the last event had to say, where the session itself does not hold it. */
export type Feedback = { kind: 'graded'; grade: Grade; typed: string } | { kind: 'lastWord' }

/** A word that has just ended and is still on screen. The session is already at the next one. */
export interface FinishedTurn {
  wordId: string
  kind: TurnKind
  reps: number
  /** The id of the quiz option that was picked. */
  chosenId?: string
}

/** New values of what outlasts a session. Null removes one. */
export interface RecordUpdates {
  marks?: Record<string, WordMark | null>
  memories?: Record<string, Memory | null>
  activity?: Record<string, ActivityLog | null>
  streak?: Streak | null
}

/** All that is needed to take Mark known back. */
export interface KnownUndo {
  session: Session | null
  /** The words that were not known before. */
  wordIds: string[]
  earlier: Pick<RecordUpdates, 'activity' | 'streak'>
  expiresAt: string
}

export interface PracticeState {
  session: Session | null
  snapshot: SessionSnapshot | null
  knownUndo: KnownUndo | null
  finished: FinishedTurn | null
  feedback: Feedback | null
  /** What the answer field holds. It is the draft, unless it is too long to store. */
  fieldText: string
  /** The finished word that was on screen when the text in the field was begun. */
  typedAfterId: string | null
}

export type Grader = (typed: string, wordId: string, askedBySound: boolean) => Grade

/** A press on a word. `on` is the place that the learner saw, from `placeOf`. */
export type Press = Exclude<Move, { type: 'answer' | 'setReps' }> & { on?: string }

export type PracticeEvent =
  | Press
  | { type: 'start'; request: SessionRequest }
  | { type: 'type'; text: string }
  | { type: 'submit'; grade: Grader; canHear: boolean }
  | { type: 'changeReps'; by: number }
  | { type: 'setKnown'; wordIds: readonly string[]; known: boolean; offersUndo: boolean }
  | { type: 'dropWords'; isDropped: (wordId: string) => boolean }
  | {
      type: 'refuseLongText' | 'showNext' | 'hideSpelling' | 'changeKeyboard' | 'pause' | 'discard'
    }
  | { type: 'reset' | 'undoReset' | 'undoKnown' | 'expireUndo' }

export interface PracticeContext {
  now: Date
  markOf(wordId: string): WordMark | undefined
  memoryOf(wordId: string): Memory | undefined
  logOn: LogLookup
  streak: Streak | undefined
}

export type PracticeEffect =
  { type: 'writeField'; text: string } | { type: 'signalVerdict'; accepted: boolean }

export interface PracticeStep {
  state: PracticeState
  records?: RecordUpdates
  effects?: PracticeEffect[]
}

export const practiceStateOf = (
  session: Session | null,
  snapshot: SessionSnapshot | null = null,
): PracticeState => ({
  session,
  snapshot,
  knownUndo: null,
  finished: null,
  feedback: null,
  fieldText: session?.draft ?? '',
  typedAfterId: null,
})

/** Names the word on screen, so that a press meant for one word never lands on another. */
export const placeOf = ({ session, finished }: PracticeState): string =>
  session
    ? [session.id, askedWordId(session), !dueSecondLook(session), !finished].join(' ')
    : 'no session'
