import { FSRS6_DEFAULT_WEIGHTS, FSRS6_MODEL_BOUNDS, FSRS6Algorithm } from 'ts-fsrs/models/fsrs-6'
import { addDays, daysBetween } from '../calendar'
import { fractionFrom } from '../random'

export type Outcome = 'taught' | 'missed' | 'helped' | 'recalled'

export interface Memory {
  /** FSRS's days until the chance of recall falls to 90%. */
  stability: number
  /** FSRS's difficulty, from 1 to 10. */
  difficulty: number
  reviewedOn: string
  dueOn: string
  /** The dates on which the word has had an outcome. */
  reviews: number
  /** Misses since it was last answered rightly. */
  misses: number
  /** How the word was met last, if it was stubborn by then. */
  whileStubborn?: 'taught' | 'asked'
}

export type Memories = Readonly<Record<string, Memory>>
export type Stage = 'new' | 'learning' | 'learned'

/** A word is due when its chance of recall falls to this. Higher leaves less room for new words. */
const RETENTION = 0.8
const MAX_INTERVAL_DAYS = 365
const SPREAD = 0.1
const LEARNED_INTERVAL_DAYS = 7
const MISSES_UNTIL_STUBBORN = 3
/** A review dated further ahead than this was made under a wrong clock. */
const MAX_DAYS_AHEAD = 7

const [AGAIN, HARD, GOOD, EASY] = [1, 2, 3, 4]
const RATINGS = { taught: AGAIN, missed: AGAIN, helped: HARD, recalled: GOOD }
/** A word that is recalled at first sight was learned somewhere else. */
const FIRST_RATINGS = { ...RATINGS, recalled: EASY }

const fsrs = new FSRS6Algorithm([...FSRS6_DEFAULT_WEIGHTS], false, FSRS6_MODEL_BOUNDS)

const toHundredths = (value: number): number => Math.max(0.01, Math.round(100 * value) / 100)

export const isStubborn = (memory: Memory | undefined): boolean =>
  memory !== undefined && memory.misses >= MISSES_UNTIL_STUBBORN

/** A stubborn word is shown and asked by turns, so that it can still prove itself. */
export const needsTeaching = (memory: Memory | undefined): boolean =>
  memory === undefined || (isStubborn(memory) && memory.whileStubborn !== 'taught')

const isMisdated = ({ reviewedOn }: Memory, date: string): boolean =>
  reviewedOn > date && daysBetween(date, reviewedOn) > MAX_DAYS_AHEAD

export const isDue = (memory: Memory, date: string): boolean =>
  memory.dueOn <= date || isMisdated(memory, date)

export const chanceOfRecall = (memory: Memory, date: string): number =>
  fsrs.forgetting_curve(Math.max(0, daysBetween(memory.reviewedOn, date)), memory.stability)

export function stageOf(memory: Memory | undefined): Stage {
  if (!memory) return 'new'
  return daysBetween(memory.reviewedOn, memory.dueOn) >= LEARNED_INTERVAL_DAYS
    ? 'learned'
    : 'learning'
}

function spreadInterval(stability: number, seed: string): number {
  const days = Math.min(MAX_INTERVAL_DAYS, fsrs.next_interval(stability, RETENTION))
  return Math.round(days * (1 + SPREAD * (2 * fractionFrom(seed) - 1)))
}

/**
 * The memory after an outcome. Only the first outcome of a date moves it. `seed`, such as the word's
 * id, spreads the dates of words that have the same past.
 */
export function remember(
  memory: Memory | undefined,
  outcome: Outcome,
  date: string,
  seed = '',
): Memory {
  if (memory && memory.reviewedOn >= date && !isMisdated(memory, date)) return memory
  const elapsed = memory ? Math.max(0, daysBetween(memory.reviewedOn, date)) : 0
  const next = fsrs.next_state(memory ?? null, elapsed, (memory ? RATINGS : FIRST_RATINGS)[outcome])
  const wasRight = outcome === 'helped' || outcome === 'recalled'
  return {
    stability: toHundredths(next.stability),
    difficulty: toHundredths(next.difficulty),
    reviewedOn: date,
    dueOn: addDays(date, wasRight ? spreadInterval(next.stability, `${seed} ${date}`) : 1),
    reviews: (memory?.reviews ?? 0) + 1,
    misses: wasRight ? 0 : (memory?.misses ?? 0) + Number(outcome === 'missed'),
    ...(isStubborn(memory) && { whileStubborn: outcome === 'taught' ? 'taught' : 'asked' }),
  }
}
