import { testReceipt } from '@vocab/api'
import { expectRefusal } from '../../packages/api/tests/contract'
import { describeError } from '../src/logger'
import { loadServerSecret } from '../src/serverSecret'
import { readSettings } from '../src/settings'
import { startOpenIdProvider, startServer, startSmtpServer, type ServerProcess } from './support'
import { apiAt } from './support/apiAt'
import { createTestDatabase } from './support/testDatabase'

const ANA = 'ana@example.com'
const receipt = testReceipt('monthly', new Date())
const running: { stop(): Promise<unknown> }[] = []

async function forThisTest<Service extends (typeof running)[number]>(starting: Promise<Service>) {
  running.push(await starting)
  return starting
}
afterEach(() => Promise.all(running.splice(0).map((service) => service.stop())))

async function isOriginAllowed(server: ServerProcess, Origin: string) {
  const { headers } = await fetch(`${server.url}/account`, {
    method: 'OPTIONS',
    headers: { Origin, 'Access-Control-Request-Method': 'DELETE' },
  })
  return [Origin, '*'].includes(headers.get('Access-Control-Allow-Origin')!)
}

test('with no settings it sends no code, sells nothing and trusts no other origin', async () => {
  const server = await forThisTest(startServer())
  expect(server.output()).toBe(`Listening on ${server.url}\n`)
  await expectRefusal(apiAt(server).requestCode(ANA, 'en'), 'mail_unavailable')
  await expectRefusal(apiAt(server).verifyEntitlement(receipt), 'receipt_unsupported')
  expect(await isOriginAllowed(server, 'https://app.test')).toBe(false)
  expect(await server.stop()).toBe(0)
  expect(server.output()).toContain('Set SMTP_URL')
  expect(server.output()).not.toMatch(/\d{6}/)
})

test('in development it prints codes, sells and allows any origin', async () => {
  const server = await forThisTest(startServer({ NODE_ENV: 'development' }))
  await apiAt(server).requestCode(ANA, 'en')
  await expect(apiAt(server).verifyEntitlement(receipt)).resolves.toMatchObject({ premium: true })
  expect(await isOriginAllowed(server, 'https://app.test')).toBe(true)
  const code = /^Sign-in code: (\d{6})$/m.exec(server.output())![1]!
  await expect(apiAt(server).verifyCode(ANA, code)).resolves.toHaveProperty('token')
})

test('only development listens on every interface', () => {
  expect(readSettings({ NODE_ENV: 'development' }, '').host).toBeUndefined()
  expect(readSettings({ NODE_ENV: 'test' }, '').host).toBe('127.0.0.1')
})

test('CORS_ORIGINS allows the listed origins alone', async () => {
  const server = await forThisTest(startServer({ CORS_ORIGINS: 'https://a.test, https://b.test' }))
  expect(await isOriginAllowed(server, 'https://b.test')).toBe(true)
  expect(await isOriginAllowed(server, 'https://c.test')).toBe(false)
})

test('the fullest log holds no code, token or address', async () => {
  const smtp = await forThisTest(startSmtpServer())
  const google = await forThisTest(startOpenIdProvider())
  const server = await forThisTest(
    startServer({
      LOG_LEVEL: 'http',
      SMTP_URL: smtp.url,
      GOOGLE_ISSUER: google.issuer,
      GOOGLE_CLIENT_IDS: google.clientId,
    }),
  )
  await apiAt(server).requestCode(ANA, 'en')
  const code = smtp.lastCode(ANA)
  const { token } = await apiAt(server).verifyCode(ANA, code)
  const idToken = google.mintIdToken({ email: ANA })
  await apiAt(server, token).signInWithProvider('google', idToken)
  await fetch(`${server.url}/sign-in/${ANA}?code=${code}`)
  await apiAt(server, token).deleteAccount()
  await server.stop()
  expect(server.output()).toContain('/auth/code/verify')
  for (const secret of [ANA, code, token, idToken]) expect(server.output()).not.toContain(secret)
})

test('a logged error keeps its place in the code and loses its message', () => {
  const described = JSON.stringify(describeError(new TypeError(`bad\n    at ${ANA}`)))
  expect(described).toMatch(/TypeError.*safeDefaults/)
  expect(described).not.toContain(ANA)
})

