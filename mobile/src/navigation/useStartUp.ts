import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { deviceLanguage, switchInterfaceTo } from '@/i18n'
import { launch } from '@/stores/launch'
import { useProfile, useSaved, useStores } from '@/stores/useStores'
import { catchUpInBackground } from './laterScreen'

void preventAutoHideAsync()

/** True once the saved data and the interface's language are loaded. */
export function useStartUp(): boolean {
  const stores = useStores()
  const isLoaded = useSaved(({ loadCount }) => loadCount > 0)
  const { nativeLang, targetLang } = useProfile() ?? {}
  const [isReady, setReady] = useState(false)

  useEffect(() => launch(stores, () => void catchUpInBackground(stores)), [stores])

  useEffect(() => {
    if (!isLoaded) return
    void switchInterfaceTo(nativeLang ?? deviceLanguage() ?? 'en').then(() => setReady(true))
  }, [isLoaded, nativeLang])

  useEffect(() => {
    if (!isReady) return
    void hideAsync()
    // Firefox asks the learner, so this waits until there is something to keep.
    if (targetLang) stores.storage.askToPersist?.()
    // With the frame that shows the first screen, so that nothing fetched can hold it up.
    const frame = requestAnimationFrame(() => void catchUpInBackground(stores))
    return () => cancelAnimationFrame(frame)
  }, [stores, isReady, nativeLang, targetLang])

  return isReady
}
