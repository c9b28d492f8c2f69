import type { LangCode, LanguagePair } from '@vocab/core'
import { Redirect } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Page } from '@/components/Page'
import { deviceLanguage, switchInterfaceTo, useTranslator } from '@/i18n'
import { chooseLanguages, useProfile } from '@/stores/profileStore'
import { Brand } from '@/widgets/Brand'
import { LanguageList, PairFooter } from '@/widgets/PairPicker'

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslator()
  const profile = useProfile()
  const [nativeLang, setNativeLang] = useState(deviceLanguage)
  const [targetLang, setTargetLang] = useState<LangCode>()
  const [hasChosen, setHasChosen] = useState(false)
  if (profile) return <Redirect href={hasChosen ? '/sign-in' : '/'} />

  function chooseNative(lang: LangCode): void {
    setNativeLang(lang)
    void switchInterfaceTo(lang)
  }

  function finish(pair: LanguagePair): Promise<void> {
    setHasChosen(true)
    return chooseLanguages(pair)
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
          onContinue={finish}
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
