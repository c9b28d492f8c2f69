import type { Plan, VerifiedEntitlement } from '@vocab/api'

/**
 * Asks one store about its receipt. It throws an ApiError only when the receipt is at fault. Any
 * other error means that the store gave no answer that can be trusted.
 */
export type StoreVerifier = (receipt: string, deadline: AbortSignal) => Promise<VerifiedEntitlement>

/** The log shows its `code`, such as `status 401`, and never the reply's text. */
export class UnusableStoreReply extends Error {
  override readonly name = 'UnusableStoreReply'

  constructor(readonly code: string) {
    super(code)
  }
}

export interface Subscription {
  plan: Plan
  /** Whether the store's state for it gives access until `endsAt`. */
  isInGoodStanding: boolean
  /** Milliseconds since 1970, or NaN where the store names no time. */
  endsAt: number
}

export function entitlementOf(
  { plan, isInGoodStanding, endsAt }: Subscription,
  now: number,
): VerifiedEntitlement {
  if (Number.isNaN(endsAt)) {
    if (isInGoodStanding) throw new UnusableStoreReply('no expiry')
    return { premium: false, plan, expiresAt: null }
  }
  // A refund or a hold ends access now, whatever date was paid for.
  const expiry = isInGoodStanding ? endsAt : Math.min(endsAt, now)
  return { premium: now < expiry, plan, expiresAt: new Date(expiry).toISOString() }
}
