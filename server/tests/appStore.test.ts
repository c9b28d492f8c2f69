import { createHmac } from 'node:crypto'
import { expectRefusal } from '../../packages/api/tests/contract'
import { readSettings } from '../src/settings'
import { RECEIPT_SIGNER, issueChain, startAppStore, type AppStore } from './support/appStore'
import { issueCertificate, markerExtension } from './support/certificates'
import { listenInProcess } from './support/serverInProcess'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

const DAY = 24 * 60 * 60_000
const NOW = Date.parse('2030-06-15T12:00:00Z')
const inDays = (days: number) => NOW + days * DAY
const dateInDays = (days: number) => new Date(inDays(days)).toISOString()

let apple: AppStore
let database: TestDatabase
let server: Awaited<ReturnType<typeof listenInProcess>>

beforeAll(async () => {
  apple = await startAppStore(() => NOW)
  database = await createTestDatabase()
  server = await listenInProcess({ ...database.env, ...apple.env }, () => NOW)
})
afterAll(() => Promise.all([server.close().then(database.remove), apple.stop()]))
beforeEach(() => {
  apple.standIn.outage = null
  apple.standIn.requestedPaths.length = 0
  apple.forgetSubscription()
  apple.setStatus({ status: 1 })
})

const verify = (receipt = apple.signTransaction()) => server.api.verifyEntitlement(receipt)

describe('the answer is the status now, whatever the receipt said then', () => {
  test.each([
    ['active', 1, { expiresDate: inDays(9) }, true, 9],
    ['active but past its date', 1, { expiresDate: inDays(-1) }, false, -1],
    ['expired', 2, { expiresDate: inDays(-3) }, false, -3],
    ['in billing retry', 3, { expiresDate: inDays(-2) }, false, -2],
    ['in grace', 4, { expiresDate: inDays(-2) }, true, 14],
    ['refunded', 5, { expiresDate: inDays(20), revocationDate: inDays(-1) }, false, -1],
    ['revoked with no date', 5, { expiresDate: inDays(20) }, false, 0],
    ['refunded but still listed as active', 1, { revocationDate: inDays(-1) }, false, -1],
    ['superseded by an upgrade', 1, { isUpgraded: true }, false, 0],
  ])('%s', async (_name, status, transaction, premium, days) => {
    apple.setStatus({ status, transaction, renewal: { gracePeriodExpiresDate: inDays(14) } })
    expect(await verify()).toEqual({ premium, plan: 'monthly', expiresAt: dateInDays(days) })
  })

  test('grace that has run out gives nothing', async () => {
    apple.setStatus({ status: 4, renewal: { gracePeriodExpiresDate: inDays(-1) } })
    expect(await verify()).toMatchObject({ premium: false, expiresAt: dateInDays(-1) })
  })

  test.each([
    ['has renewed', { expiresDate: inDays(-40), signedDate: inDays(-70) }],
    ['was upgraded', { isUpgraded: true }],
    ['was refunded and bought again', { revocationDate: inDays(-9) }],
  ])('an old receipt of a subscription that %s gives its present plan', async (_name, old) => {
    const transaction = { productId: 'premium_yearly', expiresDate: inDays(300) }
    apple.setStatus({ status: 1, transaction })
    const expected = { premium: true, plan: 'yearly', expiresAt: dateInDays(300) }
    expect(await verify(apple.signTransaction(old))).toEqual(expected)
  })

  test("a sandbox receipt is answered from the sandbox, and never from production's", async () => {
    const receipt = apple.signTransaction({ environment: 'Sandbox' })
    await expectRefusal(verify(receipt), 'invalid_receipt')
    apple.setStatus({ status: 1, transaction: { expiresDate: inDays(1) } }, 'Sandbox')
    expect(await verify(receipt)).toMatchObject({ premium: true, expiresAt: dateInDays(1) })
  })

  test('a receipt holds when its certificate expired after signing', async () => {
    const chain = issueChain({ root: apple.chain.root, leaf: { validTo: '2030-06-01' } })
    const receipt = apple.signTransaction({ signedDate: inDays(-20) }, chain)
    expect(await verify(receipt)).toMatchObject({ premium: true })
  })
})

