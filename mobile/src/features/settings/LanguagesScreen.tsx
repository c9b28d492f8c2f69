import { isSamePair, isUnlocked } from '@vocab/core'
import { Redirect } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Page } from '@/components/Page'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/premiumStore'
import { chooseLanguages, useProfile } from '@/stores/profileStore'
import { BackHeader } from '@/widgets/BackHeader'
import { goBack } from '@/widgets/leave'
import { LanguageList, PairFooter } from '@/widgets/PairPicker'
import { useSessionGuard } from '@/widgets/useSessionGuard'

export function LanguagesScreen(): ReactElement {
  const { t } = useTranslator()
  const premium = usePremium()
  const profile = useProfile()
  const [nativeLang, setNativeLang] = useState(profile?.nativeLang)
  const [targetLang, setTargetLang] = useState(profile?.targetLang)
  const guard = useSessionGuard(
    () => nativeLang && targetLang && chooseLanguages({ nativeLang, targetLang }).then(goBack),
  )
  if (!profile || !isUnlocked('changeLanguages', premium)) return <Redirect href="/paywall" />

  return (
    <Page
      testID="languages"
      header={<BackHeader title={t('pair.change')} />}
      footer={
        <PairFooter
          nativeLang={nativeLang}
          targetLang={targetLang}
          note={t('pair.marksKept')}
          testID="save-languages"
          onContinue={(pair) => (isSamePair(pair, profile) ? goBack() : guard.attempt())}
        />
      }
    >
      <LanguageList side="native" chosen={nativeLang} onChoose={setNativeLang} />
      <LanguageList side="target" chosen={targetLang} onChoose={setTargetLang} />
      {guard.question}
    </Page>
  )
}
