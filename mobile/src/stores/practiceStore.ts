import {
  practiceStateOf,
  stepPractice,
  type PracticeEffect,
  type PracticeEvent,
  type PracticeState,
} from '@vocab/core'
import debounce from 'lodash.debounce'
import { createStore, type StoreApi } from 'zustand'
import type { Clock } from '@/services/clock'
import type { Changes } from '@/services/storage/table'
import { practiceChanges, practiceContext, readSession } from './practiceRecords'
import type { SavedStore } from './savedStore'
import { SNAPSHOT } from './tables'

const DRAFT_SAVE_MS = 300

export interface PracticeStore {
  /** What screens see. It follows `latest` as soon as each step is saved, and ignores typing. */
  state: StoreApi<PracticeState>
  /** Events build on this, so that a fast typist never waits for storage. */
  latest(): PracticeState
  /** Takes the step at once. It resolves when the step is saved and on screen. */
  send(event: PracticeEvent, alsoSave?: Changes[]): Promise<void>
  /** The field's new text. It renders nothing, and is saved within 300 ms. */
  type(text: string): void
  flushDraft(): void
  onEffect(listener: (effect: PracticeEffect) => void): () => void
}

export function createPracticeStore(saved: SavedStore, clock: Clock): PracticeStore {
  const state = createStore<PracticeState>(() => practiceStateOf(null))
  const listeners = new Set<(effect: PracticeEffect) => void>()
  let latest = state.getState()
  let lastSaved = latest
  let onScreen = Promise.resolve()

  const emit = (effect: PracticeEffect): void => listeners.forEach((listener) => listener(effect))

  function save(changes: Changes[]): Promise<void> | undefined {
    lastSaved = latest
    if (changes.length === 0) return undefined
    return saved.save(changes, { frequent: latest.session?.status === 'active' })
  }

  const draftSaver = debounce(
    () => void save(practiceChanges([lastSaved, latest], {}, saved)),
    DRAFT_SAVE_MS,
    { maxWait: DRAFT_SAVE_MS },
  )

  function send(event: PracticeEvent, alsoSave: Changes[] = []): Promise<void> {
    const step = stepPractice(latest, event, practiceContext(saved, clock.now()))
    const { effects = [], records = {} } = step
    latest = step.state
    draftSaver.cancel()
    // The field is ready for the next key at once. A verdict waits until it is saved.
    effects.filter(({ type }) => type === 'writeField').forEach(emit)
    const saving = save([...practiceChanges([lastSaved, latest], records, saved), ...alsoSave])
    const { loadCount } = saved.state.getState()
    onScreen = Promise.all([onScreen, saving]).then(() => {
      if (saved.state.getState().loadCount !== loadCount) return
      state.setState(step.state, true)
      effects.filter(({ type }) => type !== 'writeField').forEach(emit)
    })
    return onScreen
  }

  saved.state.subscribe(({ loadCount }, earlier) => {
    if (loadCount === earlier.loadCount) return
    draftSaver.cancel()
    latest = lastSaved = practiceStateOf(readSession(saved), saved.readEntry(SNAPSHOT))
    onScreen = Promise.resolve()
    emit({ type: 'writeField', text: latest.fieldText })
    state.setState(latest, true)
  })

  return {
    state,
    latest: () => latest,
    send,
    type(text) {
      const event = { type: 'type', text } as const
      const step = stepPractice(latest, event, practiceContext(saved, clock.now()))
      if (step.effects) return void send(event)
      latest = step.state
      draftSaver()
    },
    flushDraft: () => draftSaver.flush(),
    onEffect(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
