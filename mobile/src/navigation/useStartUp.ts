import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { deviceLanguage, switchInterfaceTo } from '@/i18n'
import { keepOfflineCopy } from '@/services/offlineCopy'
import { launch } from '@/stores/launch'
import { useProfile } from '@/stores/profileStore'
import { useSaved } from '@/stores/savedStore'
import { catchUpInBackground } from './laterScreen'

/** Long enough for the first screen to paint before anything else is fetched. */
const PREFETCH_DELAY_MS = 150

void preventAutoHideAsync()

/** True once the saved data and the interface's language are loaded. */
export function useStartUp(): boolean {
  const isLoaded = useSaved(({ loads }) => loads > 0)
  const { nativeLang, targetLang } = useProfile() ?? {}
  const [isReady, setReady] = useState(false)

  useEffect(() => launch(() => void catchUpInBackground()), [])

  useEffect(() => {
    if (!isLoaded) return
    void switchInterfaceTo(nativeLang ?? deviceLanguage() ?? 'en').then(() => setReady(true))
  }, [isLoaded, nativeLang])

  useEffect(() => {
    if (!isReady) return
    void hideAsync()
    const timer = setTimeout(() => catchUpInBackground().then(keepOfflineCopy), PREFETCH_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isReady, nativeLang, targetLang])

  return isReady
}
