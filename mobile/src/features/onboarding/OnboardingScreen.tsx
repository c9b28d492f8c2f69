import type { LangCode } from '@vocab/core'
import { useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Page } from '@/components/Page'
import { deviceLanguage, switchInterfaceTo, useTranslator } from '@/i18n'
import { chooseLanguages } from '@/stores/profileStore'
import { Brand } from '@/widgets/Brand'
import { LanguageList, PairFooter } from '@/widgets/PairPicker'

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslator()
  const [nativeLang, setNativeLang] = useState(deviceLanguage)
  const [targetLang, setTargetLang] = useState<LangCode>()

  function chooseNative(lang: LangCode): void {
    setNativeLang(lang)
    void switchInterfaceTo(lang)
  }

  return (
    <Page
      testID="onboarding"
      footer={
        <PairFooter
          nativeLang={nativeLang}
          targetLang={targetLang}
          note={t('onboarding.changeNeedsPremium')}
          testID="onboarding-continue"
          onContinue={chooseLanguages}
        />
      }
    >
      <Brand />
      <Banner icon="pen" title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />
      <LanguageList side="native" chosen={nativeLang} onChoose={chooseNative} />
      <LanguageList side="target" chosen={targetLang} onChoose={setTargetLang} />
    </Page>
  )
}
