import type { SoundSurroundings } from './soundSurroundings'

export const soundSurroundings: SoundSurroundings = {
  // A page cannot tell, and react-native-web always says yes.
  hasScreenReader: async () => false,
  watch(listener) {
    window.speechSynthesis?.addEventListener('voiceschanged', listener)
    return () => window.speechSynthesis?.removeEventListener('voiceschanged', listener)
  },
}
