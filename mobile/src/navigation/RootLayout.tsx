import { LocaleProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Directed } from '@/components/Directed'
import { Placeholder } from '@/components/Placeholder'
import { PlatformRoot } from '@/components/PlatformRoot'
import { Box } from '@/components/primitives'
import { WritingContext } from '@/components/writing'
import { useTranslator, WRITINGS } from '@/i18n'
import { systemClock } from '@/services/clock'
import { openDeviceStorage } from '@/services/storage/deviceStorage'
import { createStores } from '@/stores/createStores'
import { StoresContext, useProfile, useSaved } from '@/stores/useStores'
import { ScreenStack } from './ScreenStack'
import { StorageNotice } from './StorageNotice'
import { useStartUp } from './useStartUp'

// The first one is where the stack goes when Onboarding ends.
// prettier-ignore
const AFTER_ONBOARDING = [
  'sign-in', '(tabs)', 'setup', 'practice', 'summary', 'word/[id]', 'favorites', 'languages', 'paywall',
]
const ONBOARDING = ['onboarding']

function Screens(): ReactElement {
  return useProfile() ? (
    <ScreenStack open={AFTER_ONBOARDING} closed={ONBOARDING} />
  ) : (
    <ScreenStack open={ONBOARDING} closed={AFTER_ONBOARDING} />
  )
}

function AppFrame(): ReactElement | null {
  const isReady = useStartUp()
  const needsUpdate = useSaved(({ problem }) => problem === 'newer')
  const { lang, t } = useTranslator()
  const writing = WRITINGS[lang]
  const { top } = useSafeAreaInsets()
  if (!isReady) return null
  return (
    <WritingContext value={writing}>
      <LocaleProvider direction={writing.dir}>
        <PlatformRoot>
          <StatusBar style="auto" />
          <Directed dir={writing.dir} className="flex-1 items-center bg-page">
            <Box role="main" className="w-full max-w-column flex-1" style={{ paddingTop: top }}>
              {needsUpdate ? (
                <Placeholder
                  icon="download"
                  testID="storage-newer"
                  title={t('storage.newerTitle')}
                  message={t('storage.newer')}
                />
              ) : (
                <>
                  <StorageNotice />
                  <Screens />
                </>
              )}
            </Box>
          </Directed>
        </PlatformRoot>
      </LocaleProvider>
    </WritingContext>
  )
}

export function RootLayout(): ReactElement {
  const [stores] = useState(() => createStores(openDeviceStorage(), systemClock))
  return (
    <StoresContext value={stores}>
      <AppFrame />
    </StoresContext>
  )
}
