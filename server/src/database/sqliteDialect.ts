import { mkdirSync } from 'node:fs'
import { dirname } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely'

const WAL_ATTEMPTS = 50
const WAL_PAUSE_MS = 100

// A plain BEGIN that reads and then writes fails at once if another process wrote in between.
// This one waits for its turn.
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'))
  }
}

// Kysely takes no migration lock on SQLite. In a transaction, only one process migrates.
class TransactionalMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

// SQLite's busy timeout does not cover this switch, so processes that start together on a new
// file would fail each other.
async function enableWriteAheadLog(database: Sqlite.Database): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      database.pragma('journal_mode = WAL')
      return
    } catch (error) {
      if (attempt === WAL_ATTEMPTS || Object(error).code !== 'SQLITE_BUSY') throw error
      await setTimeout(WAL_PAUSE_MS)
    }
  }
}

export async function createSqliteDialect(path: string): Promise<Dialect> {
  mkdirSync(dirname(path), { recursive: true })
  const database = new Sqlite(path)
  await enableWriteAheadLog(database)
  // A commit is on the disk before the client hears of it.
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  database.pragma('secure_delete = ON')
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteLockingDriver({ database }),
    createAdapter: () => new TransactionalMigrationsAdapter(),
  })
}
