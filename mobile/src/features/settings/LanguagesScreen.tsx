import { isSamePair, isUnlocked, type LanguagePair } from '@vocab/core'
import { Redirect } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { Notice } from '@/components/Notice'
import { Page } from '@/components/Page'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { usePremium } from '@/stores/account/premium'
import { chooseLanguages } from '@/stores/preferences'
import { useProfile, useStores } from '@/stores/useStores'
import { BackHeader } from '@/widgets/BackHeader'
import { fetchPair } from '@/widgets/fetchPair'
import { goBack } from '@/widgets/leave'
import { LanguageList, PairFooter } from '@/widgets/PairPicker'
import { useSessionGuard } from '@/widgets/useSessionGuard'

export function LanguagesScreen(): ReactElement {
  const translator = useTranslator()
  const { t } = translator
  const stores = useStores()
  const premium = usePremium()
  const profile = useProfile()
  const [nativeLang, setNativeLang] = useState(profile?.nativeLang)
  const [targetLang, setTargetLang] = useState(profile?.targetLang)
  const [problem, setProblem] = useState<string | null>(null)
  const guard = useSessionGuard(
    () =>
      nativeLang && targetLang && chooseLanguages(stores, { nativeLang, targetLang }).then(goBack),
  )
  if (!profile || !isUnlocked('changeLanguages', premium)) return <Redirect href="/paywall" />

  async function changeTo(pair: LanguagePair): Promise<void> {
    const missing = await fetchPair(stores, translator, pair)
    setProblem(missing)
    if (missing === null) guard.attempt()
  }

  return (
    <Page fixed testID="languages" header={<BackHeader title={t('pair.change')} />}>
      <ScrollView contentContainerClassName="gap-4 px-1 py-4">
        <LanguageList side="native" chosen={nativeLang} onChoose={setNativeLang} />
        <LanguageList side="target" chosen={targetLang} onChoose={setTargetLang} />
      </ScrollView>
      {problem !== null && (
        <Box className="p-2">
          <Notice message={problem} testID="pair-missing" />
        </Box>
      )}
      <PairFooter
        nativeLang={nativeLang}
        targetLang={targetLang}
        note={t('pair.marksKept')}
        testID="save-languages"
        onContinue={(pair) => (isSamePair(pair, profile) ? goBack() : changeTo(pair))}
      />
      {guard.question}
    </Page>
  )
}
