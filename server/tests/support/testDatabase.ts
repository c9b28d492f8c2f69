import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createConnection } from 'mysql2/promise'
import { openDatabase } from '../../src/database/openDatabase'
import type { Database } from '../../src/database/tables'
import { readSettings } from '../../src/settings'

export interface TestDatabase {
  /** The settings of a server that uses it. */
  env: { DATABASE_URL: string; SERVER_SECRET: string }
  /** A connection of the test's own, to look behind the API. */
  inspect<Result>(look: (database: Database) => Promise<Result>): Promise<Result>
  remove(): Promise<void>
}

/** An empty database: on the server of `npm run test:mariadb` or `test:mysql`, else SQLite. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const mysqlUrl = process.env.TEST_MYSQL_URL
  const { url, remove } = await (mysqlUrl ? createOnMysql(mysqlUrl) : createOnSqlite())
  const env = { DATABASE_URL: url, SERVER_SECRET: randomBytes(32).toString('hex') }
  return {
    env,
    async inspect(look) {
      const database = await openDatabase(readSettings(env, '').database)
      return look(database).finally(() => database.destroy())
    },
    remove,
  }
}

async function createOnSqlite() {
  const directory = await mkdtemp(join(tmpdir(), 'vocab-database-'))
  return {
    url: `sqlite:${join(directory, 'accounts.sqlite')}`,
    remove: () => rm(directory, { recursive: true }),
  }
}

async function createOnMysql(serverUrl: string) {
  const name = `vocab_${randomBytes(8).toString('hex')}`
  const connection = await createConnection({ uri: serverUrl, allowPublicKeyRetrieval: true })
  await connection.query(`create database ${name}`)
  return {
    url: `${serverUrl}/${name}`,
    async remove() {
      await connection.query(`drop database ${name}`)
      await connection.end()
    },
  }
}
