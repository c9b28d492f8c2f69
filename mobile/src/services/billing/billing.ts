import type { Plan } from '@vocab/api'

export type BillingResult =
  | { status: 'success'; receipt: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'declined' | 'store_unavailable' }
  | { status: 'nothing_to_restore' }

/** What the app needs of a store. */
export interface Billing {
  purchase(plan: Plan): Promise<BillingResult>
  restore(): Promise<BillingResult>
  /** The store's newest receipt, which changes when a plan renews. */
  getReceipt(): Promise<string | null>
}
