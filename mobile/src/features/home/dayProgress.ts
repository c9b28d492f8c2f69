import type { Today } from '@vocab/core/review'

/** A day is as long as its words, which on a first day are fewer than the goal. */
export const dayProgress = ({
  done,
  isExtra,
  reviews,
  newWords,
}: Today): { done: number; total: number } => ({
  done,
  total: done + (isExtra ? 0 : reviews.length + newWords.length),
})
