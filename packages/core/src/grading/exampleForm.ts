import type { Word } from '../word'
import { knownFormsOf, type Inflecting } from './forms/knownForms'
import { prepare, prepareAll } from './prepare'

const WORD = /[\p{L}\p{M}\d]+/gu
/** And, so, with, to, like, will and the: Arabic writes them as part of the next word. */
const ARABIC_PREFIXES = ['', 'و', 'ف'].flatMap((conjunction) =>
  ['', 'ب', 'ل', 'ك', 'س', 'ال', 'بال', 'كال', 'لل'].map((rest) => conjunction + rest),
)

const wordsIn = (text: string): string[] => text.match(WORD) ?? []

function createExampleTest(word: Inflecting, example: string): (form: string) => boolean {
  const { lang, pos } = word
  const isUnspaced = lang === 'ja' || lang === 'zh'
  if (isUnspaced || pos === 'particle' || pos === 'counter') {
    // A Chinese verb can split around its object: 睡了一觉.
    const splits = lang === 'zh' && pos === 'verb'
    return (form) => (splits ? [...form] : wordsIn(form)).every((part) => example.includes(part))
  }
  const words = wordsIn(example)
  // A Korean noun is the same word with a particle behind it.
  const takesParticles = lang === 'ko' && pos !== 'verb' && pos !== 'adjective'
  const holds = (part: string, isLast: boolean): boolean => {
    if (lang === 'ar') return ARABIC_PREFIXES.some((prefix) => words.includes(prefix + part))
    if (takesParticles || (lang === 'ko' && !isLast)) return example.includes(part)
    return words.includes(part)
  }
  // In any order, since verbs split and pronouns move.
  return (form) => wordsIn(form).every((part, at, parts) => holds(part, at === parts.length - 1))
}

/** The spelling or form of the word that its own example uses, prepared, if the grader knows it. */
export function formInExample(word: Inflecting & Pick<Word, 'example'>): string | undefined {
  const { lang } = word
  const isInExample = createExampleTest(word, prepare(word.example, lang))
  const among = (forms: string[]): string | undefined =>
    prepareAll(forms, lang).find((form) => form !== '' && isInExample(form))
  const spelling = among([word.term, ...word.accepted, ...(lang === 'ja' ? word.readings : [])])
  if (spelling !== undefined) return spelling
  const { cited, other } = knownFormsOf(word)
  return among([...cited, ...other])
}
