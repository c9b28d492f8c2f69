import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { toHiragana, withoutMarks } from '../text'
import { hasKanji } from './kanji'
import type { LexiconWord } from './lexicon'
import { withAndWithoutArticle } from './match'
import { withoutTrivialDifferences } from './prepare'
import { hasLatinLetter, romajiOf } from './romaji'
import type { Hint } from './verdict'

const LETTER = /[\p{L}\p{N}]/u

/** The start of a text, up to and with the first letter that the attempt does not have. */
function throughFirstDifference(text: string, attempt: string, word: LexiconWord): string {
  const plain = (part: string): string =>
    word.lang === 'zh'
      ? withoutMarks(part).replace(/[\d ]/g, '')
      : toHiragana(withoutTrivialDifferences(part, word.lang)).replace(/[ '-]/g, '')
  const typed = plain(attempt)
  const letters = [...splitGraphemes(text)]
  const differsAt = letters.findIndex(
    (letter, at) =>
      LETTER.test(letter) && !typed.startsWith(plain(letters.slice(0, at + 1).join(''))),
  )
  return differsAt < 0 ? text : letters.slice(0, differsAt + 1).join('')
}

/** A hint that sets the wanted word apart from the attempt, and that would not pass as the answer. */
export function hintFor(
  typed: string,
  word: LexiconWord,
  isAnswer: (text: string) => boolean,
): Hint {
  const { lang } = word
  const term = word.term.replace(/^[¿¡]/, '')
  const startOf = (text: string): string =>
    withAndWithoutArticle(typed, lang)
      .map((attempt) => throughFirstDifference(text, attempt, word))
      .reduce((longest, start) => (start.length > longest.length ? start : longest))

  const inRomaji = lang === 'ja' && hasLatinLetter(typed)
  const reading = word.readings[0] ?? (inRomaji && !hasKanji(term) ? term : undefined)
  const byLetters = { kind: 'start' as const, text: startOf(term) }
  const bySound = (reading === undefined ? [] : [inRomaji ? romajiOf(reading) : reading]).map(
    (sound) => ({ kind: 'sound' as const, text: startOf(sound) }),
  )
  // Who answers with a reading may not be able to read the character.
  const hints = hasKanji(typed) ? [byLetters, ...bySound] : [...bySound, byLetters]
  const letters = [...splitGraphemes(term)].filter((letter) => LETTER.test(letter)).length
  return hints.find(({ text }) => !isAnswer(text)) ?? { kind: 'length', letters }
}
