import { AccessibilityInfo } from 'react-native'

export interface SoundSurroundings {
  hasScreenReader(): Promise<boolean>
  /** Calls back when the voices or the screen reader may have changed. */
  watch(listener: () => void): () => void
}

export const soundSurroundings: SoundSurroundings = {
  hasScreenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  watch(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
    return () => subscription.remove()
  },
}
