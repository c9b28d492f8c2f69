import type { LangCode } from '@vocab/core'
import type { Turn } from '@vocab/core/turn'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { speakWord, stopSpeaking, useHasVoice, useVoiceWatch } from '@/stores/speech'
import { MUTED } from '@/stores/tables'
import { useEntry, useStores } from '@/stores/useStores'
import type { Sound } from './turnProps'

/** Speech starts after the verdict has painted. */
const SPEECH_DELAY_MS = 60

export function useHearing(lang: LangCode, wordId?: string): Omit<Sound, 'sayWord'> {
  const hasVoice = useHasVoice(lang)
  const isMuted = useEntry(MUTED) ?? false
  const hasFailed = useStore(useStores().speech, ({ failedWordId }) => failedWordId === wordId)
  useVoiceWatch()
  return { hasVoice, canHear: hasVoice && !isMuted && !hasFailed }
}

/** Speaks when the turn calls for it, and stops when the word leaves the screen. */
export function useTurnSpeech({ word, speechCue, isSpeechAskedFor }: Turn, canHear: boolean): void {
  const stores = useStores()
  const isFocused = useIsFocused()
  const hasScreenReader = useStore(stores.speech, (state) => state.hasScreenReader)
  const cue = canHear && isFocused && (!hasScreenReader || isSpeechAskedFor) ? speechCue : null

  useEffect(() => {
    const timer = setTimeout(() => cue !== null && speakWord(stores, word), SPEECH_DELAY_MS)
    return () => clearTimeout(timer)
  }, [stores, word, cue])
  useEffect(() => () => stopSpeaking(stores), [stores, word, canHear, isFocused])
  // A word that failed gets another chance when it comes back.
  useEffect(() => () => stores.speech.setState({ failedWordId: null }), [stores, word])
}
