import type { PremiumStatus } from '@vocab/core'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { RECEIPT } from '@/stores/account/accountTables'
import { usePremiumStatus } from '@/stores/account/premium'
import {
  purchaseStoreOf,
  type Prices,
  type PurchaseOutcome,
  type PurchaseStore,
} from '@/stores/account/purchaseStore'
import { isAwaitingVerification } from '@/stores/account/receipts'
import { useEntry, useStores } from '@/stores/useStores'
import { useRequest } from '@/widgets/useRequest'

/** What the Paywall has to offer. */
export type Stage =
  'active' | 'verifying' | 'unverified' | 'unconfirmed' | 'unavailable' | 'pricesFailed' | 'selling'

export interface Paywall {
  purchases: PurchaseStore
  status: PremiumStatus
  stage: Stage
  prices: Prices | null
  /** Of the last request, or else the refusal that the kept receipt met. */
  outcome: PurchaseOutcome | null
  isBusy: boolean
  ask(request: () => Promise<PurchaseOutcome>): Promise<void>
}

export function usePaywall(): Paywall {
  const purchases = purchaseStoreOf(useStores())
  const { prices, verificationsUnderWay } = useStore(purchases.state)
  const status = usePremiumStatus()
  const receipt = useEntry(RECEIPT)
  const { running, run } = useRequest<'purchase'>()
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null)
  const isBusy = running !== null
  // A plan that looks expired may have renewed, and should not be sold twice.
  useEffect(
    () => void Promise.all([purchases.loadPrices(), purchases.recheckQuietly()]),
    [purchases],
  )

  function stageNow(): Stage {
    if (status === 'active') return 'active'
    const isUnverified = isAwaitingVerification(receipt)
    const needsServer = isUnverified || status === 'unconfirmed'
    if (verificationsUnderWay > 0 && (isBusy || needsServer)) return 'verifying'
    if (needsServer) return isUnverified ? 'unverified' : 'unconfirmed'
    if (!purchases.billing) return 'unavailable'
    return prices === 'failed' ? 'pricesFailed' : 'selling'
  }

  const refused: PurchaseOutcome | null = receipt?.refusal
    ? { status: 'unverified', failure: { reason: receipt.refusal } }
    : null
  // A retry in the background may have met a refusal since.
  const isOutdated = lastOutcome?.status === 'unverified' && refused !== null
  return {
    purchases,
    status,
    stage: stageNow(),
    prices: typeof prices === 'string' ? null : prices,
    outcome: isBusy ? null : isOutdated ? refused : (lastOutcome ?? refused),
    isBusy,
    ask: (request) => run('purchase', () => request().then(setLastOutcome)),
  }
}
