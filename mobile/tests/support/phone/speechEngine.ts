import type { SpeechOptions, Voice } from 'expo-speech'

export const voice = (language: string, identifier = `${language}-local`) =>
  ({ language, identifier, name: identifier, quality: 'Default' }) as Voice

/** The phone's text-to-speech. It has no voice until a test gives it one. */
export const speechEngine = {
  voices: [] as Voice[] | Promise<Voice[]>,
  spoken: [] as ({ text: string } & SpeechOptions)[],
  speaking: null as SpeechOptions | null,
  /** As iOS with a voice that was removed: it never begins, and reports nothing. */
  isStuck: false,
  reset() {
    Object.assign(speechEngine, { voices: [], spoken: [], speaking: null, isStuck: false })
  },
}

export const expoSpeech = {
  getAvailableVoicesAsync: async () => speechEngine.voices,
  speak(text: string, options: SpeechOptions) {
    if (speechEngine.isStuck) return
    speechEngine.spoken.push({ text, ...options })
    speechEngine.speaking = options
    options.onStart?.()
  },
  async stop() {
    speechEngine.speaking?.onStopped?.()
    speechEngine.speaking = null
  },
}
