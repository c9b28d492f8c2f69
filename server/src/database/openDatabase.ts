import { Kysely } from 'kysely'
import type { DatabaseLocation } from '../settings/databaseSettings'
import { migrate } from './migrations'
import { createMysqlDialect, explainConnectionError } from './mysqlDialect'
import { createSqliteDialect } from './sqliteDialect'
import type { Database, Tables } from './tables'

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const dialect =
    location.kind === 'sqlite'
      ? await createSqliteDialect(location.path)
      : createMysqlDialect(location)
  const database = new Kysely<Tables>({ dialect })
  await migrate(database).catch(async (error: unknown) => {
    await database.destroy()
    throw explainConnectionError(error)
  })
  return database
}
