import { LEVELS, type Level, type Word } from '@vocab/core'

/** While a route's exam words last, one follows every two others. */
const OTHERS_PER_EXAM_WORD = 2

/** A route's words from its exam's level upward, its exam words early and its easier words last. */
export function orderRoute(words: readonly Word[], startLevel: Level): Word[] {
  const start = LEVELS.indexOf(startLevel)
  const levels = [...LEVELS.slice(start), ...LEVELS.slice(0, start).reverse()]
  const fromStart = (group: Word[]): Word[] =>
    levels.flatMap((level) => group.filter((word) => word.level === level))
  const examWords = fromStart(words.filter(({ source }) => source !== 'core'))
  const others = fromStart(words.filter(({ source }) => source === 'core'))
  const opening = examWords.flatMap((examWord, at) => [
    ...others.slice(at * OTHERS_PER_EXAM_WORD, (at + 1) * OTHERS_PER_EXAM_WORD),
    examWord,
  ])
  return opening.concat(others.slice(examWords.length * OTHERS_PER_EXAM_WORD))
}
