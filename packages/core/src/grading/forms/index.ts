import type { LangCode } from '../../languages'
import { inflectArabic } from './ar'
import { inflectGerman } from './de'
import { inflectGreek } from './el'
import { inflectEnglish } from './en'
import { inflectSpanish } from './es'
import { inflectFrench } from './fr'
import { inflectHindi } from './hi'
import { inflectIndonesian } from './id'
import { inflectItalian } from './it'
import { inflectJapanese } from './ja'
import { inflectKorean } from './ko'
import { inflectPortuguese } from './pt'
import { inflectRussian } from './ru'
import { inflectTurkish } from './tr'
import { inflectChinese } from './zh'
import type { Inflectable, WordForms } from './inflection'

export const INFLECTIONS: Record<LangCode, (word: Inflectable) => WordForms> = {
  ar: inflectArabic,
  de: inflectGerman,
  el: inflectGreek,
  en: inflectEnglish,
  es: inflectSpanish,
  fr: inflectFrench,
  hi: inflectHindi,
  id: inflectIndonesian,
  it: inflectItalian,
  ja: inflectJapanese,
  ko: inflectKorean,
  pt: inflectPortuguese,
  ru: inflectRussian,
  tr: inflectTurkish,
  zh: inflectChinese,
}
