import { useMemo } from 'react'
import { create } from 'zustand'
import { Database } from '@/services/storage/database'
import { mergeChanges, ONLY, type Changes, type Table } from '@/services/storage/table'
import { ALL_TABLES } from '@/services/storage/tables'

export type StorageProblem = 'failed' | 'damaged' | 'other_tab'

interface SavedState {
  /** How often memory was replaced from storage. Zero until the first load ends. */
  loads: number
  /** Rises for a table each time that it changes, since its entries change in place. */
  stamps: Record<string, number>
  problem: StorageProblem | null
}

export const useSaved = create<SavedState>(() => ({ loads: 0, stamps: {}, problem: null }))

let database = new Database(ALL_TABLES)

const announceLoad = (problem: StorageProblem | null): void =>
  useSaved.setState(({ loads }) => ({ loads: loads + 1, problem }))

async function reload(reason: StorageProblem | null): Promise<void> {
  const { foundDamage } = await database.load()
  announceLoad(foundDamage ? 'damaged' : reason)
}

/** If storage cannot be read at all, the app still opens, and says that it cannot save. */
export function openStorage(): Promise<void> {
  database = new Database(ALL_TABLES)
  return reload(null).catch(() => announceLoad('failed'))
}

export async function catchUpWithOtherTabs(): Promise<void> {
  try {
    if (await database.isStale()) await reload(null)
  } catch {
    // The next save meets the same fault, and reports it.
  }
}

/** Saves all of the changes or none, and only then lets screens see them. */
export async function save(changes: Changes[], options?: { frequent: boolean }): Promise<void> {
  const merged: Changes = {}
  for (const change of changes) mergeChanges(merged, change)
  const outcome = await database.commit(merged, options)
  if (outcome === 'stale') {
    return reload('other_tab').catch(() => useSaved.setState({ problem: 'failed' }))
  }
  useSaved.setState(({ stamps, problem }) => ({
    stamps: {
      ...stamps,
      ...Object.fromEntries(Object.keys(merged).map((name) => [name, (stamps[name] ?? 0) + 1])),
    },
    problem: outcome === 'failed' ? 'failed' : problem === 'failed' ? null : problem,
  }))
}

export const retrySaving = (): Promise<void> => save([])

export const dismissProblem = (): void => useSaved.setState({ problem: null })

export async function eraseStorage(): Promise<void> {
  await database.erase()
  announceLoad(null)
}

export const readTable = <T>(table: Table<T>): Record<string, T> => database.read(table)

export const readEntry = <T>(table: Table<T>, key = ONLY): T | undefined => readTable(table)[key]

/** The changes that turn a table into the given entries. */
export function replaceTable<T>(table: Table<T>, entries: Record<string, T>): Changes {
  const removed = Object.keys(readTable(table)).map((key) => [key, null])
  return { [table.name]: { ...Object.fromEntries(removed), ...entries } }
}

export const useEntry = <T>(table: Table<T>, key = ONLY): T | undefined =>
  useSaved(() => readEntry(table, key))

export function useTable<T>(table: Table<T>): Record<string, T> {
  const version = useSaved(({ loads, stamps }) => `${loads} ${stamps[table.name]}`)
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the version stands for the entries
  return useMemo(() => ({ ...readTable(table) }), [table, version])
}

/** Runs now if storage is loaded, and again each time that it is loaded anew. */
export function onEveryLoad(listener: () => void): void {
  if (useSaved.getState().loads > 0) listener()
  useSaved.subscribe((state, before) => state.loads !== before.loads && listener())
}
