import { isUnlocked } from '../access'
import { promptKey, type Level, type Word, type WordMark } from '../word'
import { isMissed, type Result } from './session'

export interface WordFilter {
  levels: readonly Level[]
  categoryIds: readonly string[]
}

export interface LastPractice {
  result: Result
  date: string
}

/** OR within each group and AND between them. An empty group does not filter. */
export const matchesFilter = (word: Word, { levels, categoryIds }: WordFilter): boolean =>
  (levels.length === 0 || levels.includes(word.level)) &&
  (categoryIds.length === 0 || categoryIds.some((id) => word.categoryIds.includes(id)))

/** The words that a new session may draw from. */
export function availableWords(
  words: readonly Word[],
  choices: WordFilter & { includeKnown: boolean },
  learner: { marks: Record<string, WordMark>; premium: boolean },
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

/** Missed words for up to half, then unseen ones in teaching order, then the longest unpractised. */
export function chooseWords(
  words: readonly Word[],
  count: number,
  history: Record<string, LastPractice>,
): Word[] {
  const lastDate = (word: Word): string => history[word.id]?.date ?? ''
  const byAge = [...words].sort(
    (a, b) => Number(lastDate(a) > lastDate(b)) - Number(lastDate(a) < lastDate(b)),
  )
  const missed = byAge.filter((word) => isMissed(history[word.id]?.result))
  const ranked = new Set([...missed.slice(0, Math.floor(count / 2)), ...byAge])

  const clashes = createClashCheck()
  const apart: Word[] = []
  const clashing: Word[] = []
  for (const word of ranked) (clashes(word) ? clashing : apart).push(word)
  return [...apart, ...clashing].slice(0, count)
}
