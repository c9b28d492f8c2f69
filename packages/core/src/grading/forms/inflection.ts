import type { PartOfSpeech } from '../../word'

export const TRAITS = ['g', 'pl', 'fem', 'parts', 'pres', 'asp', 'pair', 'class'] as const

export interface Inflectable {
  /** The term, an accepted spelling or, in Japanese, a kana reading. */
  term: string
  pos: PartOfSpeech
  /** What the endings do not give. A field that the word lacks is undefined. */
  traits: Partial<Record<(typeof TRAITS)[number], readonly string[]>>
}

export interface WordForms {
  /** Forms that textbooks also cite the word by. They are exact. */
  cited: string[]
  /** Any other real form. It gets a retry. */
  other: string[]
}
