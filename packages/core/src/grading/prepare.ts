import type { LangCode } from '../languages'
import { cleanTyping } from '../text'
import { SENTENCE_PUNCTUATION } from './languageRules'

const OUTER_PUNCTUATION = new RegExp(
  `^(?:${SENTENCE_PUNCTUATION}| )+|(?:${SENTENCE_PUNCTUATION}| )+$`,
  'g',
)

const FOLDS: Partial<Record<LangCode, (text: string) => string>> = {
  // Hermes has no locale-aware lower case to rely on.
  tr: (text) => text.replace(/İ|i\u0307/g, 'i').replace(/I/g, 'ı'),
  ru: (text) => text.normalize('NFD').replace(/[\u0300\u0301]/g, ''),
  // Before punctuation goes, since the colon of lu: is part of the syllable.
  zh: (text) => text.replace(/([ln])u:/gi, '$1ü').replace(/ɑ/g, 'a'),
}

const lowerCase = (text: string, lang: LangCode): string =>
  (FOLDS[lang]?.(text) ?? text).toLowerCase().replace(/ς/g, 'σ').normalize('NFC')

/** A piece of text with every difference removed that never counts, but its ends kept. */
export const fold = (text: string, lang: LangCode): string => lowerCase(cleanTyping(text), lang)

/** The form in which typed and stored text are compared. */
export const prepare = (text: string, lang: LangCode): string =>
  fold(text, lang).replace(OUTER_PUNCTUATION, '')

/** As `prepare`, but a capital I stays: from a non-Turkish keyboard it may mean i or ı. */
export const prepareKeepingCapitalI = (text: string): string =>
  cleanTyping(text)
    .replace(/[^I]+/g, (run) => lowerCase(run, 'tr'))
    .replace(OUTER_PUNCTUATION, '')
