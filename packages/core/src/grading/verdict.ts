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
  | 'romaji'
  | 'kana_script'
  | 'kana_for_kanji'

export type RetryReason =
  | 'empty'
  | 'too_long'
  | 'script'
  | 'mixed_script'
  | 'doubled'
  | 'synonym'
  | 'other_form'
  | 'other_sense'
  | 'article_wanted'
  | 'homophone'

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

/** How the wanted word starts, how long it is, or how its reading starts. Never all of it. */
export type Hint =
  | { kind: 'start'; text: string }
  | { kind: 'length'; letters: number }
  | { kind: 'sound'; text: string }

export interface Retry {
  verdict: 'retry'
  reason: RetryReason
  /** With `synonym`, `other_sense` and `homophone`. */
  hint?: Hint
  /** What the attempt means, where the prompt does not already say it. */
  meaning?: string
}

export interface Miss {
  verdict: 'wrong'
  reason: Fault
  /** The right form nearest to the attempt, which the difference is drawn against. */
  expected: string
  /** What the attempt means, when it is another word of the pool. */
  meaning?: string
  /** Whether "It was a typo" may take this miss back. */
  couldBeTypo: boolean
  /** Whether "My word fits too" may: the attempt is no near miss and no word of the pool. */
  couldBeSynonym: boolean
}

export type Grade =
  | { verdict: 'exact'; reason: 'exact' | 'cited_form' }
  | { verdict: 'lenient'; reason: Leniency; expected: string }
  | Retry
  | Miss
