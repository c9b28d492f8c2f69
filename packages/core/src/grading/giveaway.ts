import { withoutMarks } from '../text'
import type { Word } from '../word'
import { hasKanji } from './kanji'

const BLANK = '___'
const MIN_LENGTH_INSIDE_A_WORD = 4
/** A letter of a script that puts spaces between its words and endings on them. */
const SPACED_LETTER =
  /(?![\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}ー])\p{L}/u

const plain = (text: string): string => withoutMarks(text).toLowerCase()

/** The native example, with each word blanked that spells the answer, as loanwords and shared characters do. */
export function promptExampleOf({ lang, promptExample, term, accepted, romanized }: Word): string {
  const letters = promptExample.match(/\P{M}\p{M}*/gu) ?? []
  const plainLetters = letters.map(plain)
  const isInWord = (at: number): boolean => SPACED_LETTER.test(letters[at] ?? '')
  const hidden = letters.map(() => false)

  function hide(form: string, alsoInsideWords: boolean): void {
    const wanted = (form.match(/\P{M}\p{M}*/gu) ?? []).map(plain)
    for (let at = 0; at < letters.length && wanted.length > 0; at++) {
      if (!wanted.every((letter, index) => letter === plainLetters[at + index])) continue
      let [start, end] = [at, at + wanted.length]
      while (isInWord(start) && isInWord(start - 1)) start--
      while (isInWord(end - 1) && isInWord(end)) end++
      if (alsoInsideWords || end - start === wanted.length) hidden.fill(true, start, end)
    }
  }

  for (const form of [term, ...accepted]) {
    const bare = form.replace(/^[¿¡]|[?!]$/g, '')
    hide(bare, bare.length >= MIN_LENGTH_INSIDE_A_WORD || hasKanji(bare))
  }
  // Romaji is an answer too, so "sushi" gives 寿司 away.
  if (lang === 'ja' && romanized.length >= MIN_LENGTH_INSIDE_A_WORD) hide(romanized, false)
  return letters.map((letter, at) => (!hidden[at] ? letter : hidden[at - 1] ? '' : BLANK)).join('')
}
