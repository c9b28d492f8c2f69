import { hasAppKeys, LANGUAGES, type LanguagePair } from '@vocab/core'

/** Metro names a chunk after its first module, and adds a hash. */
const chunkNameOf = (file: string): string => file.replace(/^.*\/|-[0-9a-f]{32}\.js$/g, '')

/** Whether a pair needs this file, of whichever version: its words, its interface or its keys. */
export const isFileOfPair = (file: string, { nativeLang, targetLang }: LanguagePair): boolean =>
  [
    `words-${nativeLang}`,
    `words-${targetLang}`,
    nativeLang,
    hasAppKeys(targetLang) && 'AppKeys',
  ].includes(chunkNameOf(file))

export const isLanguageFile = (file: string): boolean =>
  LANGUAGES.some((lang) => isFileOfPair(file, { nativeLang: lang, targetLang: lang }))
