import type { Plan } from '@vocab/api'
import { backend, failureOf, type Failure } from '@/services/backend'
import { openStore, type BillingResult, type TestOutcome } from '@/services/billing'
import { put } from '@/services/storage/table'
import type { Stores } from '../createStores'
import { useEntry } from '../useStores'
import { ENTITLEMENT, RECEIPT } from './accountTables'

export { isTestBilling, TEST_OUTCOMES, type TestOutcome } from '@/services/billing'

const RECHECK_AFTER_MS = 60 * 60 * 1000

export type PurchaseOutcome = BillingResult | { status: 'unverified'; reason: Failure }

export const canBuy = (): boolean => openStore() !== null

export const useHasUnverifiedPurchase = (): boolean => useEntry(RECEIPT)?.verified === false

/** Asks the server about the kept receipt. A failure changes nothing. */
export async function verifyPurchase(stores: Stores): Promise<PurchaseOutcome> {
  const kept = stores.saved.readEntry(RECEIPT)
  try {
    const text = (await openStore()?.getReceipt()) ?? kept?.text
    if (text === undefined) return { status: 'nothing_to_restore' }
    const entitlement = await backend().verifyEntitlement(text)
    // The data may have been erased, or a newer purchase made, while the call was under way.
    if (stores.saved.readEntry(RECEIPT)?.text === kept?.text) {
      await stores.saved.save([
        put(ENTITLEMENT, { ...entitlement, verifiedAt: stores.clock.now().toISOString() }),
        put(RECEIPT, { text, verified: true }),
      ])
    }
    return entitlement.premium
      ? { status: 'success', receipt: text }
      : { status: 'nothing_to_restore' }
  } catch (error) {
    return { status: 'unverified', reason: failureOf(error) }
  }
}

async function conclude(
  stores: Stores,
  request: Promise<BillingResult> | undefined,
): Promise<PurchaseOutcome> {
  const result = await request?.catch(() => undefined)
  if (!result) return { status: 'failed', reason: 'store_unavailable' }
  if (result.status !== 'success') return result
  await stores.saved.save([put(RECEIPT, { text: result.receipt, verified: false })])
  return verifyPurchase(stores)
}

/** A purchase that is paid but not yet verified is verified again, never charged again. */
export const purchase = (
  stores: Stores,
  plan: Plan,
  testOutcome: TestOutcome,
): Promise<PurchaseOutcome> =>
  stores.saved.readEntry(RECEIPT)?.verified === false
    ? verifyPurchase(stores)
    : conclude(stores, openStore(testOutcome)?.purchase(plan))

export const restore = (stores: Stores, testOutcome: TestOutcome): Promise<PurchaseOutcome> =>
  conclude(stores, openStore(testOutcome)?.restore())

export async function recheckQuietly(stores: Stores): Promise<void> {
  const receipt = stores.saved.readEntry(RECEIPT)
  const age = Math.abs(
    stores.clock.now().getTime() -
      Date.parse(stores.saved.readEntry(ENTITLEMENT)?.verifiedAt ?? ''),
  )
  if (receipt && !(receipt.verified && age < RECHECK_AFTER_MS)) await verifyPurchase(stores)
}
