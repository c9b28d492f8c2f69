import type { LangCode } from '@vocab/core'
import english from './catalogues/en.json'

export { english }

// Written out, since Metro makes a chunk only of an import that it can read.
export const CATALOGUES: Record<LangCode, () => Promise<{ default: Record<string, string> }>> = {
  en: async () => ({ default: english }),
  tr: () => import('./catalogues/tr.json'),
  de: () => import('./catalogues/de.json'),
  es: () => import('./catalogues/es.json'),
  it: () => import('./catalogues/it.json'),
  fr: () => import('./catalogues/fr.json'),
  ar: () => import('./catalogues/ar.json'),
  el: () => import('./catalogues/el.json'),
  ru: () => import('./catalogues/ru.json'),
  hi: () => import('./catalogues/hi.json'),
  pt: () => import('./catalogues/pt.json'),
  id: () => import('./catalogues/id.json'),
  ko: () => import('./catalogues/ko.json'),
  ja: () => import('./catalogues/ja.json'),
  zh: () => import('./catalogues/zh.json'),
}
