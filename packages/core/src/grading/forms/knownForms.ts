import { unpackFields, type Spelling, type Word } from '../../word'
import { INFLECTIONS } from './index'
import type { WordForms } from './inflection'

/** A word that may lack its grammar, as one from a table of cases does. It then has no forms. */
export type Inflecting = Spelling & Partial<Pick<Word, 'pos' | 'inflection'>>

export const inflectionFieldsOf = ({
  inflection = '',
}: Inflecting): Partial<Record<string, string[]>> =>
  Object.fromEntries(unpackFields(inflection).map(([name, list]) => [name, list.split(';')]))

/** The forms that the language's endings give for these spellings or readings of a word. */
export function formsByEndings(word: Inflecting, spellings: readonly string[]): WordForms {
  const { lang, pos } = word
  const traits = inflectionFieldsOf(word)
  const found = pos ? spellings.map((term) => INFLECTIONS[lang]({ term, pos, traits })) : []
  return { cited: found.flatMap(({ cited }) => cited), other: found.flatMap(({ other }) => other) }
}

/** The forms that the word's cell names. */
export function listedFormsOf(word: Inflecting): WordForms {
  const fields = inflectionFieldsOf(word)
  const named = (...names: string[]): string[] =>
    names.flatMap((name) => fields[name] ?? []).filter((form) => form !== 'none')
  return { cited: named('cite', 'fem', 'pres', 'pair'), other: named('forms', 'pl', 'parts') }
}

export const mergeForms = (a: WordForms, b: WordForms): WordForms => ({
  cited: a.cited.concat(b.cited),
  other: a.other.concat(b.other),
})

/** Every form of the word but its spellings themselves. Japanese inflects in kana too. */
export function knownFormsOf(word: Inflecting): WordForms {
  const spellings = [word.term, ...word.accepted, ...(word.lang === 'ja' ? word.readings : [])]
  return mergeForms(formsByEndings(word, spellings), listedFormsOf(word))
}
