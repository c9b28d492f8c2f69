import type { LanguagePair } from '../languages'

export const MODES = ['flashcard', 'writing', 'quiz'] as const
export type Mode = (typeof MODES)[number]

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
  startedAt: string
}

/** What stays in view for the current word until the next accepted answer. */
export type Help =
  | { kind: 'revealed' }
  | { kind: 'flipped' }
  | { kind: 'correction'; typed: string; couldBeTypo: boolean }

/** Where the learner is. Its size does not grow with the session. */
export interface SessionCursor {
  reps: number
  index: number
  repDone: number
  status: (typeof STATUSES)[number]
  draft: string
  help: Help | null
  /** Whether finishing has counted as an activity, which it does once however it is undone. */
  finishCounted: boolean
  updatedAt: string
}

export interface WordNote {
  /** The latest wrong attempts, for the Summary. */
  misses?: string[]
  lenient?: boolean
  typoUsed?: boolean
  /** Set by a first Skip: the word's place among those moved to the end. */
  skipOrder?: number
}

export interface SessionRecords {
  results: Record<string, Result>
  notes: Record<string, WordNote>
  /** Words that have counted as answered. Reset and Undo leave it alone. */
  counted: Record<string, true>
}

export interface Session extends SessionPlan, SessionCursor, SessionRecords {
  /** The words in their present order. Those before `index` are done. */
  wordIds: string[]
}

export const FRESH_WORD = { repDone: 0, draft: '', help: null } as const

export const currentWordId = (session: Session): string | undefined =>
  session.status === 'completed' ? undefined : session.wordIds[session.index]

export const isMissed = (result: Result | undefined): boolean =>
  result === 'wrong' || result === 'revealed' || result === 'skipped'

/** The present order follows from the plan and the records, so it is never stored. */
export function orderOf(plannedIds: string[], { results, notes }: SessionRecords): string[] {
  const place = (id: string): number => notes[id]?.skipOrder ?? 0
  return plannedIds.filter((id) => results[id] !== 'known').sort((a, b) => place(a) - place(b))
}
