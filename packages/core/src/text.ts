const DIGIT_ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10]
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\uFF10-\uFF19]/g
const INVISIBLE = /[\uFE00-\uFE0F]|\p{Cf}/gu
// The micro sign, presentation forms and other widths. NFKC is applied to these alone: on a whole
// string it would join loose Hangul jamo.
const COMPATIBILITY_FORMS = /[\u00B5\uFB00-\uFB06\uFB50-\uFDFF\uFE70-\uFEFC\uFF01-\uFF9F]+/g
const ARABIC_VOWELS_AND_TATWEEL = /\u0640|[\u064B-\u0652\u0656-\u065F\u0670]/g

// Typewriter layouts build these Devanagari vowels from parts. They look whole, and NFC leaves them.
// prettier-ignore
const VOWELS_BY_PARTS: Record<string, string> = {
  '\u093E\u0947': '\u094B', '\u093E\u0948': '\u094C', '\u093E\u0945': '\u0949',
  'अ\u093E': 'आ', 'अ\u094B': 'ओ', 'अ\u094C': 'औ', 'अ\u0949': 'ऑ', 'ए\u0947': 'ऐ',
}
const joinVowel = (parts: string): string => VOWELS_BY_PARTS[parts] ?? parts

function asciiDigit(digit: string): string {
  const code = digit.charCodeAt(0)
  return String(code - Math.max(...DIGIT_ZEROS.filter((zero) => zero <= code)))
}

/** Undoes what keyboards and pasting do to text, in any language. Letter case is kept. */
export const cleanTyping = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(COMPATIBILITY_FORMS, (run) => run.normalize('NFKC'))
    .replace(OTHER_DIGITS, asciiDigit)
    .replace(ARABIC_VOWELS_AND_TATWEEL, '')
    .replace(/\u093E[\u0945-\u0948]/g, joinVowel)
    .replace(/[अए][\u093E-\u094C]/g, joinVowel)
    .replace(/ک/g, 'ك')
    .replace(/ی/g, 'ي')
    .replace(/[‘’‛ʼ´`′]/g, "'")
    .replace(/[\u2010-\u2015\u2212\uFE58\uFE63]/g, '-')
    .replace(/[\s\u0085]+/g, ' ')
    .trim()
    .normalize('NFC')

export const withoutMarks = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '')

const TEXT_SEPARATOR = '\u0001'

/** Changes many short texts as one long one, which is many times faster than one by one. */
export const mapInOnePass = (
  texts: readonly string[],
  change: (joined: string) => string,
): string[] => (texts.length === 0 ? [] : change(texts.join(TEXT_SEPARATOR)).split(TEXT_SEPARATOR))

const KATAKANA_OFFSET = 0x60

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))

export const toKatakana = (text: string): string =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))

/** Longer input is refused before anything looks at it, and is never stored. */
export const MAX_ANSWER_LENGTH = 200

/** The limit counts characters, and one character can take two UTF-16 units. */
export const isTooLong = (text: string): boolean =>
  text.length > 2 * MAX_ANSWER_LENGTH || [...text].length > MAX_ANSWER_LENGTH
