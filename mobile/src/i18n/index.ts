import { directionOf, isLangCode, LANGUAGES, localeOf, type LangCode } from '@vocab/core'
import { getLocales } from 'expo-localization'
import { create, createStore } from 'zustand'
import type { Writing } from '@/components/writing'
import { CATALOGUES, english } from './catalogues'
import { createTranslator, type Translator } from './translator'

export type { MessageKey, Translator } from './translator'

export const useTranslator = create<Translator>(() => createTranslator('en', english))

const wanted = createStore<LangCode>(() => 'en')

export const fetchCatalogue = (lang: LangCode): Promise<Record<string, string> | null> =>
  CATALOGUES[lang]().then(
    ({ default: catalogue }) => catalogue,
    () => null,
  )

/** If the catalogue cannot be fetched, the interface stays in the language that it has. */
export async function switchInterfaceTo(lang: LangCode): Promise<void> {
  wanted.setState(lang, true)
  if (useTranslator.getState().lang === lang) return
  const catalogue = await fetchCatalogue(lang)
  if (catalogue && wanted.getState() === lang)
    useTranslator.setState(createTranslator(lang, catalogue))
}

export const deviceLanguage = (): LangCode | undefined =>
  getLocales()
    // Android still reports Indonesian by its old code.
    .map(({ languageCode }) => (languageCode === 'in' ? 'id' : languageCode))
    .find(isLangCode)

export const WRITINGS = Object.fromEntries(
  LANGUAGES.map((lang) => [lang, { lang: localeOf(lang), dir: directionOf(lang) }]),
) as Record<LangCode, Writing>
