import type { LanguagePair } from '../languages'
import type { Memory } from '../review/memory'
import { MODE_RULES, type Mode, type TurnKind } from './modes'

export const RESULTS = ['correct', 'wrong', 'skipped', 'revealed', 'known'] as const
export type Result = (typeof RESULTS)[number]

export const STATUSES = ['active', 'paused', 'completed', 'reset'] as const

export const MIN_REPS = 1
export const MAX_REPS = 5
export const DEFAULT_REPS = 2

/** What is fixed at Start. */
export interface SessionPlan extends LanguagePair {
  id: string
  /** The words in their first order, which Reset returns to. */
  plannedIds: string[]
  modes: Mode[]
  wordModes: Record<string, Mode>
  /** The words that the learner had never met. */
  newIds: string[]
  /** The words that are shown before they are asked. */
  taughtIds: string[]
  includesKnown: boolean
  /** Whether a written word's last repetition is asked by sound. */
  dictation: boolean
  startedAt: string
}

export interface Correction {
  kind: 'correction'
  typed: string
  couldBeTypo: boolean
  couldBeSynonym?: boolean
  /** Present if this miss moved the word's memory, so that taking it back can undo that. */
  memoryBefore?: Memory | null
}

/** What keeps the current word in view until the next accepted answer. */
export type Help = { kind: 'revealed' } | { kind: 'flipped' } | Correction

export interface SecondLook {
  wordId: string
  wordsToWait: number
}

/** Where the learner is. Its size does not grow with the session. */
export interface SessionCursor {
  reps: number
  index: number
  repDone: number
  status: (typeof STATUSES)[number]
  draft: string
  help: Help | null
  /** Whether the word has been in view, so that its later repetitions get less and less help. */
  isFading: boolean
  /** The letters that hints have given in this repetition. Zero is the sound alone. */
  hintLetters: number | null
  secondLooks: SecondLook[]
  /** Whether finishing has counted as an activity, which it does once however it is reset. */
  finishCounted: boolean
  updatedAt: string
}

export interface WordNote {
  /** The latest wrong attempts, for the Summary. */
  misses?: string[]
  lenient?: boolean
  /** The latest attempt that was accepted leniently. */
  forgiven?: string
  /** Whether a miss was taken back, as a typo or as a synonym. */
  typoUsed?: boolean
  /** Whether a hint or the word's sound helped. */
  helped?: boolean
  /** Set by "I know this": the word is asked and not taught. */
  claimed?: boolean
  /** Whether a word marked known here was known before. */
  wasKnown?: boolean
  /** Set by a first Skip: the word's place among those moved to the end. */
  skipOrder?: number
}

export interface SessionRecords {
  results: Record<string, Result>
  notes: Record<string, WordNote>
  /** Words that have counted as answered. Reset and its Undo leave it alone. */
  counted: Record<string, true>
}

export interface Session extends SessionPlan, SessionCursor, SessionRecords {
  /** The words in their present order. Those before `index` are done. */
  wordIds: string[]
}

export const FRESH_WORD = {
  repDone: 0,
  draft: '',
  help: null,
  isFading: false,
  hintLetters: null,
} as const

export const isOpen = (session: Session | null): session is Session =>
  session !== null && session.status !== 'completed'

export function dueSecondLook({ secondLooks, index, wordIds }: Session): SecondLook | undefined {
  const [first] = secondLooks
  return first && (first.wordsToWait === 0 || index >= wordIds.length) ? first : undefined
}

/** The word that is being asked, in its own turn or for a second look. */
export const askedWordId = (session: Session): string | undefined =>
  session.status === 'completed'
    ? undefined
    : (dueSecondLook(session)?.wordId ?? session.wordIds[session.index])

export const isTaught = ({ taughtIds, notes }: Session, wordId: string): boolean =>
  taughtIds.includes(wordId) && !notes[wordId]?.claimed

export const modeOf = ({ wordModes }: Session, wordId: string): Mode =>
  wordModes[wordId] ?? 'flashcard'

/** It follows from the repetitions left, so that they can change in mid-word. */
export function turnKindOf(session: Session, wordId: string, canHear = false): TurnKind {
  if (dueSecondLook(session)) return 'secondLook'
  const { turn, teaches } = MODE_RULES[modeOf(session, wordId)]
  if (!teaches) return turn
  if (session.repDone === 0 && isTaught(session, wordId)) return 'copy'
  if (session.reps - session.repDone > 1) return session.isFading ? 'faded' : turn
  return session.dictation && canHear ? 'dictation' : turn
}

export const isMissed = (result: Result | undefined): boolean =>
  result === 'wrong' || result === 'revealed' || result === 'skipped'

/** The present order follows from the plan and the records, so it is never stored. */
export function orderOf(plannedIds: string[], { results, notes }: SessionRecords): string[] {
  const place = (id: string): number => notes[id]?.skipOrder ?? 0
  return plannedIds.filter((id) => results[id] !== 'known').sort((a, b) => place(a) - place(b))
}

export const withResult = (session: Session, id: string, result: Result): Session =>
  session.results[id] === result
    ? session
    : { ...session, results: { ...session.results, [id]: result } }

export const withNote = (session: Session, id: string, note: WordNote): Session => ({
  ...session,
  notes: { ...session.notes, [id]: { ...session.notes[id], ...note } },
})

export const completeIfNothingLeft = (session: Session): Session =>
  askedWordId(session) === undefined ? { ...session, status: 'completed' } : session
