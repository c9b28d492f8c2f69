import { cleanTyping, isTooLong, toHiragana } from './text'
import { withMainArticle, type Word } from './word'

// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', œ: 'oe', æ: 'ae', ı: 'i', ς: 'σ', ة: 'ه', ى: 'ي',
}
// Accents, hamza and nukta. Hindi vowel signs and dakuten stay, since they make another syllable.
const ACCENTS = /[\u0300-\u036F\u0653-\u0655\u093C]/g
// The visarga goes with the colon, which is often typed for it.
const GAPS = /\u0903|[\s'\-.,:!?¿¡。、؟।|]/g

const searchKey = (text: string): string =>
  toHiragana(cleanTyping(text).toLowerCase())
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[ßœæıςةى]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(GAPS, '')

const umlautsSpelledOut = (text: string): string =>
  text.replace(/[äöü]/gi, (umlaut) => `${umlaut.normalize('NFD').charAt(0)}e`)

/** A word's keys between line breaks, so that one substring test tells exact, prefix and part. */
function keysOf(word: Word): string {
  const forms = [word.term, word.prompt, ...word.accepted, ...word.readings]
  const keys = new Set([...forms, ...forms.map(umlautsSpelledOut)])
  return `\n${[...keys].map(searchKey).join('\n')}\n`
}

function queryKeys(query: string, word: Word | undefined): string[] {
  const key = searchKey(query)
  if (word?.lang !== 'zh') return [key]
  return [key, key.replace(/([a-z]):?[0-5]?/g, '$1').replace(/([ln])v/g, '$1u')]
}

/** Indexes the words once. The result finds them by term, translation or reading, best first. */
export function createSearch(words: readonly Word[]): (query: string) => readonly Word[] {
  const entries = words.map((word) => ({
    word,
    keys: keysOf(word),
    // Only as a whole: "der" would otherwise find every masculine noun.
    withArticle: word.articles.length > 0 ? searchKey(withMainArticle(word)) : '',
  }))

  return (query) => {
    if (isTooLong(query)) return []
    if (cleanTyping(query) === '') return words
    const wanted = [...new Set(queryKeys(query, words[0]))].filter((key) => key !== '')
    const ranks = wanted.map((key) => ({ key, whole: `\n${key}\n`, start: `\n${key}` }))
    const exact: Word[] = []
    const prefix: Word[] = []
    const part: Word[] = []
    for (const { word, keys, withArticle } of entries) {
      for (const { key, whole, start } of ranks) {
        if (withArticle === key) exact.push(word)
        else if (!keys.includes(key)) continue
        else (keys.includes(whole) ? exact : keys.includes(start) ? prefix : part).push(word)
        break
      }
    }
    return exact.concat(prefix, part)
  }
}
