import type { Grader, Word } from '@vocab/core'
import { createLexicon, gradeAnswer, markDifference } from '@vocab/core/grading'
import type { Pool } from '@vocab/words'
import type { Stores } from './createStores'
import { oncePerPool } from './oncePerPool'
import { ASKS_FOR_ARTICLE, STRICT_SPELLING } from './tables'

const lexiconOf = oncePerPool(createLexicon)

export const graderFor =
  ({ saved }: Stores, pool: Pool): Grader =>
  (typed, wordId, askedBySound) =>
    gradeAnswer(typed, pool.byId.get(wordId) as Word, {
      lexicon: lexiconOf(pool),
      strict: saved.readEntry(STRICT_SPELLING, pool.lang) ?? false,
      askForArticle: saved.readEntry(ASKS_FOR_ARTICLE, pool.lang),
      askedBySound,
    })

/** Indexes the pool and compiles the grader's patterns while the learner reads the first prompt. */
export function warmUpGrader(grade: Grader, pool: Pool): void {
  const samples = ['noun', 'verb', 'adjective'].flatMap(
    (pos) => pool.words.find((word) => word.pos === pos) ?? [],
  )
  for (const word of samples) {
    grade(word.term + word.term.slice(-1), word.id, false)
    markDifference(word.prompt, word.term, word.lang)
  }
}