describe('a forged or foreign receipt gives nothing, and the store is not asked', () => {
  async function expectInvalid(receipt: string) {
    await expectRefusal(verify(receipt), 'invalid_receipt')
    expect(apple.standIn.requestedPaths).toEqual([])
  }

  test.each([
    ['another app', { bundleId: 'test.other.app' }],
    ['another product', { productId: 'coins' }],
    ['Xcode', { environment: 'Xcode' }],
    ['local testing', { environment: 'LocalTesting' }],
    ['no subscription', { originalTransactionId: undefined }],
    ['no date', { signedDate: undefined }],
  ])('one of %s', (_name, fields) => expectInvalid(apple.signTransaction(fields)))

  const impostor = (name: string) => issueCertificate({ name })
  test.each([
    ['a leaf that is not for receipts', { leaf: { markers: [] } }],
    [
      "the marker's bytes in a leaf's name",
      { leaf: { markers: [], name: markerExtension(RECEIPT_SIGNER) } },
    ],
    ['an intermediate for something else', { intermediate: { markers: [] } }],
    ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
    [
      'an intermediate that the root did not sign',
      { intermediate: { issuer: impostor('Test root') } },
    ],
    [
      'a leaf that the intermediate did not sign',
      { leaf: { issuer: impostor('Test developer relations') } },
    ],
    ['a leaf that had expired', { leaf: { validTo: '2030-06-01' } }],
    ['an intermediate that was not yet valid', { intermediate: { validFrom: '2030-07-01' } }],
  ])('a chain with %s', (_name, order) =>
    expectInvalid(apple.signTransaction({}, issueChain({ root: apple.chain.root, ...order }))),
  )

  test('a whole chain of its own, with the same names', () =>
    expectInvalid(apple.signTransaction({}, issueChain())))

  test.each([[undefined], [[]], ['text'], [[1, 2, 3]], [['a', 'b', 'c']]])('x5c: %j', (x5c) =>
    expectInvalid(apple.signTransaction({}, apple.chain, { x5c })),
  )

  test('the right chain with another key, a changed payload or another algorithm', async () => {
    const { chain } = apple
    const withAnotherKey = { ...chain, leaf: { ...chain.leaf, key: impostor('Other').key } }
    await expectInvalid(apple.signTransaction({}, withAnotherKey))

    const [header, , signature] = apple.signTransaction().split('.')
    const [, payload] = apple.signTransaction({ productId: 'premium_yearly' }).split('.')
    await expectInvalid([header, payload, signature].join('.'))

    const contentUnder = (alg: string) =>
      apple.signTransaction({}, chain, { alg }).replace(/\.[^.]+$/, '')
    await expectInvalid(`${contentUnder('none')}.`)
    const mac = createHmac('sha256', chain.leaf.certificate.raw).update(contentUnder('HS256'))
    await expectInvalid(`${contentUnder('HS256')}.${mac.digest('base64url')}`)
  })

  test.each(['', 'eyJ..', 'eyJh.b.c', 'not a receipt'])('%j', expectInvalid)
})

describe('a store that gives no usable answer is a retry, and never a refusal', () => {
  test.each([200, 400, 401, 404, 429, 500, 503, 'drop', 'hang'] as const)('%s', async (answer) => {
    apple.standIn.outage = { answer }
    await expectRefusal(verify(), 'store_unavailable')
    apple.standIn.outage = null
    expect(await verify()).toMatchObject({ premium: true })
  })

  test('a reply that is not signed by the store, or is about something else', async () => {
    for (const reply of [
      { status: 1, transaction: apple.signTransaction({}, issueChain()) },
      { status: 1, transaction: { bundleId: 'test.other.app' } },
      { status: 1, transaction: { originalTransactionId: '7' } },
      { status: 1, transaction: { expiresDate: undefined } },
      { status: 4 },
      { status: 99 },
    ]) {
      apple.setStatus(reply)
      await expectRefusal(verify(), 'store_unavailable')
    }
  })

  test('our own key id is wrong', async () => {
    const env = { ...database.env, ...apple.env, APP_STORE_KEY_ID: 'ANOTHER' }
    const { api, close } = await listenInProcess(env, () => NOW)
    await expectRefusal(
      api.verifyEntitlement(apple.signTransaction()),
      'store_unavailable',
    ).finally(close)
  })
})

test.each([
  'APP_ID',
  'APP_STORE_ROOT_FILE',
  'APP_STORE_KEY_FILE',
  'APP_STORE_KEY_ID',
  'APP_STORE_ISSUER_ID',
])('with the other settings, a missing %s stops the start', (name) =>
  expect(() => readSettings({ ...apple.env, [name]: '' }, '')).toThrow(`${name} must be set`),
)
