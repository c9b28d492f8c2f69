import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { createConnection } from 'mysql2/promise'
import { expectRefusal } from '../../packages/api/tests/contract'
import {
  startOpenIdProvider,
  startSmtpServer,
  type OpenIdProvider,
  type SmtpServer,
} from './support'
import { apiAt } from './support/apiAt'
import { listenInProcess } from './support/serverInProcess'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

// Each fixture is a dump of what release 1.0.0 stored, with the replies that it gave.
const fixture = (extension: string) =>
  readFileSync(
    join(
      __dirname,
      'release-1.0',
      `${process.env.TEST_MYSQL_URL ? 'mysql' : 'sqlite'}.${extension}`,
    ),
    'utf8',
  )
const { secret, madeAt, byCode, byGoogle, openCode } = JSON.parse(fixture('json'))
const DAY = 24 * 60 * 60_000

let now: number
let smtp: SmtpServer
let google: OpenIdProvider
let database: TestDatabase
let server: Awaited<ReturnType<typeof listenInProcess>>

async function runSql(statements: string) {
  const uri = database.env.DATABASE_URL
  if (uri.startsWith('sqlite:'))
    return void new Sqlite(uri.replace('sqlite:', '')).exec(statements).close()
  const connection = await createConnection({
    uri,
    multipleStatements: true,
    allowPublicKeyRetrieval: true,
  })
  await connection.query(statements).finally(() => connection.end())
}

const start = () =>
  listenInProcess(
    {
      ...database.env,
      SERVER_SECRET: secret,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'no-reply@vocab.test',
      GOOGLE_ISSUER: google.issuer,
      GOOGLE_CLIENT_IDS: google.clientId,
    },
    () => now,
  )

beforeAll(async () => {
  smtp = await startSmtpServer()
  google = await startOpenIdProvider({ now: () => now })
})
afterAll(() => Promise.all([smtp.stop(), google.stop()]))
beforeEach(async () => {
  now = madeAt
  database = await createTestDatabase()
  await runSql(fixture('sql'))
  server = await start()
})
afterEach(() => server.close().then(database.remove))

async function signInByCode(email: string) {
  await server.api.requestCode(email, 'en')
  return server.api.verifyCode(email, smtp.lastCode(email))
}

test('every way into an account still leads there', async () => {
  expect((await signInByCode(byCode.email)).userId).toBe(byCode.userId)
  expect((await signInByCode(byGoogle.email)).userId).toBe(byGoogle.userId)
  const idToken = google.mintIdToken({ sub: byGoogle.sub })
  expect((await server.api.signInWithProvider('google', idToken)).userId).toBe(byGoogle.userId)
})

test('a code that was open still works', () =>
  expect(server.api.verifyCode(openCode.email, openCode.code)).resolves.toHaveProperty('token'))

test('a token still deletes its account, also on a retry', async () => {
  await apiAt(server, byCode.token).deleteAccount()
  await apiAt(server, byCode.token).deleteAccount()
  expect((await signInByCode(byCode.email)).userId).not.toBe(byCode.userId)
})

test("a token's year starts at the upgrade", async () => {
  now = Date.now() + 364 * DAY
  await apiAt(server, byCode.token).deleteAccount()
  now += 2 * DAY
  await expectRefusal(apiAt(server, byGoogle.token).deleteAccount(), 'unauthorized')
})

// SQLite migrates in a transaction.
const testOnMysql = process.env.TEST_MYSQL_URL ? test : test.skip

testOnMysql('a migration that was cut short runs again', async () => {
  await server.close()
  await runSql(
    "delete from kysely_migration where name > '001_accounts'; drop table deleting_tokens",
  )
  server = await start()
  await expect(apiAt(server, byCode.token).deleteAccount()).resolves.toBeUndefined()
})
