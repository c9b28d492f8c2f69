import type { Plan } from '@vocab/api'
import { createStore, type StoreApi } from 'zustand'
import { backend } from '@/services/backend'
import { openBilling, type Billing, type BillingResult, type Prices } from '@/services/billing'
import { put } from '@/services/storage/table'
import type { Stores } from '@/stores/createStores'
import { RECEIPT } from './accountTables'
import {
  isAwaitingVerification,
  isRecheckDue,
  statusNow,
  verifyLatestReceipt,
  verifyReceipt,
  type Verification,
} from './receipts'

export { isTestBilling, TEST_OUTCOMES, type Prices, type TestBilling } from '@/services/billing'

export type PurchaseOutcome = Exclude<BillingResult, { status: 'success' }> | Verification

interface PurchaseState {
  prices: Prices | 'loading' | 'failed'
  verificationsUnderWay: number
}

export interface PurchaseStore {
  state: StoreApi<PurchaseState>
  billing: Billing | null
  loadPrices(): Promise<void>
  buy(plan: Plan): Promise<PurchaseOutcome>
  restore(): Promise<PurchaseOutcome>
  confirm(): Promise<PurchaseOutcome>
  /** Starts to listen to the store, and verifies the receipt again if that is due. */
  recheckQuietly(): Promise<void>
}

export function createPurchaseStore(stores: Stores, billing: Billing | null): PurchaseStore {
  const { saved } = stores
  const state = createStore<PurchaseState>(() => ({ prices: 'loading', verificationsUnderWay: 0 }))
  let isWatching = false
  let arrivals: Promise<unknown> = Promise.resolve()

  function showingProgress(verification: Promise<Verification>): Promise<Verification> {
    const count = (change: number): void =>
      state.setState((now) => ({ verificationsUnderWay: now.verificationsUnderWay + change }))
    count(1)
    return verification.finally(() => count(-1))
  }

  const confirm = (): Promise<Verification> => showingProgress(verifyLatestReceipt(stores, billing))

  async function keepAndVerify(text: string): Promise<Verification> {
    const isKept = saved.readEntry(RECEIPT)?.text === text
    if (!isKept) await saved.save([put(RECEIPT, { text, verified: false })])
    return verifyReceipt(stores, billing, text)
  }

  async function takeArrival(text: string): Promise<Verification> {
    if (statusNow(stores) !== 'active') return showingProgress(keepAndVerify(text))
    // An old purchase that was never finished must not displace the one that gives Premium.
    await backend().verifyEntitlement(text)
    await billing?.finish(text)
    return confirm()
  }

  async function conclude(request: Promise<BillingResult> | undefined): Promise<PurchaseOutcome> {
    const result = await request?.catch(() => undefined)
    if (!result) return { status: 'failed', reason: 'store_unavailable' }
    return result.status === 'success' ? showingProgress(keepAndVerify(result.receipt)) : result
  }

  return {
    state,
    billing,
    confirm,
    async loadPrices() {
      state.setState({ prices: 'loading' })
      state.setState({ prices: (await billing?.getPrices().catch(() => null)) ?? 'failed' })
    },
    buy: (plan) =>
      isAwaitingVerification(saved.readEntry(RECEIPT))
        ? confirm()
        : conclude(billing?.purchase(plan)),
    restore: () => conclude(billing?.restore()),
    async recheckQuietly() {
      if (!isWatching) {
        isWatching = true
        billing?.watchPurchases((text) => {
          arrivals = arrivals.then(() => takeArrival(text)).catch(() => undefined)
        })
      }
      if (isRecheckDue(stores) && state.getState().verificationsUnderWay === 0) await confirm()
    },
  }
}

const purchaseStores = new WeakMap<Stores, PurchaseStore>()

/** Made on first use and not with the other stores, so that start-up loads no billing and no axios. */
export function purchaseStoreOf(stores: Stores): PurchaseStore {
  const store = purchaseStores.get(stores) ?? createPurchaseStore(stores, openBilling(stores.clock))
  purchaseStores.set(stores, store)
  return store
}

export const recheckQuietly = (stores: Stores): Promise<void> =>
  purchaseStoreOf(stores).recheckQuietly()
