import { replaceEnding } from './endings'
import type { Inflectable, WordForms } from './inflection'

// A cell's `class` is `double` where a longer word doubles its last letter (admitted), `either`
// where only British English does (travelled), and `er` for an adjective that takes -er and -est.

const SHORT_SYLLABLE = /^(?:[^aeiou]|qu)*[aeiou][^aeiouwxy]$/
const MODALS = /^(can|could|might|must|shall|should|will|would)$/
const AFTER_HEAD_NOUN = / (of|in|off|before|after)\b.*|-in-law$/

/** Mass nouns that are also counted, in kinds or in cases. */
const COUNTED_TOO = new Set(
  `addition alcohol beauty behavior behaviour bread cereal communication competition cream energy
  fashion film gas grass ground jam jelly joy land love meat metal paper pasta plastic power practice
  production rain salt service shade shampoo sight silence soil stress study sugar supper tape time
  trade trouble water wood work`.split(/\s+/),
)

const PRESENTS: Partial<Record<string, string[]>> = {
  be: ['am', 'is', 'are'],
  have: ['has'],
  do: ['does'],
  go: ['goes'],
}

const withS = (word: string): string =>
  replaceEnding(word, [
    [/(s|x|z|ch|sh)$/, '$1es'],
    [/([^aeiou]|qu)y$/, '$1ies'],
    [/$/, 's'],
  ])

function withSuffix(word: string, suffix: string, wordClass: string | undefined): string[] {
  const doubled = word + word.slice(-1) + suffix
  if (wordClass === 'either') return [word + suffix, doubled]
  if (wordClass === 'double' || SHORT_SYLLABLE.test(word)) return [doubled]
  const stemRules: [RegExp, string][] =
    suffix === 'ing'
      ? [
          [/^(be|singe|.*[eoy]e)$/, '$1'],
          [/ie$/, 'y'],
          [/e$/, ''],
        ]
      : [
          [/([^aeiou])y$/, '$1i'],
          [/e$/, ''],
        ]
  return [replaceEnding(word, stemRules) + suffix]
}

function verbForms({ term, traits }: Inflectable): string[] {
  if (MODALS.test(term)) return []
  const [verb = ''] = term.split(' ')
  const rest = term.slice(verb.length)
  const wordClass = traits.class?.[0]
  const complete = (forms: string[]): string[] => forms.map((form) => form + rest)
  const pasts = traits.parts ?? complete(withSuffix(verb, 'ed', wordClass))
  const gerunds = complete(withSuffix(verb, 'ing', wordClass))
  const after = (auxiliaries: string[], forms: readonly string[]): string[] =>
    auxiliaries.flatMap((auxiliary) => forms.map((form) => `${auxiliary} ${form}`))
  return [
    ...complete(PRESENTS[verb] ?? [withS(verb)]),
    ...complete(verb === 'be' ? ['were'] : []),
    ...pasts,
    ...gerunds,
    ...after(['am', 'is', 'are', 'was', 'were'], gerunds),
    ...after(['have', 'has', 'had'], pasts.slice(-1)),
    `will ${term}`,
  ]
}

function nounForms({ term, traits }: Inflectable): string[] {
  const head = term.replace(AFTER_HEAD_NOUN, '')
  // An English noun has a `g` only if it is a mass noun or already plural.
  const regular = traits.g && !COUNTED_TOO.has(term) ? [] : [withS(head) + term.slice(head.length)]
  const plurals = (traits.pl ?? regular).filter((plural) => plural !== 'none')
  const possessive = (noun: string): string => (/[^s]s$/.test(noun) ? `${noun}'` : `${noun}'s`)
  return [...plurals, ...[term, ...plurals].map(possessive)]
}

function degreesOf({ term, traits }: Inflectable): string[] {
  if (traits.class?.[0] !== 'er') return [`more ${term}`, `most ${term}`]
  return ['er', 'est'].flatMap((suffix) => withSuffix(term, suffix, undefined))
}

export function inflectEnglish(word: Inflectable): WordForms {
  if (word.pos === 'verb') return { cited: [], other: verbForms(word) }
  if (word.pos === 'noun') return { cited: [], other: nounForms(word) }
  const isCompared = word.pos === 'adjective' || word.pos === 'adverb'
  return { cited: [], other: isCompared && !word.traits.parts ? degreesOf(word) : [] }
}
