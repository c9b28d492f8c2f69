import { draw, shuffle } from '../random'
import type { Word } from '../word'
import { createClashCheck } from './choose'

const OPTIONS = 4

const canStandFor = (a: Word, b: Word): boolean => [...a.accepted, ...a.synonyms].includes(b.term)

/** The word among three others of its level, or null where there are too few for a quiz. */
export function quizOptions(word: Word, pool: readonly Word[], sessionId: string): Word[] | null {
  const seed = `${sessionId} ${word.id}`
  const candidates = pool.filter(
    (other) =>
      other.level === word.level &&
      // An exam word is Premium, and must not show in a free word's quiz.
      (other.source === 'core' || word.source !== 'core') &&
      !canStandFor(word, other) &&
      !canStandFor(other, word),
  )
  const clashes = createClashCheck()
  clashes(word)
  const options = [word]
  // The same part of speech comes first, so that grammar alone does not give the answer.
  for (const group of [candidates.filter(({ pos }) => pos === word.pos), candidates]) {
    for (const other of draw(group, seed)) {
      if (!clashes(other)) options.push(other)
      if (options.length === OPTIONS) return shuffle(options, `${seed} order`)
    }
  }
  return null
}
