import type { LangCode, PartOfSpeech } from '@vocab/core'
import type { Cell } from './source'

type ByGender = Record<string, string[]>

const FRENCH_ELISION = /^[aeiouhàâéèêîôœ]/i
const ITALIAN_VOWEL = /^(?!i[aeou])[aeiouhàèéìòù]/i
const ITALIAN_LO = /^(s[^aeiouàèéìòù]|z|x|y|gn|ps|pn|i[aeou])/i

function italian(term: string): ByGender {
  const vowel = ITALIAN_VOWEL.test(term)
  const lo = ITALIAN_LO.test(term)
  return {
    m: vowel ? ["l'", 'un'] : lo ? ['lo', 'uno'] : ['il', 'un'],
    f: vowel ? ["l'", "un'"] : ['la', 'una'],
    mpl: vowel || lo ? ['gli', 'degli'] : ['i', 'dei'],
    fpl: ['le', 'delle'],
  }
}

function french(term: string): ByGender {
  const elides = FRENCH_ELISION.test(term)
  return {
    m: [elides ? "l'" : 'le', 'un'],
    f: [elides ? "l'" : 'la', 'une'],
    mpl: ['les', 'des'],
    fpl: ['les', 'des'],
  }
}

/** The articles that follow from a gender. A cell's `art` field overrides them. */
export const ARTICLES_BY_GENDER: Partial<Record<LangCode, (term: string) => ByGender>> = {
  de: () => ({ m: ['der', 'ein'], f: ['die', 'eine'], n: ['das', 'ein'], pl: ['die'] }),
  es: () => ({ m: ['el', 'un'], f: ['la', 'una'], mpl: ['los', 'unos'], fpl: ['las', 'unas'] }),
  pt: () => ({ m: ['o', 'um'], f: ['a', 'uma'], mpl: ['os', 'uns'], fpl: ['as', 'umas'] }),
  el: () => ({
    m: ['ο', 'ένας'],
    f: ['η', 'μια', 'μία'],
    n: ['το', 'ένα'],
    mpl: ['οι'],
    fpl: ['οι'],
    npl: ['τα'],
  }),
  fr: french,
  it: italian,
}

function english({ term, fields }: Cell, pos: PartOfSpeech): string[] {
  if (pos === 'verb') return ['to']
  if (pos !== 'noun') return []
  return fields.g ? ['the'] : ['the', /^[aeiou]/i.test(term) ? 'an' : 'a']
}

/** In a phrase the article does not simply go in front, so only single nouns take it. */
const arabic = ({ term }: Cell, pos: PartOfSpeech): string[] =>
  pos === 'noun' && !term.includes(' ') && !term.startsWith('ال') ? ['ال'] : []

/** The partitive that goes with each definite singular. The plural ones are the indefinite. */
const PARTITIVES: Partial<Record<LangCode, Record<string, string>>> = {
  fr: { le: 'du', la: 'de la', "l'": "de l'" },
  it: { il: 'del', lo: 'dello', la: 'della', "l'": "dell'" },
}

function plainArticlesOf(lang: LangCode, cell: Cell, pos: PartOfSpeech): string[] {
  const { art, g: genders = [] } = cell.fields
  if (art) return art.filter((article) => article !== 'none')
  if (lang === 'en') return english(cell, pos)
  if (lang === 'ar') return arabic(cell, pos)
  const byGender = ARTICLES_BY_GENDER[lang]?.(cell.term)
  return [...new Set(genders.flatMap((gender) => byGender?.[gender] ?? []))]
}

/** Every definite, indefinite and partitive article that fits, the usual one first. */
export function articlesOf(lang: LangCode, cell: Cell, pos: PartOfSpeech): string[] {
  const articles = plainArticlesOf(lang, cell, pos)
  const partitives = articles.flatMap((article) => PARTITIVES[lang]?.[article] ?? [])
  return [...new Set([...articles, ...partitives])]
}
