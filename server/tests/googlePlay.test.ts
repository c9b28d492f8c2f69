import { expectRefusal } from '../../packages/api/tests/contract'
import { startServer } from './support'
import { apiAt } from './support/apiAt'
import { startGooglePlay, type GooglePlay } from './support/googlePlay'
import { listenInProcess } from './support/serverInProcess'
import { createTestDatabase, type TestDatabase } from './support/testDatabase'

const DAY = 24 * 60 * 60_000
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }

let now = Date.parse('2030-06-15T12:00:00Z')
let google: GooglePlay
let database: TestDatabase
let server: Awaited<ReturnType<typeof listenInProcess>>

const start = (env = {}) => listenInProcess({ ...database.env, ...google.env, ...env }, () => now)

beforeAll(async () => {
  google = await startGooglePlay(() => now)
  database = await createTestDatabase()
  server = await start()
})
afterAll(() => Promise.all([server.close().then(database.remove), google.stop()]))
beforeEach(() => {
  // Past the access token's hour, so that each test begins by fetching one.
  now += DAY
  google.standIn.outage = null
  google.standIn.requestedPaths.length = 0
})

const verify = (token: string) => server.api.verifyEntitlement(token)
const dateInDays = (days: number) => new Date(now + days * DAY).toISOString()
const monthEndingIn = (days: number) => [
  { productId: 'premium_monthly', expiryTime: dateInDays(days) },
]
const isAcknowledged = (token: string) =>
  google.purchases.get(token)!.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
const requestsTo = (path: RegExp) => google.standIn.requestedPaths.filter((each) => path.test(each))

test.each([
  ['ACTIVE', 9, true, 9],
  ['ACTIVE', -1, false, -1],
  ['IN_GRACE_PERIOD', 3, true, 3],
  ['CANCELED', 5, true, 5],
  ['CANCELED', -5, false, -5],
  ['PAUSED', 9, false, 0],
  ['ON_HOLD', -2, false, -2],
  ['EXPIRED', -3, false, -3],
  ['EXPIRED', 20, false, 0],
  ['PENDING', 9, false, null],
  ['PENDING_PURCHASE_CANCELED', 9, false, null],
  ['UNSPECIFIED', 9, false, null],
])(
  '%s, ending in %i days, gives Premium and is acknowledged: %s',
  async (state, days, premium, ends) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`
    const token = google.sell({
      ...UNACKNOWLEDGED,
      subscriptionState,
      lineItems: monthEndingIn(days),
    })
    const expiresAt = ends === null ? null : dateInDays(ends)
    expect(await verify(token)).toEqual({ premium, plan: 'monthly', expiresAt })
    expect(isAcknowledged(token)).toBe(premium)
  },
)

test('one token goes through renewal, refund and being forgotten, and is acknowledged once', async () => {
  const token = google.sell(UNACKNOWLEDGED)
  const purchase = google.purchases.get(token)!
  await verify(token)
  now += 31 * DAY
  purchase.lineItems = monthEndingIn(29)
  expect(await verify(token)).toMatchObject({ premium: true, expiresAt: dateInDays(29) })
  expect(requestsTo(/:acknowledge$/)).toHaveLength(1)
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED'
  expect(await verify(token)).toMatchObject({ premium: false, expiresAt: dateInDays(0) })
  purchase.isLongExpired = true
  expect(await verify(token)).toEqual({ premium: false, plan: null, expiresAt: null })
})

test('a change of plan ends the token before it, once it is paid and across a restart', async () => {
  const monthly = google.sell()
  const yearly = google.sell({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    linkedPurchaseToken: monthly,
    lineItems: [{ productId: 'premium_yearly', expiryTime: dateInDays(365) }],
  })
  await verify(yearly)
  expect(await verify(monthly)).toMatchObject({ premium: true })

  google.purchases.get(yearly)!.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE'
  expect(await verify(yearly)).toMatchObject({ premium: true, plan: 'yearly' })
  await server.close()
  server = await start()
  expect(await verify(monthly)).toMatchObject({ premium: false })
  expect(await verify(yearly)).toMatchObject({ premium: true })
})

test('a plan that starts at the next renewal does not count yet', async () => {
  const token = google.sell({ lineItems: [{ productId: 'premium_yearly' }, ...monthEndingIn(4)] })
  expect(await verify(token)).toEqual({ premium: true, plan: 'monthly', expiresAt: dateInDays(4) })
})

test('the product ids are settings', async () => {
  const { api, close } = await start({ YEARLY_PRODUCT_ID: 'year' })
  const token = google.sell({ lineItems: [{ productId: 'year', expiryTime: dateInDays(4) }] })
  expect(await api.verifyEntitlement(token).finally(close)).toMatchObject({ plan: 'yearly' })
})

test("a made-up token, another app's and another product's give nothing", async () => {
  const coins = [{ productId: 'coins', expiryTime: dateInDays(9) }]
  const ofAnotherProduct = google.sell({ ...UNACKNOWLEDGED, lineItems: coins })
  for (const token of [
    'made-up',
    google.sell({ packageName: 'test.other.app' }),
    ofAnotherProduct,
  ]) {
    await expectRefusal(verify(token), 'invalid_receipt')
  }
  expect(isAcknowledged(ofAnotherProduct)).toBe(false)
})

test.each(['..', 'a/../b', 'a?b', 'a:refund', 'a%2Fb', 'a'.repeat(5000)])(
  'what could change the URL is never sent (%#)',
  async (token) => {
    await expectRefusal(verify(token), 'invalid_receipt')
    expect(google.standIn.requestedPaths).toEqual([])
  },
)

test('an access token is kept for its hour, and replaced when Google ends it', async () => {
  const token = google.sell()
  await verify(token)
  await verify(token)
  expect(requestsTo(/^\/token$/)).toHaveLength(1)
  google.revokeAccessTokens()
  await expectRefusal(verify(token), 'store_unavailable')
  expect(await verify(token)).toMatchObject({ premium: true })
})

describe('a store that gives no usable answer is a retry, and never a refusal', () => {
  const FAILURES = [400, 401, 403, 404, 429, 500, 503, 'drop'] as const
  test.each([
    ...[/^\/token$/, /subscriptionsv2/, /:acknowledge$/].flatMap((path) =>
      FAILURES.map((answer) => ({ path, answer })),
    ),
    { path: /subscriptionsv2/, answer: 200 },
    { path: /^\/token$/, answer: 'hang' as const },
    { path: /subscriptionsv2/, answer: 'hang mid-reply' as const },
  ])('$answer from $path', async (outage) => {
    const token = google.sell(UNACKNOWLEDGED)
    google.standIn.outage = outage
    await expectRefusal(verify(token), 'store_unavailable')
    google.standIn.outage = null
    expect(await verify(token)).toMatchObject({ premium: true })
    expect(isAcknowledged(token)).toBe(true)
  })

  test('a state that is new to us', () =>
    expectRefusal(
      verify(google.sell({ subscriptionState: 'SUBSCRIPTION_STATE_NEW' })),
      'store_unavailable',
    ))

  test('our own app id is wrong, which the log tells without the receipt', async () => {
    const play = await startGooglePlay()
    const misconfigured = await startServer({ ...play.env, APP_ID: 'test.typo.app' })
    const token = play.sell()
    await expectRefusal(apiAt(misconfigured).verifyEntitlement(token), 'store_unavailable').finally(
      () => Promise.all([misconfigured.stop(), play.stop()]),
    )
    expect(misconfigured.output()).toMatch(/status 404.*Google Play/)
    expect(misconfigured.output()).not.toContain(token)
  })
})
