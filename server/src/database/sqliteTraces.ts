import { SqliteIntrospector, sql } from 'kysely'
import type { Database } from './tables'

const isSqlite = (database: Database): boolean =>
  database.introspection instanceof SqliteIntrospector

/** SQLite zeroes a deleted row, but older copies of its page stay in the files until this runs. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  if (isSqlite(database)) await sql`pragma wal_checkpoint(truncate)`.execute(database)
}

/**
 * Moving rows between pages leaves a stray copy of a few, which deleting the row
 * does not reach. Only writing the whole file anew does, and requests wait meanwhile.
 */
export async function rebuildFile(database: Database): Promise<void> {
  if (isSqlite(database)) await sql`vacuum`.execute(database)
  await truncateWriteAheadLog(database)
}
