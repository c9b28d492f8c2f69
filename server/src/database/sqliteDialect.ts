import { mkdirSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely'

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

export function createSqliteDialect(path: string): Dialect {
  mkdirSync(dirname(path), { recursive: true })
  const database = new Sqlite(path)
  database.pragma('journal_mode = WAL')
  // A commit is on the disk before the client hears of it.
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  database.pragma('secure_delete = ON')
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteLockingDriver({ database }),
    createAdapter: () => new TransactionalMigrationsAdapter(),
  })
}
