import type { LanguagePair } from '../languages'
import { shuffle } from '../random'
import { needsTeaching, type Memory } from '../review/memory'
import { MODE_RULES, type Mode } from './modes'
import { FRESH_WORD, type Session } from './session'

export interface SessionRequest extends LanguagePair {
  /** Unique to the session. It also seeds the order, the modes and the quiz options. */
  id: string
  wordIds: readonly string[]
  modes: Mode[]
  reps: number
  showsNewFirst: boolean
  includesKnown: boolean
  dictation: boolean
}

/** Each mode gets an even share, and the share of one that teaches goes first to words that need it. */
function dealModes(
  { id, wordIds, modes }: SessionRequest,
  toTeach: Set<string>,
): Record<string, Mode> {
  const teaches = (mode: Mode): number => Number(MODE_RULES[mode].teaches)
  const hands = wordIds
    .map((_, n) => modes[n % modes.length] as Mode)
    .sort((a, b) => teaches(b) - teaches(a))
  const takers = shuffle(wordIds, `${id} modes`).sort(
    (a, b) => Number(toTeach.has(b)) - Number(toTeach.has(a)),
  )
  return Object.fromEntries(takers.map((wordId, n) => [wordId, hands[n] as Mode]))
}

export function startSession(
  request: SessionRequest,
  memoryOf: (wordId: string) => Memory | undefined,
  now: Date,
): Session {
  const { id, nativeLang, targetLang, modes, reps, includesKnown, dictation } = request
  const wordIds = shuffle(request.wordIds, id)
  const toTeach = wordIds.filter((word) => request.showsNewFirst && needsTeaching(memoryOf(word)))
  const wordModes = dealModes(request, new Set(toTeach))
  return {
    id,
    nativeLang,
    targetLang,
    plannedIds: wordIds,
    wordIds,
    modes,
    wordModes,
    newIds: wordIds.filter((word) => !memoryOf(word)),
    taughtIds: toTeach.filter((word) => MODE_RULES[wordModes[word] as Mode].teaches),
    includesKnown,
    dictation,
    reps,
    index: 0,
    ...FRESH_WORD,
    secondLooks: [],
    status: 'active',
    results: {},
    notes: {},
    counted: {},
    finishCounted: false,
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
  }
}
