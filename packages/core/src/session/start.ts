import type { LanguagePair } from '../languages'
import { shuffle } from '../random'
import { FRESH_WORD, type Mode, type Session } from './session'

export interface SessionRequest extends LanguagePair {
  /** Unique to the session. It also seeds the order, the modes and the quiz options. */
  id: string
  wordIds: readonly string[]
  modes: Mode[]
  reps: number
}

export function startSession(request: SessionRequest, now: Date): Session {
  const { id, nativeLang, targetLang, modes, reps } = request
  const wordIds = shuffle(request.wordIds, id)
  const dealt = shuffle(wordIds, `${id} modes`).map((wordId, n) => [
    wordId,
    modes[n % modes.length],
  ])
  return {
    id,
    nativeLang,
    targetLang,
    plannedIds: wordIds,
    wordIds,
    modes,
    wordModes: Object.fromEntries(dealt),
    reps,
    index: 0,
    ...FRESH_WORD,
    status: 'active',
    results: {},
    notes: {},
    counted: {},
    finishCounted: false,
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
  }
}
