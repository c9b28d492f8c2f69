import type { LangCode } from '@vocab/core'
import { useState, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import { Banner } from '@/components/Banner'
import { Label } from '@/components/Label'
import { Page } from '@/components/Page'
import { deviceLanguage, switchInterfaceTo, useTranslator } from '@/i18n'
import { chooseLanguages } from '@/stores/preferences'
import { useStores } from '@/stores/useStores'
import { Brand } from '@/widgets/Brand'
import { LanguageList, PairFooter } from '@/widgets/PairPicker'

// Both lists come first. The name and the banner take what height is left.
const MIN_HEIGHT_FOR_BRAND = 660
const MIN_HEIGHT_FOR_BANNER = 840

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslator()
  const stores = useStores()
  const { height } = useWindowDimensions()
  const [nativeLang, setNativeLang] = useState(deviceLanguage)
  const [targetLang, setTargetLang] = useState<LangCode>()
  const isRoomy = height >= MIN_HEIGHT_FOR_BRAND

  function chooseNative(lang: LangCode): void {
    setNativeLang(lang)
    void switchInterfaceTo(lang)
  }

  return (
    <Page fixed testID="onboarding">
      <ScrollView
        contentContainerClassName={isRoomy ? 'grow gap-4 p-4' : 'grow justify-around px-1'}
      >
        {isRoomy && <Brand />}
        {height >= MIN_HEIGHT_FOR_BANNER ? (
          <Banner icon="pen" title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />
        ) : (
          <Label role="heading" aria-level={1} className="absolute h-0.5 overflow-hidden opacity-0">
            {t('onboarding.title')}
          </Label>
        )}
        <LanguageList side="native" chosen={nativeLang} onChoose={chooseNative} />
        <LanguageList side="target" chosen={targetLang} onChoose={setTargetLang} />
      </ScrollView>
      <PairFooter
        nativeLang={nativeLang}
        targetLang={targetLang}
        note={t('onboarding.changeNeedsPremium')}
        testID="onboarding-continue"
        onContinue={(pair) => chooseLanguages(stores, pair)}
      />
    </Page>
  )
}
