import { premiumStatus, type PremiumStatus } from '@vocab/core'
import { backend, failureOf, type Failure } from '@/services/backend'
import type { Billing } from '@/services/billing'
import { put } from '@/services/storage/table'
import type { Stores } from '@/stores/createStores'
import { ENTITLEMENT, LASTING_REFUSALS, RECEIPT, type Receipt } from './accountTables'

export type Verification =
  | { status: 'premium' }
  | { status: 'nothing_to_restore' }
  | { status: 'unverified'; failure: Failure }

const RECHECK_AFTER_MS = 60 * 60 * 1000

/** Paid for, and not yet answered by the server. It is verified again, never charged again. */
export const isAwaitingVerification = (receipt: Receipt | undefined): boolean =>
  receipt !== undefined && !receipt.verified && !receipt.refusal

export const statusNow = ({ saved, clock }: Stores): PremiumStatus =>
  premiumStatus(saved.readEntry(ENTITLEMENT) ?? null, clock.now())

export function isRecheckDue({ saved, clock }: Stores): boolean {
  const receipt = saved.readEntry(RECEIPT)
  const entitlement = saved.readEntry(ENTITLEMENT)
  if (!receipt?.verified || !entitlement) return receipt !== undefined
  const now = clock.now().getTime()
  const mayHaveRenewed = entitlement.premium && Date.parse(entitlement.expiresAt ?? '') <= now
  return mayHaveRenewed || Math.abs(now - Date.parse(entitlement.verifiedAt)) >= RECHECK_AFTER_MS
}

/** Asks the server, and keeps its answer. No failure takes Premium away. */
export async function verifyReceipt(
  { saved, clock }: Stores,
  billing: Billing | null,
  text: string,
): Promise<Verification> {
  const keptText = saved.readEntry(RECEIPT)?.text
  // The data may be erased, or a newer purchase made, while the call is under way.
  const isStillWanted = (): boolean => saved.readEntry(RECEIPT)?.text === keptText
  try {
    const entitlement = await backend().verifyEntitlement(text)
    if (isStillWanted()) {
      await saved.save([
        put(ENTITLEMENT, { ...entitlement, verifiedAt: clock.now().toISOString() }),
        put(RECEIPT, { text, verified: true }),
      ])
      // If this fails, the store delivers the purchase again at the next launch.
      billing?.finish(text).catch(() => undefined)
    }
    return { status: entitlement.premium ? 'premium' : 'nothing_to_restore' }
  } catch (error) {
    const failure = failureOf(error)
    const refusal = LASTING_REFUSALS.find((reason) => reason === failure.reason)
    if (refusal && isStillWanted())
      await saved.save([put(RECEIPT, { text, verified: false, refusal })])
    return { status: 'unverified', failure }
  }
}

/** Verifies the purchase that waits for it, or else the store's newest receipt. */
export async function verifyLatestReceipt(
  stores: Stores,
  billing: Billing | null,
): Promise<Verification> {
  const { saved } = stores
  const newest = await billing?.getReceipt().catch(() => null)
  const kept = saved.readEntry(RECEIPT)
  const text = isAwaitingVerification(kept) ? kept?.text : (newest ?? kept?.text)
  if (text !== undefined) return verifyReceipt(stores, billing, text)
  // With no receipt it could never be confirmed, and would hide Buy for good.
  if (statusNow(stores) === 'unconfirmed') await saved.save([put(ENTITLEMENT, null)])
  return { status: 'nothing_to_restore' }
}