test.each([
  ['is ignored by default', {}, [204, 429, 429]],
  ['names the client behind a trusted proxy', { TRUST_PROXY: '1' }, [204, 429, 204]],
])('for the limit per client, X-Forwarded-For %s', async (_name, env, expected) => {
  const server = await forThisTest(
    startServer({ NODE_ENV: 'development', CODES_PER_CLIENT_PER_HOUR: '1', ...env }),
  )
  const statuses: number[] = []
  for (const client of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
    const { status } = await fetch(`${server.url}/auth/code/request`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': client },
      body: JSON.stringify({ email: `learner${statuses.length}@example.com` }),
    })
    statuses.push(status)
  }
  expect(statuses).toEqual(expected)
})

test.each([
  ['1', ['192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.1', '192.0.2.2:50001']],
  ['1', ['[2001:db8::1]:50001', '[2001:db8::1]:50002', '2001:db8::2', '[2001:db8:1::1]']],
  [
    'loopback, 10.0.0.0/8',
    ['192.0.2.1:1, 10.0.0.1:2', '192.0.2.1:3, 10.0.0.2:4', '192.0.2.1', '192.0.2.2:1, 10.0.0.1:2'],
  ],
])('with TRUST_PROXY=%s, a forwarded port makes no new client: %j', async (TRUST_PROXY, hops) => {
  const server = await forThisTest(startServer({ TRUST_PROXY, SIGN_INS_PER_CLIENT_PER_HOUR: '1' }))
  const statuses: number[] = []
  for (const forwarded of hops) {
    const request = { method: 'POST', headers: { 'X-Forwarded-For': forwarded } }
    statuses.push((await fetch(`${server.url}/auth/code/verify`, request)).status)
  }
  expect(statuses).toEqual([400, 429, 429, 400])
})

test('both ways of signing in share one limit per client', async () => {
  const api = apiAt(await forThisTest(startServer({ SIGN_INS_PER_CLIENT_PER_HOUR: '1' })))
  await expectRefusal(api.verifyCode(ANA, '123456'), 'wrong_code')
  await expect(api.signInWithProvider('google', 'token')).rejects.toMatchObject({
    reason: 'rate_limited',
    retryAfterSeconds: expect.closeTo(3600, -3),
  })
})

test('store receipts are limited per client, and refused in words without settings', async () => {
  const settings = { RECEIPTS_PER_CLIENT_PER_HOUR: '2', BILLING_SANDBOX: 'true' }
  const server = await forThisTest(startServer(settings))
  const api = apiAt(server)
  await expectRefusal(api.verifyEntitlement('eyJh.eyJi.c'), 'receipt_unsupported')
  await expectRefusal(api.verifyEntitlement('purchase.token'), 'receipt_unsupported')
  await expectRefusal(api.verifyEntitlement('purchase.token'), 'rate_limited')
  await expect(api.verifyEntitlement(receipt)).resolves.toMatchObject({ premium: true })
  await server.stop()
  expect(server.output()).toMatch(/Set APP_STORE_ROOT_FILE.*Set PLAY_SERVICE_ACCOUNT_FILE/s)
})

test.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'postgres://user:password@database.test/vocab'],
  ['SMTP_URL', 'mail.test'],
  ['BILLING_SANDBOX', 'no'],
  ['SERVER_SECRET', 'short'],
  ['CODES_PER_CLIENT_PER_HOUR', 'many'],
  ['TRUST_PROXY', 'true'],
  ['APP_STORE_ROOT_FILE', 'package.json'],
  ['PLAY_SERVICE_ACCOUNT_FILE', 'package.json'],
  ['PLAY_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings({ [name]: value }, '')
  expect(read).toThrow(`${name} must be`)
  expect(read).not.toThrow(value)
})

test('a bad setting stops the start with its reason', () =>
  expect(startServer({ SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: '' })).rejects.toThrow(
    /exited with 1:\n.*MAIL_FROM must be set/,
  ))

test('a generated secret lasts, and differs between installations', async () => {
  const databases = [await createTestDatabase(), await createTestDatabase()]
  const secrets = [0, 0, 1].map((index) =>
    loadServerSecret(readSettings({ DATABASE_URL: databases[index]!.env.DATABASE_URL }, '')),
  )
  await Promise.all(databases.map((database) => database.remove()))
  expect(secrets[1]).toBe(secrets[0])
  expect(secrets[2]).not.toBe(secrets[0])
})
