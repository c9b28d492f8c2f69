import type { LanguagePair } from '@vocab/core'
import type { Translator } from '@/i18n'

export const pairInWords = ({ t }: Translator, pair: LanguagePair): string =>
  t('pair.inWords', {
    native: t(`language.${pair.nativeLang}`),
    target: t(`language.${pair.targetLang}`),
  })
