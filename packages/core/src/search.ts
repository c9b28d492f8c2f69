import { RULES } from './grading/languageRules'
import { matchesPinyin } from './grading/pinyin'
import { asHepburn, withShortVowels } from './grading/romajiKeys'
import { cleanTyping, isTooLong, mapInOnePass, toHiragana } from './text'
import { separatorsAfter, type Word } from './word'

// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', œ: 'oe', æ: 'ae', ı: 'i', ς: 'σ', ة: 'ه', ى: 'ي',
}
// Accents, hamza and nukta. Hindi vowel signs and dakuten stay, since they make another syllable.
const ACCENTS = /[\u0300-\u036F\u0653-\u0655\u093C]/g
// The visarga goes with the colon, which is often typed for it.
const GAPS = /\u0903|[\s'ʿʾ\-.,:!?¿¡。、؟।|]/g
/** Stands between a word's keys, so that one substring test tells whole, start and part. */
const EDGE = '\u0002'

/** Of every language, since the query may be the term or its translation. */
const ARTICLES = Object.values(RULES)
  .flatMap(({ articles }) => articles)
  .map((article) => article + separatorsAfter(article)[0])

const asWritten = (text: string): string => cleanTyping(text).toLowerCase()

const searchKey = (text: string): string =>
  toHiragana(asWritten(text))
    .normalize('NFD')
    .replace(ACCENTS, '')
    // Whole again, or すし would be the start of すじ.
    .replace(/[ぁ-ゖ][\u3099\u309A]/g, (kana) => kana.normalize('NFC'))
    .replace(/\u0901/g, '\u0902')
    .replace(/[ßœæıςةى]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(GAPS, '')

const umlautsSpelledOut = (text: string): string =>
  text.replace(/[äöü]/gi, (umlaut) => `${umlaut.normalize('NFD').charAt(0)}e`)

const formsOf = (word: Word): string[] => [
  word.term,
  word.prompt,
  ...word.accepted,
  ...word.readings,
]

function unkeyedLineOf(word: Word): string {
  const line = EDGE + formsOf(word).join(EDGE) + EDGE
  const spelledOut = umlautsSpelledOut(line)
  return spelledOut === line ? line : line + spelledOut
}

function soundKey(text: string, word: Word | undefined): string {
  const key = searchKey(text)
  if (word?.lang === 'ja') return withShortVowels(asHepburn(key))
  // Russian is romanised as it is said, and often searched for as it is spelled: moloko for malakó.
  return word?.lang === 'ru' ? key.replace(/o/g, 'a').replace(/y?e/g, 'i').replace(/yi/g, 'i') : key
}

function queryKeys(query: string, word: Word | undefined): string[] {
  const key = searchKey(query)
  const toneless = key.replace(/([a-z]):?[0-5]?/g, '$1').replace(/([ln])v/g, '$1u')
  return word?.lang === 'zh' && toneless !== key ? [key, toneless] : [key]
}

const isSpelledAs = (word: Word, written: string): boolean =>
  formsOf(word).some((form) => asWritten(form) === written) ||
  (word.lang === 'zh' && word.readings.some((reading) => matchesPinyin(reading, written)))

type Rank = 'spelled' | 'whole' | 'start' | 'part'

/**
 * Indexes the words once. The result finds them by term, translation, reading or romanisation:
 * first those spelled just so, then those alike but for marks, then starts, then parts.
 */
export function createSearch(words: readonly Word[]): (query: string) => readonly Word[] {
  const lines = mapInOnePass(words.map(unkeyedLineOf), searchKey)
  const sounds = mapInOnePass(
    words.map(({ romanized }) => romanized),
    (joined) => soundKey(joined, words[0]),
  )

  return (query) => {
    if (isTooLong(query)) return []
    const written = asWritten(query)
    if (written === '') return words
    const keys = queryKeys(written, words[0])
    if (keys[0] === '' || written.includes(EDGE)) return []
    const bare = ARTICLES.filter(
      (article) => written.startsWith(article) && written !== article,
    ).map((article) => written.slice(article.length).trim())
    // A word behind an article, or a romanisation, counts only from its start.
    const starts = [...keys, ...bare.map(searchKey).filter((key) => key !== '')].map(
      (key) => EDGE + key,
    )
    const wholes = starts.map((start) => start + EDGE)
    const sound = soundKey(written, words[0]) || EDGE

    function rankOf(word: Word, line: string, wordSound: string): Rank | null {
      const has = (key: string): boolean => line.includes(key)
      const soundsSo = wordSound.startsWith(sound)
      if (!soundsSo && !starts.some(has)) return keys.some(has) ? 'part' : null
      if (!wholes.some(has) && wordSound !== sound) return 'start'
      return [written, ...bare].some((text) => isSpelledAs(word, text)) ? 'spelled' : 'whole'
    }

    const found: Record<Rank, Word[]> = { spelled: [], whole: [], start: [], part: [] }
    words.forEach((word, at) => {
      const rank = rankOf(word, lines[at] ?? '', sounds[at] ?? '')
      if (rank) found[rank].push(word)
    })
    return found.spelled.concat(found.whole, found.start, found.part)
  }
}
