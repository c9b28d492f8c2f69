import type { LangCode } from '../languages'
import { promptKey, splitJoined, type Spelling, type Word } from '../word'
import { matchesPinyin } from './pinyin'
import { prepareAll } from './prepare'
import { hasLatinLetter, matchesRomaji } from './romaji'

/** A word from a table of cases has its spelling alone. */
export type LexiconWord = Spelling & Partial<Word>

/** The other words of a language, which decide what is a rival, a synonym or a mix-up. */
export interface Lexicon {
  /** The pool words that have this prepared spelling, the earliest taught first. */
  find(prepared: string): readonly LexiconWord[]
  /** The first Japanese or Chinese word that is read so. */
  findByReading(prepared: string): LexiconWord | undefined
  isRival(prepared: string): boolean
  /** The other words that the prompt can mean: it is their prompt too, or a synonym of that. */
  otherSensesOf(word: LexiconWord): LexiconWord[]
}

interface LexiconSource {
  lang: LangCode
  words: readonly LexiconWord[]
  rivals: readonly string[]
}

function isReadAs({ lang, term, readings }: LexiconWord, typed: string): boolean {
  if (lang === 'zh') {
    // Most readings are ruled out by their first consonant.
    const mayFit = (first: string): boolean => first === typed.charAt(0) || first > 'z'
    return readings.some((reading) => mayFit(reading.charAt(0)) && matchesPinyin(reading, typed))
  }
  if (!hasLatinLetter(typed)) return readings.includes(typed)
  const kana = readings[0] ?? term
  return (
    kana.length <= typed.length && 3 * kana.length >= typed.length && matchesRomaji(kana, typed)
  )
}

export function createLexicon({ lang, words, rivals }: LexiconSource): Lexicon {
  const owners = words.flatMap((word) => [word, ...word.accepted.map(() => word)])
  const spellings = prepareAll(
    words.flatMap(({ term, accepted }) => [term, ...accepted]),
    lang,
  )
  const bySpelling = new Map<string, LexiconWord[]>()
  owners.forEach((word, at) => {
    const spelling = spellings[at] ?? ''
    bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), word])
  })
  const listed = new Set(prepareAll(rivals, lang))

  return {
    find: (prepared) => bySpelling.get(prepared) ?? [],
    findByReading: (prepared) =>
      lang === 'ja' || lang === 'zh' ? words.find((word) => isReadAs(word, prepared)) : undefined,
    isRival: (prepared) => listed.has(prepared) || bySpelling.has(prepared),
    otherSensesOf({ prompt, term }) {
      if (prompt === undefined) return []
      const key = promptKey(prompt)
      const isListedIn = (synonyms: string): boolean =>
        synonyms.includes(key) && splitJoined(synonyms).includes(key)
      return words.filter(
        (other) =>
          other.term !== term &&
          (promptKey(other.prompt ?? '') === key ||
            isListedIn(promptKey(other.promptSynonyms ?? ''))),
      )
    },
  }
}
