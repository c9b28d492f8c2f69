import { isUnlocked } from '../access'
import { promptKey, type Category, type Level, type Word, type WordMark } from '../word'

export interface WordFilter {
  levels: readonly Level[]
  categoryIds: readonly string[]
}

export const NO_FILTER: WordFilter = { levels: [], categoryIds: [] }

/** A remembered filter may belong to another language, or to a Premium that has ended. */
export const openPartOf = (
  { levels, categoryIds }: WordFilter,
  categories: readonly Category[],
  premium: boolean,
): WordFilter => ({
  levels: levels.filter((level) => isUnlocked(level, premium)),
  categoryIds: categories
    .filter((category) => categoryIds.includes(category.id) && isUnlocked(category, premium))
    .map(({ id }) => id),
})

/** OR within each group and AND between them. An empty group does not filter. */
export const matchesFilter = (word: Word, { levels, categoryIds }: WordFilter): boolean =>
  (levels.length === 0 || levels.includes(word.level)) &&
  (categoryIds.length === 0 || categoryIds.some((id) => word.categoryIds.includes(id)))

/** The words that a new session may draw from. */
export function availableWords(
  words: readonly Word[],
  choices: WordFilter & { includeKnown: boolean },
  learner: { marks: Readonly<Record<string, WordMark>>; premium: boolean },
): Word[] {
  return words.filter(
    (word) =>
      matchesFilter(word, choices) &&
      isUnlocked(word, learner.premium) &&
      (choices.includeKnown || !learner.marks[word.id]?.known),
  )
}

/** Tells, word by word, whether one shares its prompt or its term with an earlier one. */
export function createClashCheck(): (word: Word) => boolean {
  const prompts = new Set<string>()
  const terms = new Set<string>()
  return (word) => {
    const prompt = promptKey(word.prompt)
    const term = word.term.toLowerCase()
    if (prompts.has(prompt) || terms.has(term)) return true
    prompts.add(prompt)
    terms.add(term)
    return false
  }
}
