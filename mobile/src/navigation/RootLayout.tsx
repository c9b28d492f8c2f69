import { colors } from '@vocab/theme'
import { LocaleProvider, Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Directed } from '@/components/Directed'
import { NativeRoot } from '@/components/NativeRoot'
import { Box } from '@/components/primitives'
import { useReducedMotion } from '@/components/useReducedMotion'
import { WritingContext } from '@/components/writing'
import { useTranslator, WRITINGS } from '@/i18n'
import { useProfile } from '@/stores/profileStore'
import { StorageNotice } from './StorageNotice'
import { useStartUp } from './useStartUp'

// The first one is where the stack goes when Onboarding ends.
// prettier-ignore
const AFTER_ONBOARDING = [
  'sign-in', '(tabs)', 'setup', 'practice', 'summary', 'word/[id]', 'favorites', 'languages', 'paywall',
]

function Screens(): ReactElement {
  const hasProfile = useProfile() !== undefined
  const animation = useReducedMotion() ? 'none' : 'default'
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      <Stack.Protected guard={hasProfile}>
        {AFTER_ONBOARDING.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  )
}

export function RootLayout(): ReactElement | null {
  const isReady = useStartUp()
  const writing = WRITINGS[useTranslator().lang]
  const { top } = useSafeAreaInsets()
  if (!isReady) return null
  return (
    <WritingContext value={writing}>
      <LocaleProvider direction={writing.dir}>
        <NativeRoot>
          <StatusBar style="dark" />
          <Directed dir={writing.dir} className="flex-1 items-center bg-page">
            <Box role="main" className="w-full max-w-column flex-1" style={{ paddingTop: top }}>
              <StorageNotice />
              <Screens />
            </Box>
          </Directed>
        </NativeRoot>
      </LocaleProvider>
    </WritingContext>
  )
}
