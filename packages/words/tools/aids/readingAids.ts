import type { GrammarKind } from '@vocab/core'

export type { GrammarKind }

/** What is shown beside a word, and never graded. */
export interface ReadingAids {
  /** The word as it is said, in Latin letters. */
  romanized?: string
  /** The term with Russian stress or Arabic vowels. */
  marked?: string
  grammar?: [GrammarKind, string][]
}
