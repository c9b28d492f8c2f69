import { ApiError, PLANS, type Plan, type VerifiedEntitlement } from './index'

const PLAN_MONTHS: Record<Plan, number> = { monthly: 1, yearly: 12 }
// A test receipt is dated by the phone, whose clock may run ahead.
const CLOCK_ALLOWANCE_MS = 24 * 60 * 60_000

/** The same day and time in UTC, a month or a year on; the last day where that month is shorter. */
export function planExpiry(plan: Plan, purchasedAt: Date): Date {
  const expiry = new Date(purchasedAt)
  expiry.setUTCMonth(expiry.getUTCMonth() + PLAN_MONTHS[plan])
  const ranIntoNextMonth = expiry.getUTCDate() !== purchasedAt.getUTCDate()
  if (ranIntoNextMonth) expiry.setUTCDate(0)
  return expiry
}

export const isTestReceipt = (receipt: string): boolean => receipt.startsWith('test:')

export function verifyTestReceipt(
  receipt: string,
  { sandbox, now }: { sandbox: boolean; now: number },
): VerifiedEntitlement {
  if (!sandbox || !isTestReceipt(receipt)) throw new ApiError('receipt_unsupported')
  const [, planName, purchasedAt] = /^test:([a-z]+):([0-9]{1,15})$/.exec(receipt) ?? []
  const plan = PLANS.find((known) => known === planName)
  if (!plan || Number(purchasedAt) > now + CLOCK_ALLOWANCE_MS) throw new ApiError('invalid_receipt')
  const expiry = planExpiry(plan, new Date(Number(purchasedAt)))
  return { premium: now < expiry.getTime(), plan, expiresAt: expiry.toISOString() }
}
