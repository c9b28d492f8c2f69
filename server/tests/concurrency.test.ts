import type { Api, SignIn } from '@vocab/api'
import { anotherCode, expectRefusal } from '../../packages/api/tests/contract'
import { startOpenIdProvider, startServer, startSmtpServer } from './support'
import type { OpenIdProvider, ServerProcess, SmtpServer } from './support'
import { apiAt } from './support/apiAt'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

let smtp: SmtpServer
let google: OpenIdProvider
let database: TestDatabase
let servers: ServerProcess[]

const startAnotherServer = () =>
  startServer({
    ...database.env,
    SMTP_URL: smtp.url,
    GOOGLE_ISSUER: google.issuer,
    GOOGLE_CLIENT_IDS: google.clientId,
    CODES_PER_CLIENT_PER_HOUR: '100000',
    SIGN_INS_PER_CLIENT_PER_HOUR: '100000',
  })

beforeAll(async () => {
  smtp = await startSmtpServer()
  google = await startOpenIdProvider()
  database = await createTestDatabase()
  // Started together on an empty database, they also race to migrate it.
  servers = await Promise.all([startAnotherServer(), startAnotherServer()])
})

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()))
  await Promise.all([smtp.stop(), google.stop(), database.remove()])
})

const serverFor = (index: number) => servers[index % servers.length]!

const inParallel = <Result>(count: number, call: (api: Api, index: number) => Promise<Result>) =>
  Array.from({ length: count }, (_, index) => call(apiAt(serverFor(index)), index))

async function tally(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {}
  for (const outcome of await Promise.allSettled(calls)) {
    const name = outcome.status === 'fulfilled' ? 'success' : outcome.reason.reason
    counts[name] = (counts[name] ?? 0) + 1
  }
  return counts
}

async function requestCode(email: string) {
  await apiAt(serverFor(0)).requestCode(email, 'en')
  return smtp.lastCode(email)
}

const signInAs = (api: Api, sub: string, email?: string) =>
  api.signInWithProvider('google', google.mintIdToken({ sub, email, hd: 'example.com' }))

test('fifty parallel guesses get five tries', async () => {
  const email = 'guessed@example.com'
  const code = await requestCode(email)
  const guesses = inParallel(50, (api, index) =>
    api.verifyCode(email, anotherCode(code, index + 1)),
  )
  expect(await tally(guesses)).toEqual({ wrong_code: 5, too_many_tries: 45 })
  await expectRefusal(apiAt(serverFor(1)).verifyCode(email, code), 'too_many_tries')
})

test.each([2, 2, 2, 20])('%i parallel uses of a right code give one success', async (count) => {
  const code = await requestCode('twice@example.com')
  const uses = inParallel(count, (api) => api.verifyCode('twice@example.com', code))
  expect(await tally(uses)).toEqual({ success: 1, code_used: count - 1 })
})

test('parallel uses of one id token give one success', async () => {
  const idToken = google.mintIdToken({ sub: 'replayed' })
  const uses = inParallel(20, (api) => api.signInWithProvider('google', idToken))
  expect(await tally(uses)).toEqual({ success: 1, invalid_id_token: 19 })
})

test('parallel requests for one address send five mails', async () => {
  const requests = inParallel(40, (api) => api.requestCode('flooded@example.com', 'en'))
  expect(await tally(requests)).toEqual({ success: 5, rate_limited: 35 })
  expect(smtp.mails.filter(({ to }) => to === 'flooded@example.com')).toHaveLength(5)
})

test('parallel first sign-ins with one address make one account', async () => {
  const signIns = await Promise.all(
    inParallel(30, (api, index) => signInAs(api, `first-${index % 3}`, 'first@example.com')),
  )
  expect(new Set(signIns.map(({ userId }) => userId)).size).toBe(1)
})

test('deletions that race with sign-ins all succeed, and leave no row of the account', async () => {
  for (let round = 0; round < 5; round += 1) {
    const { userId, token } = await signInAs(apiAt(serverFor(0)), 'leaver')
    const calls = inParallel<unknown>(20, (api, index) =>
      index % 3 ? signInAs(api, 'leaver') : apiAt(serverFor(index), token).deleteAccount(),
    )
    expect(await tally(calls)).toEqual({ success: 20 })
    const tokensLeft = await database.inspect((tables) =>
      tables.selectFrom('tokens').selectAll().where('account_id', '=', userId).execute(),
    )
    expect(tokensLeft).toEqual([])
  }
})

test('killing a server during writes loses no confirmed account, and halves none', async () => {
  const victim = await startAnotherServer()
  const confirmed = new Map<string, SignIn>()
  async function signUpUntilKilled(writer: number) {
    for (let serial = 0; ; serial += 1) {
      const sub = `writer-${writer}-${serial}`
      confirmed.set(sub, await signInAs(apiAt(victim), sub))
      if (confirmed.size === 100) void victim.stop('SIGKILL')
    }
  }
  const endings = await tally(Array.from({ length: 16 }, (_, writer) => signUpUntilKilled(writer)))
  await victim.stop('SIGKILL')
  expect(endings).toEqual({ unreachable: 16 })
  expect(confirmed.size).toBeGreaterThanOrEqual(100)

  // With no process left, the next one has to recover from the files alone.
  await Promise.all(servers.map((server) => server.stop('SIGKILL')))
  servers = await Promise.all([startAnotherServer(), startAnotherServer()])
  for (const [sub, { userId }] of confirmed) {
    expect((await signInAs(apiAt(serverFor(0)), sub)).userId).toBe(userId)
  }
  const accountsWithNoWayIn = await database.inspect((tables) =>
    tables
      .selectFrom('accounts')
      .leftJoin('identities', 'account_id', 'id')
      .select('id')
      .where('account_id', 'is', null)
      .execute(),
  )
  expect(accountsWithNoWayIn).toEqual([])
})
