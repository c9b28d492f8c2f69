import { testReceipt } from '@vocab/api'
import { createFakeApi, type FakeApi } from '@vocab/api/fake'
import {
  APPROVAL_DELAY_MS,
  createTestBilling,
  type TestBilling,
} from '@/services/billing/testBilling'
import { put } from '@/services/storage/table'
import { eraseDevice } from '@/stores/account/accountActions'
import { RECEIPT } from '@/stores/account/accountTables'
import { createPurchaseStore, type PurchaseStore } from '@/stores/account/purchaseStore'
import { statusNow } from '@/stores/account/receipts'
import type { Stores } from '@/stores/createStores'
import { installAndOnboard, pass, relaunch } from './support/accountDevice'

let mockApi: FakeApi
jest.mock('@vocab/api/client', () => ({ createApiClient: () => mockApi }))
jest.useFakeTimers()

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE

let stores: Stores
let billing: TestBilling
let purchases: PurchaseStore
let charges: jest.SpyInstance
let finishes: jest.SpyInstance

async function open(opening: Promise<Stores>) {
  stores = await opening
  billing = createTestBilling(stores.clock)
  charges = jest.spyOn(billing, 'purchase')
  finishes = jest.spyOn(billing, 'finish')
  purchases = createPurchaseStore(stores, billing)
  await purchases.recheckQuietly()
  await pass()
}
const restart = () => open(relaunch())
const skip = (ms: number) => jest.setSystemTime(Date.now() + ms)

beforeEach(() => {
  jest.setSystemTime(new Date('2030-03-01T12:00:00Z'))
  mockApi = createFakeApi()
  return open(installAndOnboard())
})

test.each(['unreachable', 'timeout', 'store_unavailable', 'server_error', 'rate_limited'] as const)(
  'after %s a purchase is not charged again, and is finished only once it is verified',
  async (reason) => {
    mockApi.behaviour = reason
    const unverified = { status: 'unverified', failure: { reason } }
    expect(await purchases.buy('yearly')).toMatchObject(unverified)
    expect(await purchases.buy('monthly')).toMatchObject(unverified)
    expect(charges).toHaveBeenCalledTimes(1)
    expect(finishes).not.toHaveBeenCalled()

    await restart()
    expect(statusNow(stores)).toBe('free')
    expect(finishes).not.toHaveBeenCalled()

    mockApi.behaviour = 'succeed'
    await restart()
    expect(statusNow(stores)).toBe('active')
    expect(finishes).toHaveBeenCalledWith(await billing.getReceipt())

    await restart()
    expect(finishes).not.toHaveBeenCalled()
  },
)

test.each(['invalid_receipt', 'receipt_unsupported', 'too_large'] as const)(
  'a receipt refused with %s keeps its reason, is not finished, and does not block buying',
  async (reason) => {
    mockApi.behaviour = reason
    await purchases.buy('monthly')
    mockApi.behaviour = 'unreachable'
    await restart()
    expect(stores.saved.readEntry(RECEIPT)).toMatchObject({ refusal: reason })
    expect(finishes).not.toHaveBeenCalled()

    mockApi.behaviour = 'succeed'
    expect(await purchases.buy('yearly')).toEqual({ status: 'premium' })
    expect(charges).toHaveBeenCalledTimes(1)
  },
)

test('a receipt that a misconfigured server refused counts once the server is mended', async () => {
  mockApi.behaviour = 'receipt_unsupported'
  await purchases.buy('monthly')
  mockApi.behaviour = 'succeed'
  await restart()
  expect(statusNow(stores)).toBe('active')
})

test.each(['store_unavailable', 'invalid_receipt'] as const)(
  '%s takes no Premium away',
  async (reason) => {
    await purchases.buy('monthly')
    skip(6 * DAY)
    mockApi.behaviour = reason
    await restart()
    expect(statusNow(stores)).toBe('active')
  },
)

test('a pending purchase gives nothing until it is approved', async () => {
  billing.outcome.setState('pending', true)
  expect(await purchases.buy('monthly')).toEqual({ status: 'pending' })
  await pass(APPROVAL_DELAY_MS - 1)
  expect(statusNow(stores)).toBe('free')
  await pass()
  expect(statusNow(stores)).toBe('active')
  expect(finishes).toHaveBeenCalledTimes(1)
})

test.each(['pending', 'interrupted'] as const)(
  'a purchase that was %s arrives at launch',
  async (outcome) => {
    billing.outcome.setState(outcome, true)
    await purchases.buy('monthly')
    await pass()
    expect(statusNow(stores)).toBe('free')
    await restart()
    expect(statusNow(stores)).toBe('active')
    expect(finishes).toHaveBeenCalledTimes(1)
  },
)

test('old and forged purchases that arrive do not displace the one that gives Premium', async () => {
  await purchases.buy('yearly')
  const kept = stores.saved.readEntry(RECEIPT)
  const expired = testReceipt('monthly', new Date(Date.now() - 90 * DAY))
  billing.watchPurchases = (onPurchase) => ['test:forged', expired].forEach(onPurchase)
  await createPurchaseStore(stores, billing).recheckQuietly()
  await pass()
  expect([statusNow(stores), stores.saved.readEntry(RECEIPT)]).toEqual(['active', kept])
  expect(finishes).toHaveBeenCalledWith(expired)
  expect(finishes).not.toHaveBeenCalledWith('test:forged')
})

test('a renewal is looked for as soon as the period ends, however recent the last check', async () => {
  await purchases.buy('monthly')
  skip(31 * DAY - 5 * MINUTE)
  await restart()
  skip(10 * MINUTE)
  expect(statusNow(stores)).toBe('expired')
  billing.getReceipt = async () => testReceipt('monthly', new Date())
  await purchases.recheckQuietly()
  expect(statusNow(stores)).toBe('active')
})

test('a store that is out of reach fails in words, and the kept receipt is still confirmed', async () => {
  await purchases.buy('yearly')
  skip(8 * DAY)
  const fail = () => Promise.reject(new Error('No store'))
  Object.assign(billing, {
    getPrices: fail,
    purchase: fail,
    restore: fail,
    getReceipt: fail,
    finish: fail,
  })
  await purchases.loadPrices()
  expect(purchases.state.getState().prices).toBe('failed')
  expect(await purchases.restore()).toEqual({ status: 'failed', reason: 'store_unavailable' })
  expect(statusNow(stores)).toBe('unconfirmed')
  expect(await purchases.confirm()).toEqual({ status: 'premium' })
})

test('Premium whose receipt is lost does not wait for ever to be confirmed', async () => {
  await purchases.buy('yearly')
  skip(8 * DAY)
  await stores.saved.save([put(RECEIPT, null)])
  billing.getReceipt = async () => null
  expect(await purchases.confirm()).toEqual({ status: 'nothing_to_restore' })
  expect(statusNow(stores)).toBe('free')
})

test('an answer that comes after the data was erased is not kept, and the store tells again', async () => {
  const { verifyEntitlement } = mockApi
  mockApi.verifyEntitlement = (receipt) =>
    eraseDevice(stores).then(() => verifyEntitlement(receipt))
  await purchases.buy('yearly')
  expect(statusNow(stores)).toBe('free')
  mockApi.verifyEntitlement = verifyEntitlement
  await restart()
  expect(statusNow(stores)).toBe('active')
})
