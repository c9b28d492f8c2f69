import type { LangCode } from '@vocab/core'
import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech'
import { Platform } from 'react-native'

/** Speech that has not begun by now is taken to have failed. */
const START_TIMEOUT_MS = 4000

/** The codes that systems give a language, the variety that the app teaches first. */
// prettier-ignore
const VOICE_CODES: Partial<Record<LangCode, string[]>> = {
  en: ['en-us', 'en'], es: ['es-419', 'es-mx', 'es-us', 'es'], pt: ['pt-br', 'pt'], id: ['id', 'in'],
  // Not plain zh with any region: zh-HK is Cantonese.
  zh: ['zh-cn', 'cmn', 'zh-hans', 'zh-tw', 'zh-sg'],
}

/** A remote voice would send the learner's words to a server, and fail offline. */
const isOnDevice = (voice: Voice): boolean =>
  Platform.OS === 'web' ? (voice as WebVoice).localService : !voice.identifier.includes('network')

export function bestVoice(voices: Voice[], lang: LangCode): Voice | null {
  const codeOf = ({ language }: Voice): string => language.toLowerCase().replace(/_/g, '-')
  const codes = VOICE_CODES[lang] ?? [`${lang}-${lang}`, lang]
  const local = voices.filter(isOnDevice)
  for (const code of [...codes, lang]) {
    const exact = local.filter((voice) => codeOf(voice) === code)
    const regional = codes.includes(code)
      ? local.filter((v) => codeOf(v).startsWith(`${code}-`))
      : []
    // eSpeak names its novelty variants with a plus, and Apple files its own under `speech.synthesis`.
    const fitting = [...exact, ...regional]
    const voice = fitting.find(
      ({ identifier }) => !/\+|speech\.synthesis|eloquence/.test(identifier),
    )
    if (fitting[0]) return voice ?? fitting[0]
  }
  return null
}

/** In a browser it waits for as long as no voice has arrived. */
export const voiceFor = (lang: LangCode): Promise<Voice | null> =>
  getAvailableVoicesAsync().then(
    (voices) => bestVoice(voices, lang),
    () => null,
  )

/** Speaks, and gives the way to stop. */
export function say(text: string, voice: Voice, onFailure: () => void): () => void {
  // A browser reports speech that was cut short as an error.
  let isStopped = false
  const fail = (): void => void (isStopped || onFailure())
  const waiting = setTimeout(fail, START_TIMEOUT_MS)
  const began = (): void => clearTimeout(waiting)
  speak(text, {
    voice: voice.identifier,
    // Android falls back to the device's language if it is given a region.
    language: Platform.OS === 'android' ? voice.language.split(/[-_]/)[0] : voice.language,
    onStart: began,
    onDone: began,
    onError: () => (began(), fail()),
  })
  return () => {
    isStopped = true
    began()
    stop().catch(() => undefined)
  }
}
