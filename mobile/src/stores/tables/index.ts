import type { Table } from '@/services/storage/table'
import { ACCOUNT_TABLES } from '../account/accountTables'
import { LEARNER_TABLES } from './learnerTables'
import { PREFERENCE_TABLES } from './preferenceTables'
import { SESSION_TABLES, SNAPSHOT } from './sessionTables'

export * from './learnerTables'
export * from './preferenceTables'
export * from './sessionTables'

/** What a backup holds. */
export const PROGRESS_TABLES: Table<unknown>[] = [
  ...LEARNER_TABLES,
  ...PREFERENCE_TABLES,
  ...SESSION_TABLES,
]

export const ALL_TABLES: Table<unknown>[] = [...PROGRESS_TABLES, SNAPSHOT, ...ACCOUNT_TABLES]
