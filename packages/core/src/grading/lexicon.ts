import type { LangCode } from '../languages'
import { promptKey, splitJoined, type Spelling, type Word } from '../word'
import { hasKanji } from './kanji'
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

function isSpelledInLatinAs({ lang, term, readings }: LexiconWord, typed: string): boolean {
  if (lang === 'zh') {
    // Most readings are ruled out by their first consonant.
    const mayFit = (first: string): boolean => first === typed.charAt(0) || first > 'z'
    return readings.some((reading) => mayFit(reading.charAt(0)) && matchesPinyin(reading, typed))
  }
  const kana = readings[0] ?? term
  return (
    kana.length <= typed.length && 3 * kana.length >= typed.length && matchesRomaji(kana, typed)
  )
}

type Index = Map<string, LexiconWord[]>

function addTo(index: Index, key: string, word: LexiconWord): void {
  const words = index.get(key)
  if (!words) index.set(key, [word])
  else if (words[words.length - 1] !== word) words.push(word)
}

function indexBySpelling(words: readonly LexiconWord[], lang: LangCode): Index {
  const owners: LexiconWord[] = []
  const written: string[] = []
  for (const word of words) {
    written.push(word.term, ...word.accepted)
    while (owners.length < written.length) owners.push(word)
  }
  const spellings = prepareAll(written, lang)
  const index: Index = new Map()
  owners.forEach((word, at) => addTo(index, spellings[at] ?? '', word))
  return index
}

function indexByMeaning(words: readonly LexiconWord[]): Index {
  const index: Index = new Map()
  for (const word of words) {
    addTo(index, promptKey(word.prompt ?? ''), word)
    for (const key of splitJoined(promptKey(word.promptSynonyms ?? ''))) addTo(index, key, word)
  }
  return index
}

export function createLexicon({ lang, words, rivals }: LexiconSource): Lexicon {
  const bySpelling = indexBySpelling(words, lang)
  const byMeaning = indexByMeaning(words)
  const listed = new Set(prepareAll(rivals, lang))

  return {
    find: (prepared) => bySpelling.get(prepared) ?? [],
    findByReading(prepared) {
      if ((lang !== 'ja' && lang !== 'zh') || hasKanji(prepared)) return undefined
      return lang === 'ja' && !hasLatinLetter(prepared)
        ? words.find(({ readings }) => readings.includes(prepared))
        : words.find((word) => isSpelledInLatinAs(word, prepared))
    },
    isRival: (prepared) => listed.has(prepared) || bySpelling.has(prepared),
    otherSensesOf({ prompt, term }) {
      if (prompt === undefined) return []
      return (byMeaning.get(promptKey(prompt)) ?? []).filter((other) => other.term !== term)
    },
  }
}
