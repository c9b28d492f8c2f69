import { ENDONYMS, LANGUAGES, type LangCode, type LanguagePair } from '@vocab/core'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Card, Section, Wrap } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { Label } from '@/components/Label'
import { Notice } from '@/components/Notice'
import { useTranslator, WRITINGS, type Translator } from '@/i18n'

export const pairInWords = ({ t }: Translator, pair: LanguagePair): string =>
  t('pair.inWords', {
    native: t(`language.${pair.nativeLang}`),
    target: t(`language.${pair.targetLang}`),
  })

interface LanguageListProps {
  side: 'native' | 'target'
  chosen: LangCode | undefined
  onChoose: (lang: LangCode) => void
}

export function LanguageList({ side, chosen, onChoose }: LanguageListProps): ReactElement {
  const title = useTranslator().t(`pair.${side}`)
  return (
    <Card>
      <Section title={title}>
        <Wrap role="radiogroup" aria-label={title}>
          {LANGUAGES.map((lang) => (
            <Chip
              key={lang}
              role="radio"
              testID={`${side}-${lang}`}
              label={ENDONYMS[lang]}
              writing={WRITINGS[lang]}
              selected={lang === chosen}
              onPress={() => onChoose(lang)}
              className="min-w-[30%] grow"
            />
          ))}
        </Wrap>
      </Section>
    </Card>
  )
}

interface PairFooterProps extends Partial<LanguagePair> {
  note: string
  testID: string
  onContinue: (pair: LanguagePair) => unknown
}

export function PairFooter(props: PairFooterProps): ReactElement {
  const { nativeLang, targetLang, note, testID, onContinue } = props
  const translator = useTranslator()
  const { t } = translator
  const isSame = nativeLang !== undefined && nativeLang === targetLang
  const pair = nativeLang && targetLang && !isSame ? { nativeLang, targetLang } : null
  return (
    <>
      {isSame ? (
        <Notice message={t('pair.same')} testID="pair-error" />
      ) : (
        <Label kind="note" color="ink-soft" aria-live="polite" className="text-center">
          {pair && <Label kind="strong">{`${pairInWords(translator, pair)}\n`}</Label>}
          {pair ? note : t('pair.incomplete')}
        </Label>
      )}
      <Button
        label={t('common.continue')}
        testID={testID}
        disabled={!pair}
        onPress={() => pair && onContinue(pair)}
      />
    </>
  )
}
