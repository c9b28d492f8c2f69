import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { MAX_REPS } from '../session/session'
import type { Word } from '../word'

const BLANK = '_'
const GAP = /[\s'-]/

const IN_SYLLABLES = /[\p{Script=Hangul}\p{Script=Devanagari}]/u
const FIRST_JAMO = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'

/** A Korean or Hindi syllable is several letters, and one syllable is often the whole word. */
const lettersOf = (text: string): string[] =>
  IN_SYLLABLES.test(text) ? [...text.normalize('NFD')] : [...splitGraphemes(text)]

/** A syllable's first consonant, on its own, is drawn as it is on its key. */
const withWholeJamo = (text: string): string =>
  text.replace(/[\u1100-\u1112]/, (jamo) => FIRST_JAMO.charAt(jamo.charCodeAt(0) - 0x1100))

const countLetters = (text: string): number =>
  lettersOf(text).filter((letter) => !GAP.test(letter)).length

/** The first letters of a text, and a blank for each grapheme after them. */
function beginningOf(text: string, count: number): string {
  let left = count
  const start = lettersOf(text)
    .filter((letter) => (GAP.test(letter) ? left > 0 : (left -= 1) >= 0))
    .join('')
    .normalize('NFC')
  const rest = [...splitGraphemes(text)].slice([...splitGraphemes(start)].length)
  const blanks = rest.map((letter) => (GAP.test(letter) ? letter : BLANK)).join('')
  // A last syllable that is only begun still lacks something.
  return withWholeJamo(start) + (blanks || BLANK)
}

/** Fewer letters as the repetitions run out, and never all of them. */
export function fadedLetters({ term }: Word, repsLeft: number): string {
  const letters = countLetters(term)
  const steps = repsLeft - 1
  const share = Math.max(steps, Math.round((letters * steps) / MAX_REPS))
  return beginningOf(term, Math.min(letters - 1, share))
}

/** One character can be a whole Chinese or Japanese word, so its hints spell the reading. */
const hintedText = ({ term, readings }: Word): string =>
  /\p{Script=Han}/u.test(term) ? (readings[0] ?? term) : term

export const maxHintLetters = (word: Word): number => Math.floor(countLetters(hintedText(word)) / 2)

/** The same share of the romaji, for a learner who cannot read kana yet. */
export function hintedRomaji(word: Word, count: number): string | null {
  if (word.lang !== 'ja') return null
  const share = Math.min(count, maxHintLetters(word)) / countLetters(hintedText(word))
  return beginningOf(word.romanized, Math.floor(share * countLetters(word.romanized)))
}

export const hintedLetters = (word: Word, count: number): string =>
  beginningOf(hintedText(word), Math.min(count, maxHintLetters(word)))
