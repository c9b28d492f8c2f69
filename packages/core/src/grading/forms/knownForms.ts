import { unpackFields, type Spelling, type Word } from '../../word'
import { INFLECTIONS } from './index'
import type { WordForms } from './inflection'

/** A word that may lack its grammar, as one from a table of cases does. It then has no forms. */
export type Inflecting = Spelling & Partial<Pick<Word, 'pos' | 'inflection'>>

export const inflectionFieldsOf = ({
  inflection = '',
}: Inflecting): Partial<Record<string, string[]>> =>
  Object.fromEntries(unpackFields(inflection).map(([name, list]) => [name, list.split(';')]))

/** The forms of the given spellings of a word: by the language's endings, and as its cell lists. */
export function formsOfSpellings(word: Inflecting, spellings: readonly string[]): WordForms {
  const { lang, pos } = word
  const { cite = [], forms = [], ...traits } = inflectionFieldsOf(word)
  const byEndings = pos ? spellings.map((term) => INFLECTIONS[lang]({ term, pos, traits })) : []
  const listed = (...lists: (string[] | undefined)[]): string[] =>
    lists.flatMap((list) => list ?? []).filter((form) => form !== 'none')
  return {
    cited: listed(
      ...byEndings.map(({ cited }) => cited),
      cite,
      traits.fem,
      traits.pres,
      traits.pair,
    ),
    other: listed(...byEndings.map(({ other }) => other), forms, traits.pl, traits.parts),
  }
}

/** Every form of the word but its spellings themselves. Japanese inflects in kana too. */
export const knownFormsOf = (word: Inflecting): WordForms =>
  formsOfSpellings(word, [
    word.term,
    ...word.accepted,
    ...(word.lang === 'ja' ? word.readings : []),
  ])
