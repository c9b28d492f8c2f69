import { inflectAgreeing, withLastWordJoined } from './agreement'
import { replaceEnding } from './endings'
import type { Inflectable, WordForms } from './inflection'
import { italianVerbForms } from './itVerbs'

const PREPOSITION =
  /^(di|a|ad|da|in|con|su|per|senza|fuori|e|(de|a|da|ne|su)(l|llo|lla|i|gli|lle))$|'/
const UNCOMPARED = /(ale|iore|simo|^(ottimo|altro|stesso|secondo|terzo|medio|doppio|seguente))$/
const ADVERB = /^(poco|non|ben|più|meno|molto)$/

/** Prepositions joined with an article. */
const JOINED = new Map(
  Object.entries({ a: 'a', di: 'de', da: 'da', in: 'ne', su: 'su' }).map(([preposition, stem]) => [
    preposition,
    ['l', 'llo', 'lla', "ll'", 'i', 'gli', 'lle'].map((article) => stem + article).join(' '),
  ]),
)

const MASCULINE_PLURALS: [RegExp, string][] = [
  [/io$/, 'i'],
  [/(ic|olog)o$/, '$1i'],
  [/([cg])[oa]$/, '$1hi'],
  [/[oea]$/, 'i'],
]

const FEMININE_PLURALS: [RegExp, string][] = [
  [/([cg])a$/, '$1he'],
  [/([^aeiou][cg])ia$/, '$1e'],
  [/a$/, 'e'],
  [/([^i])e$/, '$1i'],
]

const FEMININES: [RegExp, string][] = [
  [/tore$/, 'trice'],
  [/o$/, 'a'],
]

const agree = (phrase: string, rules: [RegExp, string][]): string =>
  inflectAgreeing(phrase, PREPOSITION, (word) =>
    ADVERB.test(word) && word !== phrase ? word : replaceEnding(word, rules),
  )

export function italianPlurals({ term, traits }: Inflectable): string[] {
  if (traits.pl) return traits.pl.filter((plural) => plural !== 'none')
  return (traits.g ?? ['m'])
    .filter((gender) => !gender.endsWith('pl'))
    .map((gender) => agree(term, gender === 'f' ? FEMININE_PLURALS : MASCULINE_PLURALS))
}

/** A noun has a feminine only where its cell says so: no ending tells a person from a thing. */
export function italianFeminines({ term, pos, traits }: Inflectable): string[] {
  if (traits.fem) return [...traits.fem]
  return pos === 'adjective' && traits.pl?.[0] !== 'none' ? [agree(term, FEMININES)] : []
}

/** The superlative in -issimo is built on the masculine plural: ricchi, ricchissimo. */
const superlatives = (plural: string): string[] =>
  /^\S+[^e]i$/.test(plural) ? ['o', 'a', 'i', 'e'].map((ending) => `${plural}ssim${ending}`) : []

export function inflectItalian(word: Inflectable): WordForms {
  const { pos, term, traits } = word
  if (pos === 'verb' || (pos === 'adjective' && /^(avere|essere) /.test(term)))
    return { cited: [], other: italianVerbForms(term) }
  const feminines = italianFeminines(word)
  const isDeclined = pos === 'noun' || pos === 'adjective' || traits.pl !== undefined
  const plurals = isDeclined ? italianPlurals(word) : []
  const other = [
    ...plurals,
    ...withLastWordJoined(term, JOINED),
    ...feminines.map((feminine) => agree(feminine, FEMININE_PLURALS)),
    ...(pos === 'adjective' && !UNCOMPARED.test(term) ? plurals.flatMap(superlatives) : []),
  ]
  return { cited: feminines, other }
}
