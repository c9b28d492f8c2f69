import { createClashCheck } from '../session/choose'
import type { Word } from '../word'
import { chanceOfRecall, isDue, isStubborn, type Memories, type Memory } from './memory'

const STUBBORN_SHARE = 0.2

export const stubbornLimit = (count: number): number => Math.ceil(STUBBORN_SHARE * count)

export interface Queues {
  /** Weakest first, with no more stubborn words than the limit. */
  due: Word[]
  /** In teaching order. */
  unmet: Word[]
  /** All others, in no order. */
  waiting: Word[]
}

const sortedBy = (words: Word[], rank: (word: Word) => number): Word[] =>
  words
    .map((word) => ({ word, rank: rank(word) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ word }) => word)

export function queueWords(
  words: readonly Word[],
  memories: Memories,
  date: string,
  maxStubborn: number,
): Queues {
  const queues: Queues = { due: [], unmet: [], waiting: [] }
  const due: { word: Word; memory: Memory; chance: number }[] = []
  for (const word of words) {
    const memory = memories[word.id]
    if (memory && isDue(memory, date))
      due.push({ word, memory, chance: chanceOfRecall(memory, date) })
    else queues[memory ? 'waiting' : 'unmet'].push(word)
  }
  let stubborn = 0
  for (const { word, memory } of due.sort((a, b) => a.chance - b.chance)) {
    const isOverLimit = isStubborn(memory) && (stubborn += 1) > maxStubborn
    queues[isOverLimit ? 'waiting' : 'due'].push(word)
  }
  return queues
}

/** The first words, with those that share a prompt or a term kept apart where the count allows. */
export function takeApart(
  words: readonly Word[],
  count: number,
  clashes = createClashCheck(),
): Word[] {
  const apart: Word[] = []
  const clashing: Word[] = []
  for (const word of words) {
    if (apart.length >= count) break
    ;(clashes(word) ? clashing : apart).push(word)
  }
  return [...apart, ...clashing].slice(0, Math.max(0, count))
}

/** Due words, weakest first; then new ones in teaching order; then those due soonest. */
export function chooseWords(
  words: readonly Word[],
  count: number,
  memories: Memories,
  date: string,
): Word[] {
  const { due, unmet, waiting } = queueWords(words, memories, date, stubbornLimit(count))
  const soonest = sortedBy(waiting, ({ id }) =>
    isStubborn(memories[id]) ? Number.MAX_VALUE : Date.parse(memories[id]?.dueOn ?? date),
  )
  return takeApart([...due, ...unmet, ...soonest], count)
}
