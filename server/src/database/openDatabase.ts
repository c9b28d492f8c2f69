import { Kysely, MysqlDialect } from 'kysely'
import { createPool } from 'mysql2'
import type { DatabaseLocation } from '../settings'
import { migrate } from './migrations'
import { createSqliteDialect } from './sqliteDialect'
import type { Database, Tables } from './tables'

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const dialect =
    location.kind === 'sqlite'
      ? await createSqliteDialect(location.path)
      : new MysqlDialect({ pool: createPool(location.url) })
  const database = new Kysely<Tables>({ dialect })
  await migrate(database)
  return database
}
