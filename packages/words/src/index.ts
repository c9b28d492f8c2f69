import type { LangCode, LanguagePair } from '@vocab/core'
import { joinPair, type Bundle, type Pool } from './bundle'

export type { Pool }

// Written out, since Metro makes a chunk only of an import that it can read.
const BUNDLES: Record<LangCode, () => Promise<{ default: unknown }>> = {
  tr: () => import('../bundles/words-tr.json'),
  en: () => import('../bundles/words-en.json'),
  de: () => import('../bundles/words-de.json'),
  es: () => import('../bundles/words-es.json'),
  it: () => import('../bundles/words-it.json'),
  fr: () => import('../bundles/words-fr.json'),
  ar: () => import('../bundles/words-ar.json'),
  el: () => import('../bundles/words-el.json'),
  ru: () => import('../bundles/words-ru.json'),
  hi: () => import('../bundles/words-hi.json'),
  pt: () => import('../bundles/words-pt.json'),
  id: () => import('../bundles/words-id.json'),
  ko: () => import('../bundles/words-ko.json'),
  ja: () => import('../bundles/words-ja.json'),
  zh: () => import('../bundles/words-zh.json'),
}

export const loadBundle = async (lang: LangCode): Promise<Bundle> =>
  (await BUNDLES[lang]()).default as Bundle

/** Loads the two languages of a pair, and no other. */
export async function loadPool({ nativeLang, targetLang }: LanguagePair): Promise<Pool> {
  const [native, target] = await Promise.all([loadBundle(nativeLang), loadBundle(targetLang)])
  return joinPair(native, target)
}
