import { localDate } from '@vocab/core'
import { createStore, type StoreApi } from 'zustand'
import type { Clock } from '@/services/clock'
import type { KeyValueStorage } from '@/services/storage/keyValueStorage'
import { createPoolStore, type PoolStore } from './poolStore'
import { createPracticeStore, type PracticeStore } from './practiceStore'
import { createSavedStore, type SavedStore } from './savedStore'
import { createSpeechStore, type SpeechStore } from './speechStore'

export interface Stores {
  storage: KeyValueStorage
  clock: Clock
  saved: SavedStore
  practice: PracticeStore
  words: PoolStore
  speech: SpeechStore
  /** The device's date. */
  date: StoreApi<string>
  refreshDate(): void
}

/** All of the app's state. Nothing is read until `saved.load` is called. */
export function createStores(storage: KeyValueStorage, clock: Clock): Stores {
  const saved = createSavedStore(storage, clock)
  const practice = createPracticeStore(saved, clock)
  const date = createStore<string>(() => localDate(clock.now()))
  const refreshDate = (): void => date.setState(localDate(clock.now()), true)
  // What a step has saved under a new date must not be shown under the old one.
  saved.state.subscribe(refreshDate)
  return {
    storage,
    clock,
    saved,
    practice,
    words: createPoolStore(saved, practice),
    speech: createSpeechStore(),
    date,
    refreshDate,
  }
}
