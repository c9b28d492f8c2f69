import type { LangCode } from '@vocab/core'
import type { Voice } from 'expo-speech'
import { createStore, type StoreApi } from 'zustand'

interface SpeechState {
  voices: Partial<Record<LangCode, Voice | null>>
  hasScreenReader: boolean
  /** The last word that could not be spoken. It is asked by its prompt instead. */
  failedWordId: string | null
  /** Stops what is being said. */
  stop: (() => void) | null
}

export type SpeechStore = StoreApi<SpeechState>

export const createSpeechStore = (): SpeechStore =>
  createStore<SpeechState>(() => ({
    voices: {},
    hasScreenReader: false,
    failedWordId: null,
    stop: null,
  }))
