import type { LangCode, Word } from '@vocab/core'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { soundSurroundings } from '@/services/soundSurroundings'
import { say, voiceFor } from '@/services/speaker'
import type { Stores } from './createStores'
import { PROFILE } from './tables'
import { useStores } from './useStores'

/** Looks for a voice of the target language. It never holds up its caller. */
export function findVoice({ saved, speech }: Stores): void {
  const lang = saved.readEntry(PROFILE)?.targetLang
  if (!lang) return
  void Promise.all([voiceFor(lang), soundSurroundings.hasScreenReader()]).then(
    ([voice, hasScreenReader]) =>
      speech.setState(({ voices }) => ({ voices: { ...voices, [lang]: voice }, hasScreenReader })),
  )
}

export const useHasVoice = (lang: LangCode): boolean =>
  useStore(useStores().speech, ({ voices }) => Boolean(voices[lang]))

/** Follows voices that arrive or go while a screen that speaks is open. */
export function useVoiceWatch(): void {
  const stores = useStores()
  useEffect(() => soundSurroundings.watch(() => findVoice(stores)), [stores])
}

export function stopSpeaking({ speech }: Stores): void {
  speech.getState().stop?.()
  speech.setState({ stop: null })
}

/** Kanji and unvowelled Arabic can each be read in several ways. */
const spokenForm = ({ lang, term, readings, marked }: Word): string =>
  (lang === 'ja' && readings[0]) || (lang === 'ar' && marked) || term

export function speakWord(stores: Stores, word: Word, part: 'term' | 'example' = 'term'): void {
  const { speech } = stores
  const voice = speech.getState().voices[word.lang]
  if (!voice) return
  stopSpeaking(stores)
  const text = part === 'term' ? spokenForm(word) : word.example
  speech.setState({ stop: say(text, voice, () => speech.setState({ failedWordId: word.id })) })
}
