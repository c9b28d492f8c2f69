import { addDays } from '../calendar'
import type { Word, WordMark } from '../word'
import { isDue, stageOf, type Memories, type Stage } from './memory'

export type StageCounts = Record<Stage, number>

/** Counts the stages in each group that a word is in. A known word needs no more learning. */
export function countStages(
  words: readonly Word[],
  learner: { memories: Memories; marks: Readonly<Record<string, WordMark>> },
  groupsOf: (word: Word) => readonly string[],
): Map<string, StageCounts> {
  const groups = new Map<string, StageCounts>()
  for (const word of words) {
    const stage = learner.marks[word.id]?.known ? 'learned' : stageOf(learner.memories[word.id])
    for (const group of groupsOf(word)) {
      const counts = groups.get(group) ?? { new: 0, learning: 0, learned: 0 }
      counts[stage] += 1
      groups.set(group, counts)
    }
  }
  return groups
}

export interface DayOfReviews {
  date: string
  reviews: number
}

/** The reviews of today and the days after. What passes a day's goal moves on to the next. */
export function forecastReviews(
  openWords: readonly Word[],
  memories: Memories,
  { date, days, goal }: { date: string; days: number; goal: number },
): DayOfReviews[] {
  const dueOn = new Map<string, number>()
  for (const { id } of openWords) {
    const memory = memories[id]
    const day = memory && (isDue(memory, date) ? date : memory.dueOn)
    if (day) dueOn.set(day, (dueOn.get(day) ?? 0) + 1)
  }
  const doneToday = Object.values(memories).filter((m) => m.reviewedOn === date).length
  let waiting = 0
  return Array.from({ length: days }, (_, ahead) => {
    const day = addDays(date, ahead)
    waiting += dueOn.get(day) ?? 0
    const reviews = Math.min(waiting, Math.max(0, goal - (ahead === 0 ? doneToday : 0)))
    waiting -= reviews
    return { date: day, reviews }
  })
}
