import type { Inflectable, WordForms } from './inflection'
import {
  ADJECTIVE_ENDING,
  adjectiveCases,
  genderByEnding,
  nounCases,
  withFleetingVowel,
  type Cases,
} from './ruNominals'
import { joinAll, withoutStress } from './ruSpelling'
import { conjugate } from './ruVerbs'

const OTHER_ASPECT: Record<string, string> = { pf: 'ipf', ipf: 'pf', both: 'both' }
const GENDER_ORDER = ['m', 'f', 'n']

const trait = ({ traits }: Inflectable, name: keyof Inflectable['traits']): string[] =>
  (traits[name] ?? []).map(withoutStress)

/** Changes the first word of a phrase that `inflect` has forms for, and keeps the rest. */
function inPhrase(phrase: string, inflect: (word: string) => string[]): string[] {
  const words = phrase.split(' ')
  for (const [index, word] of words.entries()) {
    const forms = inflect(word)
    if (forms.length > 0)
      return forms.map((form) =>
        [...words.slice(0, index), form, ...words.slice(index + 1)].join(' '),
      )
  }
  return []
}

function verbForms(word: Inflectable): WordForms {
  const [aspect = 'both'] = trait(word, 'asp')
  const partners = trait(word, 'pair')
  const formsOf = (phrase: string, itsAspect = 'both'): string[] =>
    inPhrase(phrase, (verb) => conjugate(verb, itsAspect))
  return {
    cited: partners,
    other: [
      ...formsOf(word.term, aspect),
      ...partners.flatMap((partner) => formsOf(partner, OTHER_ASPECT[aspect])),
      ...trait(word, 'parts'),
    ],
  }
}

/** An adjective's cases in the gender that its ending shows. */
function ownCases(adjective: string): Cases {
  const gender = /я$/.test(adjective) ? 'f' : /[ое]е$/.test(adjective) ? 'n' : 'm'
  const all = adjectiveCases(adjective)[GENDER_ORDER.indexOf(gender)] ?? []
  return /[ыи]е$/.test(adjective) ? all.map((slot, index) => (index < 6 ? [] : slot)) : all
}

/** Adjectives agree with the first noun, and whatever follows that noun stays as it is. */
function nounPhraseForms(
  phrase: string,
  classes: string[],
  gender?: string,
  plurals: string[] = [],
): string[] {
  const words = phrase.split(' ')
  const isAdjective = (word: string): boolean =>
    ADJECTIVE_ENDING.test(word) && !/(?:[нтвл]ие|арий)$/.test(word.replace(/^(?:лет|зим)н/, ''))
  const head = words.findIndex((word, index) => index === words.length - 1 || !isAdjective(word))
  const noun = words[head] ?? ''
  if (classes.includes('fixed') && head === 0) return []
  const headCases = classes.includes('adj')
    ? ownCases(noun)
    : nounCases(
        noun,
        gender ?? genderByEnding(noun),
        plurals.map((plural) => plural.split(' ')[head] ?? plural),
      )
  const columns = [...words.slice(0, head).map(ownCases), headCases]
  return headCases.flatMap((_, slot) =>
    columns
      .reduce<string[][]>(
        (starts, column) =>
          starts.flatMap((start) => (column[slot] ?? []).map((form) => [...start, form])),
        [[]],
      )
      .map((start) => [...start, ...words.slice(head + 1)].join(' ')),
  )
}

function nounForms(word: Inflectable): WordForms {
  const classes = trait(word, 'class')
  const feminines = trait(word, 'fem')
  return {
    cited: feminines,
    other: [
      ...nounPhraseForms(word.term, classes, trait(word, 'g')[0], trait(word, 'pl')),
      ...feminines.flatMap((feminine) =>
        nounPhraseForms(feminine, /ая$/.test(feminine) ? ['adj'] : []),
      ),
    ],
  }
}

// prettier-ignore
const COMPARATIVES_IN_E: Partial<Record<string, string>> = {
  богат: 'богаче', густ: 'гуще', дешёв: 'дешевле', крут: 'круче', молод: 'моложе', прост: 'проще',
  твёрд: 'твёрже', толст: 'толще', част: 'чаще', чист: 'чище',
}

/** Short forms and the comparative, which adjectives of relation and participles in -щий lack. */
function gradedForms(adjective: string): string[] {
  if (/(?:[сц]кий|ской|[нщш]ий)$/.test(adjective)) return []
  const stem = adjective.slice(0, -2)
  const masculine = /(?:[её]нн|ванн)$/.test(stem)
    ? stem.slice(0, -1)
    : withFleetingVowel(stem.replace(/[йь]н$|([^аеёиоуыэюяьй])н$/, '$1ен'))
  const participial = /[аеё]нн$/.test(stem) ? joinAll(masculine.replace(/ён$/, 'ен'), 'а о ы') : []
  const comparative = /[гкх]$/.test(stem)
    ? []
    : [COMPARATIVES_IN_E[stem] ?? `${stem.replace('ё', 'е')}ее`]
  const neuter = /[жчш]$/.test(stem) ? 'е' : 'о'
  return [masculine, ...participial, ...joinAll(stem, `а ${neuter} ы`), ...comparative]
}

function adjectiveForms({ term, pos }: Inflectable): WordForms {
  const where = (inflect: (adjective: string) => string[]): string[] =>
    inPhrase(term, (word) => {
      const [, adjective, tail = ''] = /^(..+[ыио]й)(ся|-то|-нибудь)?$/.exec(word) ?? []
      return adjective ? inflect(adjective).map((form) => form + tail) : []
    })
  return {
    cited: where((adjective) => adjectiveCases(adjective)[1][0] ?? []),
    other: where((adjective) => [
      ...adjectiveCases(adjective).flat(2),
      ...(pos === 'adjective' ? gradedForms(adjective) : []),
    ]),
  }
}

/**
 * A cell's `class` is `fixed` for a word that never changes (кофе), and `adj` for a noun that
 * declines as an adjective (ванная). Its `g` is `pl` for a noun that has no singular.
 */
export function inflectRussian(word: Inflectable): WordForms {
  const { term, pos } = word
  if (pos === 'noun' || pos === 'counter') return nounForms(word)
  if (trait(word, 'class').includes('fixed')) return { cited: [], other: [] }
  if (pos === 'verb') return verbForms(word)
  if (pos === 'number' && /[тм]ь$/.test(term))
    return { cited: [], other: joinAll(term.slice(0, -1), 'и ью') }
  if (pos === 'number' && /(?:он|ард|ча|ль|на)$/.test(term)) return nounForms(word)
  if (['adjective', 'number', 'pronoun'].includes(pos)) return adjectiveForms(word)
  return { cited: [], other: [] }
}
