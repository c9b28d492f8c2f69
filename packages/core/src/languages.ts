// prettier-ignore
export const LANGUAGES = [
  'tr', 'en', 'de', 'es', 'it', 'fr', 'ar', 'el', 'ru', 'hi', 'pt', 'id', 'ko', 'ja', 'zh',
] as const

export type LangCode = (typeof LANGUAGES)[number]

/** Each language as its own speakers write it. */
export const ENDONYMS: Record<LangCode, string> = {
  tr: 'Türkçe',
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  fr: 'Français',
  ar: 'العربية',
  el: 'Ελληνικά',
  ru: 'Русский',
  hi: 'हिन्दी',
  pt: 'Português',
  id: 'Indonesia',
  ko: '한국어',
  ja: '日本語',
  zh: '中文',
}

export interface LanguagePair {
  nativeLang: LangCode
  targetLang: LangCode
}

export const isLangCode = (value: unknown): value is LangCode =>
  LANGUAGES.includes(value as LangCode)

export const isSamePair = (a: LanguagePair, b: LanguagePair): boolean =>
  a.nativeLang === b.nativeLang && a.targetLang === b.targetLang

export const directionOf = (lang: LangCode): 'ltr' | 'rtl' => (lang === 'ar' ? 'rtl' : 'ltr')

/** The BCP 47 tag of the variety that the app uses, for glyph choice and formatting. */
export const localeOf = (lang: LangCode): string =>
  lang === 'zh' ? 'zh-Hans' : lang === 'pt' ? 'pt-BR' : lang

const WITH_APP_KEYS = ['ru', 'el', 'ar', 'hi', 'ko'] as const
export type KeyedLang = (typeof WITH_APP_KEYS)[number]

/** Whether the app has keys of its own for the language's script. */
export const hasAppKeys = (lang: LangCode): lang is KeyedLang =>
  WITH_APP_KEYS.includes(lang as KeyedLang)
