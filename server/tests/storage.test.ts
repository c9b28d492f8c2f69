import { randomUUID } from 'node:crypto'
import { readFileSync, readdirSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { Provider } from '@vocab/api'
import type { IdTokenClaims } from '@vocab/api/signInRules'
import { sql } from 'kysely'
import { signInWithIdToken } from '../src/accounts/accounts'
import type { AccountStore } from '../src/accounts/accountStore'
import { hashIdentity, hashToken } from '../src/accounts/credentials'
import { deleteAccount } from '../src/accounts/deleteAccount'
import { issueCode, signInWithCode } from '../src/accounts/emailCodes'
import { createSweeper, sweepExpiredRows } from '../src/accounts/sweep'
import { openDatabase } from '../src/database/openDatabase'
import type { Tables } from '../src/database/tables'
import { readSettings } from '../src/settings'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

const MINUTE = 60_000
const ANA = 'ana@icloud.com'
const TABLES = ['accounts', 'identities', 'tokens', 'codes', 'code_requests'] as const

let testDatabase: TestDatabase
let store: AccountStore
let now: number

beforeEach(async () => {
  now = Date.parse('2030-01-01')
  testDatabase = await createTestDatabase()
  const database = await openDatabase(readSettings(testDatabase.env, '').database)
  store = { database, secret: 'secret', now: () => now }
})
afterEach(() => store.database.destroy().then(testDatabase.remove))

async function requestCode(email: string) {
  let sent = ''
  await issueCode(store, { email, hourlyLimit: 5, deliver: async (code) => void (sent = code) })
  return sent
}

const signInWithClaims = (provider: Provider, claims: IdTokenClaims) =>
  signInWithIdToken(store, provider, {
    claims,
    hash: hashToken(randomUUID()),
    acceptedUntil: now + 60 * MINUTE,
  })

const rowsOf = (table: keyof Tables) => store.database.selectFrom(table).selectAll().execute()
const everyRow = () => Promise.all(TABLES.map(rowsOf))

test('no row holds an address, a subject, a code or a token', async () => {
  const claims = { sub: 'subject-of-ana', email: ANA, email_verified: true }
  const { token } = await signInWithClaims('apple', claims)
  const code = await requestCode(ANA)
  const rows = await everyRow()
  expect(rows.map(({ length }) => length)).toEqual([1, 2, 1, 1, 1])
  for (const secret of [ANA, claims.sub, `"${code}"`, token]) {
    expect(JSON.stringify(rows)).not.toContain(secret)
  }
})

test('the table is not enough to check a code: the secret is needed too', async () => {
  const code = await requestCode(ANA)
  await expect(signInWithCode({ ...store, secret: 'other' }, ANA, code)).rejects.toThrow(
    'wrong_code',
  )
  await expect(signInWithCode(store, ANA, code)).resolves.toHaveProperty('token')
})

test('after a deletion, all that is left of the person is hashes of spent tokens', async () => {
  await signInWithCode(store, 'ben@example.com', await requestCode('ben@example.com'))
  await requestCode('ben@example.com')
  const before = await everyRow()

  const { token } = await signInWithCode(store, ANA, await requestCode(ANA))
  await signInWithClaims('apple', { sub: '1', email: ANA, email_verified: true })
  await signInWithClaims('apple', { sub: '1', email: 'a@me.com', email_verified: true })
  await requestCode(ANA)
  await requestCode('a@me.com')
  await deleteAccount(store, token)

  expect(await everyRow()).toEqual(before)
  expect(await rowsOf('deleting_tokens')).toEqual([
    { token_hash: hashToken(token), expires_at: now + 365 * 24 * 60 * MINUTE },
  ])
})

const describeOnSqlite = process.env.TEST_MYSQL_URL ? describe.skip : describe

describeOnSqlite("SQLite's files, while they are open,", () => {
  async function signUp(email: string) {
    const { userId, token } = await signInWithCode(store, email, await requestCode(email))
    return { token, traces: [userId, hashIdentity('email', email)] }
  }

  function foundInFiles(traces: string[]) {
    const directory = dirname(testDatabase.env.DATABASE_URL.replace('sqlite:', ''))
    const files = readdirSync(directory).map((name) => readFileSync(join(directory, name)))
    return traces.filter((trace) => files.some((file) => file.includes(trace)))
  }

  test('lose an account as it is deleted', async () => {
    await signUp('ben@example.com')
    const { token, traces } = await signUp(ANA)
    expect(foundInFiles(traces)).toEqual(traces)
    await deleteAccount(store, token)
    expect(foundInFiles(traces)).toEqual([])
  })

  test('lose the stray copies of moved rows within a day', async () => {
    const sweep = createSweeper(store)
    const accounts = []
    for (let serial = 0; serial < 300; serial += 1) {
      accounts.push(await signUp(`learner${serial}@example.com`))
    }
    for (const { token, traces } of accounts) {
      await deleteAccount(store, token)
      now += 24 * 60 * MINUTE
      await sweep()
      expect(foundInFiles(traces)).toEqual([])
    }
    // Whether a copy strays is chance. That no page is left free shows the rebuild for certain.
    const { rows } = await sql`pragma freelist_count`.execute(store.database)
    expect(rows).toEqual([{ freelist_count: 0 }])
  })
})

test('the sweep takes each kind of token when its time is over', async () => {
  await signInWithClaims('apple', { sub: 'stays' })
  await deleteAccount(store, (await signInWithClaims('apple', { sub: 'leaves' })).token)
  const rowsLeftAfter = async (minutes: number) => {
    now += minutes * MINUTE
    await sweepExpiredRows(store)
    const tables = ['used_id_tokens', 'tokens', 'deleting_tokens', 'accounts'] as const
    return (await Promise.all(tables.map(rowsOf))).map(({ length }) => length)
  }
  expect(await rowsLeftAfter(59)).toEqual([2, 1, 1, 1])
  expect(await rowsLeftAfter(1)).toEqual([0, 1, 1, 1])
  expect(await rowsLeftAfter(365 * 24 * 60)).toEqual([0, 0, 0, 1])
})

test('the sweep takes expired codes and counts, and only those', async () => {
  await requestCode(ANA)
  const rowsLeftAfter = async (minutes: number) => {
    now += minutes * MINUTE
    await sweepExpiredRows(store)
    return [(await rowsOf('codes')).length, (await rowsOf('code_requests')).length]
  }
  expect(await rowsLeftAfter(9)).toEqual([1, 1])
  expect(await rowsLeftAfter(1)).toEqual([0, 1])
  expect(await rowsLeftAfter(50)).toEqual([0, 0])
})
