import type { LangCode, PartOfSpeech } from '@vocab/core'
import type { Cell } from '../source'
import { arabicAids } from './ar'
import { germanAids } from './de'
import { greekAids } from './el'
import { englishAids } from './en'
import { spanishAids } from './es'
import { frenchAids } from './fr'
import { hindiAids } from './hi'
import { indonesianAids } from './id'
import { italianAids } from './it'
import { japaneseAids } from './ja'
import { koreanAids } from './ko'
import { portugueseAids } from './pt'
import { russianAids } from './ru'
import { turkishAids } from './tr'
import { chineseAids } from './zh'
import type { ReadingAids } from './readingAids'

export const AIDS: Partial<Record<LangCode, (cell: Cell, pos: PartOfSpeech) => ReadingAids>> = {
  ar: arabicAids,
  de: germanAids,
  el: greekAids,
  en: englishAids,
  es: spanishAids,
  fr: frenchAids,
  hi: hindiAids,
  id: indonesianAids,
  it: italianAids,
  ja: japaneseAids,
  ko: koreanAids,
  pt: portugueseAids,
  ru: russianAids,
  tr: turkishAids,
  zh: chineseAids,
}
