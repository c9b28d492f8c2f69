import type { LangCode, LanguagePair } from '@vocab/core'
import { fetchCatalogue, type Translator } from '@/i18n'
import type { Stores } from '@/stores/createStores'

/** A browser keeps only the learner's own pair. Gives what to say if another is out of reach, else null. */
export async function fetchPair(
  { words }: Stores,
  { t }: Translator,
  pair: LanguagePair,
): Promise<string | null> {
  const [catalogue, missing] = await Promise.all([
    fetchCatalogue(pair.nativeLang),
    words.missingLanguages(pair),
  ])
  const languages = new Set<LangCode>(catalogue ? missing : [pair.nativeLang, ...missing])
  if (languages.size === 0) return null
  const names = [...languages].map((lang) => t(`language.${lang}`))
  return t('pair.missing', { languages: names.join(', ') })
}
