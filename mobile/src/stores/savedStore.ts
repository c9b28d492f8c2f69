import { createStore, type StoreApi } from 'zustand'
import type { Clock } from '@/services/clock'
import { entriesIn, entryIn, type Contents } from '@/services/storage/contents'
import { Database } from '@/services/storage/database'
import type { KeyValueStorage } from '@/services/storage/keyValueStorage'
import type { Changes, Entries, Table } from '@/services/storage/table'
import { ALL_TABLES } from './tables'

export type StorageProblem = 'failed' | 'damaged' | 'unreadable' | 'newer' | 'other_tab'

export interface SavedState {
  /** The tables as of the last save that has ended. */
  contents: Contents
  /** How often memory was replaced from storage. Zero until the first load ends. */
  loadCount: number
  problem: StorageProblem | null
}

export interface SavedStore {
  /** What screens see. */
  state: StoreApi<SavedState>
  /** These two include changes that are still being saved, so that actions build on the latest. */
  readEntry<T>(table: Table<T>, key?: string): T | undefined
  readTable<T>(table: Table<T>): Entries<T>
  load(): Promise<void>
  /** Saves all of the changes or none, and only then lets screens see them. */
  save(changes: readonly Changes[], options?: { frequent: boolean }): Promise<void>
  /** Puts these tables in the place of all data. With none, it erases everything. */
  replaceAll(tables: Changes): Promise<void>
  catchUpWithOtherTabs(): Promise<void>
  leavePartingNote(): void
  dismissProblem(): void
}

export function createSavedStore(storage: KeyValueStorage, clock: Clock): SavedStore {
  const database = new Database(storage, clock, ALL_TABLES)
  const state = createStore<SavedState>(() => ({ contents: {}, loadCount: 0, problem: null }))

  async function load(reason: StorageProblem | null = null): Promise<void> {
    const outcome = await database.load()
    state.setState(({ loadCount }) => ({
      contents: database.contents,
      loadCount: loadCount + 1,
      problem: outcome === 'loaded' ? reason : outcome,
    }))
  }

  return {
    state,
    readEntry: (table, key) => entryIn(database.contents, table, key),
    readTable: (table) => entriesIn(database.contents, table),
    load: () => load(),
    async save(changes, options) {
      const saving = database.commit(changes, options)
      const { contents } = database
      const { loadCount } = state.getState()
      const outcome = await saving
      const { problem, loadCount: loadsSince } = state.getState()
      if (loadsSince !== loadCount) return
      if (outcome === 'stale') return load(problem === 'unreadable' ? null : 'other_tab')
      const wasBlocked = problem === 'failed' || problem === 'unreadable'
      const afterFailure = wasBlocked ? problem : 'failed'
      state.setState({
        contents,
        problem: outcome === 'failed' ? afterFailure : wasBlocked ? null : problem,
      })
    },
    async replaceAll(tables) {
      await database.replaceAll(tables)
      await load()
    },
    async catchUpWithOtherTabs() {
      // After a failed read, the next save meets the same fault and reports it.
      if (await database.isStale().catch(() => false)) await load()
    },
    leavePartingNote: () => database.leavePartingNote(),
    dismissProblem: () => state.setState({ problem: null }),
  }
}
