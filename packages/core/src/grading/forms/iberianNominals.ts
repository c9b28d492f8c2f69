import { inflectAgreeing } from './agreement'
import { replaceEnding } from './endings'
import type { Inflectable, WordForms } from './inflection'

/** What Spanish and Portuguese do differently in nouns and adjectives. */
export interface NominalRules {
  /** The words from which on a phrase no longer agrees. */
  preposition: RegExp
  /** Words that never change, though they stand among those that agree. */
  invariable: RegExp
  plural: [RegExp, string][]
  feminine: [RegExp, string][]
  /** The stem in front of -ísimo. */
  superlativeStem: (adjective: string) => string
  superlativeSuffix: string
}

const change = (phrase: string, rules: NominalRules, endings: [RegExp, string][]): string =>
  inflectAgreeing(phrase, rules.preposition, (word) =>
    rules.invariable.test(word) ? word : replaceEnding(word, endings),
  )

/** Phrases, comparatives, ordinals, and words of kind or colour that are nouns by origin. */
const NO_SUPERLATIVE = /[ -]|([asrnm]|[^c]al|[íi]o|e[ir]+o|^ou?tro)$/

function superlativesOf(term: string, rules: NominalRules): string[] {
  if (NO_SUPERLATIVE.test(term)) return []
  const stem = rules.superlativeStem(term) + rules.superlativeSuffix
  return ['o', 'a', 'os', 'as'].map((ending) => stem + ending)
}

/** A noun has a feminine only where its cell names one, since puerto has none in puerta. */
export function inflectNominal({ term, pos, traits }: Inflectable, rules: NominalRules): WordForms {
  const isAdjective = pos === 'adjective'
  const named = (forms: readonly string[]): string[] => forms.filter((form) => form !== 'none')
  const pluralOf = (phrase: string): string => change(phrase, rules, rules.plural)
  const feminines = named(traits.fem ?? (isAdjective ? [change(term, rules, rules.feminine)] : []))
  const isPlural = traits.g?.[0]?.endsWith('pl') ?? false
  const plurals = named(traits.pl ?? (isPlural ? [] : [pluralOf(term)]))
  const distinct = feminines.filter((form) => form !== term)
  return {
    cited: distinct,
    other: [
      ...plurals,
      ...(isPlural ? [] : distinct.map(pluralOf)),
      ...(isAdjective ? superlativesOf(term, rules) : []),
    ].filter((form) => form !== term),
  }
}

export const withoutAcute = (word: string): string =>
  word
    .normalize('NFD')
    .replace(/[\u0301\u0302]/g, '')
    .normalize('NFC')

/** Splits `no estar de acuerdo` into what precedes the verb, the verb, and what follows it. */
export function splitAtVerb(term: string): [before: string, verb: string, after: string] {
  const [, before = '', verb = '', after = ''] = /^(no |não )?(\S+)(.*)$/.exec(term) ?? []
  return [before, verb, after]
}

/** Rules that each replace an ending, from pairs of a pattern and its replacement. */
export const endings = (...pairs: [string, string][]): [RegExp, string][] =>
  pairs.map(([ending, replacement]) => [new RegExp(`${ending}$`), replacement])
