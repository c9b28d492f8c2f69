import type { Plan } from '@vocab/api'
import { backend, failureOf, type Failure } from '@/services/backend'
import { openStore, type BillingResult, type TestOutcome } from '@/services/billing'
import { now } from '@/services/clock'
import { put } from '@/services/storage/table'
import { ENTITLEMENT, RECEIPT } from '@/services/storage/tables'
import { readEntry, save, useEntry } from './savedStore'

export { isTestBilling, TEST_OUTCOMES, type TestOutcome } from '@/services/billing'

const RECHECK_AFTER_MS = 60 * 60 * 1000

export type PurchaseOutcome = BillingResult | { status: 'unverified'; reason: Failure }

export const canBuy = (): boolean => openStore() !== null

export const useHasUnverifiedPurchase = (): boolean => useEntry(RECEIPT)?.verified === false

/** Asks the server about the kept receipt. A failure changes nothing. */
export async function verifyPurchase(): Promise<PurchaseOutcome> {
  const kept = readEntry(RECEIPT)
  try {
    const text = (await openStore()?.getReceipt()) ?? kept?.text
    if (text === undefined) return { status: 'nothing_to_restore' }
    const entitlement = await backend().verifyEntitlement(text)
    // The data may have been erased, or a newer purchase made, while the call was under way.
    if (readEntry(RECEIPT)?.text === kept?.text) {
      await save([
        put(ENTITLEMENT, { ...entitlement, verifiedAt: now().toISOString() }),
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

async function conclude(request: Promise<BillingResult> | undefined): Promise<PurchaseOutcome> {
  const result = await request?.catch(() => undefined)
  if (!result) return { status: 'failed', reason: 'store_unavailable' }
  if (result.status !== 'success') return result
  await save([put(RECEIPT, { text: result.receipt, verified: false })])
  return verifyPurchase()
}

/** A purchase that is paid but not yet verified is verified again, never charged again. */
export const purchase = (plan: Plan, testOutcome: TestOutcome): Promise<PurchaseOutcome> =>
  readEntry(RECEIPT)?.verified === false
    ? verifyPurchase()
    : conclude(openStore(testOutcome)?.purchase(plan))

export const restore = (testOutcome: TestOutcome): Promise<PurchaseOutcome> =>
  conclude(openStore(testOutcome)?.restore())

export async function recheckQuietly(): Promise<void> {
  const receipt = readEntry(RECEIPT)
  const age = Math.abs(now().getTime() - Date.parse(readEntry(ENTITLEMENT)?.verifiedAt ?? ''))
  if (receipt && !(receipt.verified && age < RECHECK_AFTER_MS)) await verifyPurchase()
}
