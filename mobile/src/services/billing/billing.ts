import type { Plan } from '@vocab/api'

export type BillingResult =
  | { status: 'success'; receipt: string }
  /** It waits for a parent or a slow payment. If it goes through, `watchPurchases` tells. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'declined' | 'store_unavailable' }
  | { status: 'nothing_to_restore' }

/** As the store words them, in the learner's currency. */
export type Prices = Record<Plan, string>

/** What the app needs of a store. A call that rejects counts as the store being out of reach. */
export interface Billing {
  getPrices(): Promise<Prices>
  purchase(plan: Plan): Promise<BillingResult>
  restore(): Promise<BillingResult>
  /** The store's newest receipt, which changes when a plan renews. */
  getReceipt(): Promise<string | null>
  /** Tells of each paid purchase that is not finished: those that wait now, and those that come. */
  watchPurchases(onPurchase: (receipt: string) => void): void
  /** Called once the server has verified the receipt, and perhaps again after that. */
  finish(receipt: string): Promise<void>
}
