export type Leniency =
  | 'accent_omitted'
  | 'digraph'
  | 'apostrophe_accent'
  | 'capital_i'
  | 'plain_e'
  | 'hamza_omitted'
  | 'final_ya'
  | 'nukta_omitted'
  | 'anusvara'
  | 'hyphen'
  | 'punctuation'
  | 'spacing'
  | 'reading'
  | 'kana_script'

export type RetryReason =
  'empty' | 'too_long' | 'script' | 'mixed_script' | 'synonym' | 'doubled' | 'other_form'

export type Fault =
  | 'rival'
  | 'other_word'
  | 'strict'
  | 'article'
  | 'accent'
  | 'distinct_letter'
  | 'vowel_sign'
  | 'small_kana'
  | 'long_mark'
  | 'tone'
  | 'swapped'
  | 'missing_letter'
  | 'extra_letter'
  | 'wrong_letter'
  | 'different'

export interface Miss {
  verdict: 'wrong'
  reason: Fault
  /** The right form nearest to the attempt, which the difference is drawn against. */
  expected: string
  /** What the attempt means, when it is another word of the pool. */
  meaning?: string
  /** Whether "It was a typo" may take this miss back. */
  couldBeTypo: boolean
}

export type Grade =
  | { verdict: 'exact'; reason: 'exact' | 'cited_form' }
  | { verdict: 'lenient'; reason: Leniency; expected: string }
  | { verdict: 'retry'; reason: RetryReason; hint?: string }
  | Miss
