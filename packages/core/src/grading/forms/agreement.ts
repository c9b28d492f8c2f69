import { withEndings } from './endings'

/**
 * Inflects the words of a French or Italian phrase that agree: those in front of its first
 * preposition (feux rouges, but pommes de terre).
 */
export function inflectAgreeing(
  phrase: string,
  preposition: RegExp,
  inflect: (word: string, index: number) => string,
): string {
  const words = phrase.split(' ')
  const end = words.findIndex((word) => preposition.test(word))
  return words
    .map((word, index) => (end < 0 || index < end ? inflect(word, index) : word))
    .join(' ')
}

/** A phrase with its last word in each of the shapes that the table lists: près de, près du. */
export function withLastWordJoined(phrase: string, shapes: ReadonlyMap<string, string>): string[] {
  const start = phrase.lastIndexOf(' ') + 1
  const endings = shapes.get(phrase.slice(start))
  return endings ? withEndings(phrase.slice(0, start), endings) : []
}
