import type { PracticeState } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { entryIn } from '@/services/storage/contents'
import type { Table } from '@/services/storage/table'
import type { Stores } from './createStores'
import { isPoolOf } from './poolStore'
import type { SavedState } from './savedStore'
import { PROFILE, type Profile } from './tables'

export const StoresContext = createContext<Stores | null>(null)

export const useStores = (): Stores => use(StoresContext) as Stores

export const useSaved = <T>(select: (state: SavedState) => T): T =>
  useStore(useStores().saved.state, select)

export const useEntry = <T>(table: Table<T>, key?: string): T | undefined =>
  useSaved(({ contents }) => entryIn(contents, table, key))

export const usePractice = <T>(select: (state: PracticeState) => T): T =>
  useStore(useStores().practice.state, select)

export const useDate = (): string => useStore(useStores().date)

export const useProfile = (): Profile | undefined => useEntry(PROFILE)

export function usePool(): { pool: Pool | null; failed: boolean } {
  const { pool, failed } = useStore(useStores().words.state)
  return { pool: isPoolOf(pool, useProfile()) ? pool : null, failed }
}
