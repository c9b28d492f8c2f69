import { deleteAccount, signInWithClaims } from '../src/accounts/accounts'
import type { AccountStore } from '../src/accounts/accountStore'
import { issueCode, signInWithCode } from '../src/accounts/emailCodes'
import { sweepExpiredRows } from '../src/accounts/sweep'
import { openDatabase } from '../src/database/openDatabase'
import { readSettings } from '../src/settings'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

const MINUTE = 60_000
const ANA = 'ana@example.com'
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

const rowsOf = (table: (typeof TABLES)[number]) =>
  store.database.selectFrom(table).selectAll().execute()
const everyRow = () => Promise.all(TABLES.map(rowsOf))

test('no row holds an address, a subject, a code or a token', async () => {
  const claims = { sub: 'subject-of-ana', email: ANA, email_verified: true }
  const { token } = await signInWithClaims(store, 'google', claims)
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

test('after a deletion the database is as it was before the person came', async () => {
  await signInWithCode(store, 'ben@example.com', await requestCode('ben@example.com'))
  await requestCode('ben@example.com')
  const before = await everyRow()

  const { token } = await signInWithCode(store, ANA, await requestCode(ANA))
  await signInWithClaims(store, 'apple', { sub: '1', email: ANA, email_verified: true })
  await signInWithClaims(store, 'apple', { sub: '1', email: 'a@new.test', email_verified: true })
  await requestCode(ANA)
  await requestCode('a@new.test')
  await deleteAccount(store, token)

  expect(await everyRow()).toEqual(before)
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
