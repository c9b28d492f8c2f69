import type { LangCode } from '../languages'
import { cleanTyping, mapInOnePass } from '../text'
import { SENTENCE_PUNCTUATION } from './languageRules'

const OUTER_PUNCTUATION = new RegExp(
  `^(?:${SENTENCE_PUNCTUATION}| )+|(?:${SENTENCE_PUNCTUATION}| )+$`,
  'g',
)

const FOLDS: Partial<Record<LangCode, (text: string) => string>> = {
  // Hermes has no locale-aware lower case to rely on.
  tr: (text) => text.replace(/I/g, 'ı'),
  ru: (text) => text.normalize('NFD').replace(/[\u0300\u0301]/g, ''),
  // The bar stands for the danda on keyboards that lack it.
  hi: (text) => text.replace(/\|/g, '।'),
  zh: (text) =>
    text
      // Before punctuation goes, since the colon of lu: is part of the syllable.
      .replace(/([ln])u:/gi, '$1ü')
      .replace(/ɑ/g, 'a')
      // A breve is taken for the third tone's caron, which it resembles.
      .normalize('NFD')
      .replace(/\u0306/g, '\u030C'),
}

const lowerCase = (text: string, lang: LangCode): string =>
  (FOLDS[lang]?.(text) ?? text)
    .toLowerCase()
    // Shift and i give İ on a Turkish keyboard, whatever the language being written.
    .replace(/i\u0307/g, 'i')
    .replace(/ς/g, 'σ')
    .normalize('NFC')

/** A piece of text with every difference removed that never counts, but its ends kept. */
export const withoutTrivialDifferences = (text: string, lang: LangCode): string =>
  lowerCase(cleanTyping(text), lang)

/** The form in which typed and stored text are compared. */
export const prepare = (text: string, lang: LangCode): string =>
  withoutTrivialDifferences(text, lang).replace(OUTER_PUNCTUATION, '')

/** As `prepare` on each. */
export const prepareAll = (texts: readonly string[], lang: LangCode): string[] =>
  mapInOnePass(texts, (joined) => withoutTrivialDifferences(joined, lang)).map((text) =>
    text.replace(OUTER_PUNCTUATION, ''),
  )

const OUTLINE_LETTERS: Record<string, string> = { ı: 'i', ß: 'ss', œ: 'o', ς: 'σ', ى: 'ي' }

/** Each text without all that a leniency could change. A text and its lenient forms have one outline. */
export const outlinesOf = (texts: readonly string[]): string[] =>
  mapInOnePass(texts, (joined) =>
    joined
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\p{M}\p{P} ]/gu, '')
      .replace(/[ıßœςى]/g, (letter) => OUTLINE_LETTERS[letter] ?? letter)
      .replace(/([aou])e+/g, '$1'),
  )

/** As `prepare`, for text that can be read a second way. */
const PREPARE_OTHERWISE: Partial<Record<LangCode, (text: string) => string>> = {
  // A capital I stays: from a non-Turkish keyboard it may mean i or ı.
  tr: (text) =>
    cleanTyping(text)
      .replace(/[^I]+/g, (run) => lowerCase(run, 'tr'))
      .replace(OUTER_PUNCTUATION, ''),
  // Capitals carry no tonos, and mark the next vowel instead: τσάι is ΤΣΑΪ.
  el: (text) => prepare(text.normalize('NFD').replace(/([ΑΕΟΥ])([ΙΥ])\u0308/g, '$1\u0301$2'), 'el'),
  // A colon is often typed for the visarga, which looks the same.
  hi: (text) => prepare(cleanTyping(text).replace(/:/g, '\u0903'), 'hi'),
}

/** Each way to read typed text, in the order to try them. Most text has one. */
export function prepareEachWay(text: string, lang: LangCode): [string, ...string[]] {
  const first = prepare(text, lang)
  const second = PREPARE_OTHERWISE[lang]?.(text) ?? first
  return second === first ? [first] : [first, second]
}
