import { ApiError } from '@vocab/api'
import type { AccountStore } from '../../accounts/accountStore'
import type { GooglePlaySettings } from '../../settings/storeSettings'
import { UnusableStoreReply, entitlementOf, type StoreVerifier } from '../storeVerifier'
import { createPlayApi } from './playApi'
import { isReplaced, markReplaced } from './replacedPurchases'

interface PurchaseReply {
  subscriptionState?: string
  acknowledgementState?: string
  linkedPurchaseToken?: string
  lineItems?: { productId?: string; expiryTime?: string }[]
  error?: { errors?: { reason?: string }[] }
}

const STANDING_BY_STATE: Record<string, 'good' | 'lapsed' | 'unpaid'> = {
  SUBSCRIPTION_STATE_ACTIVE: 'good',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'good',
  // It will not renew, but is paid for until it expires.
  SUBSCRIPTION_STATE_CANCELED: 'good',
  SUBSCRIPTION_STATE_PAUSED: 'lapsed',
  SUBSCRIPTION_STATE_ON_HOLD: 'lapsed',
  SUBSCRIPTION_STATE_EXPIRED: 'lapsed',
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
  SUBSCRIPTION_STATE_UNSPECIFIED: 'unpaid',
}
const BAD_TOKEN_STATUSES = [400, 404]
const EXPIRED_LONG_AGO_STATUS = 410

function failureOf(status: number, { error }: PurchaseReply): Error {
  // That one is about our APP_ID, and says nothing of the learner's purchase.
  const isOurFault = error?.errors?.[0]?.reason === 'applicationNotFound'
  return BAD_TOKEN_STATUSES.includes(status) && error && !isOurFault
    ? new ApiError('invalid_receipt')
    : new UnusableStoreReply(`status ${status}`)
}

/** The receipt is a purchase token, which stays the same through renewals. */
export function createGooglePlayVerifier(
  settings: GooglePlaySettings,
  store: AccountStore,
): StoreVerifier {
  const callPlayApi = createPlayApi(settings, store.now)

  // Google refunds a purchase that is not acknowledged within three days.
  async function acknowledge(productId: string, token: string, signal: AbortSignal): Promise<void> {
    const response = await callPlayApi(`subscriptions/${productId}/tokens/${token}:acknowledge`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
      signal,
    })
    await response.body?.cancel()
    if (!response.ok) throw new UnusableStoreReply(`acknowledgement status ${response.status}`)
  }

  return async (token, deadline) => {
    const response = await callPlayApi(`subscriptionsv2/tokens/${token}`, { signal: deadline })
    const purchase: PurchaseReply = await response.json().catch(() => ({}))
    if (response.status === EXPIRED_LONG_AGO_STATUS) {
      return { premium: false, plan: null, expiresAt: null }
    }
    if (!response.ok) throw failureOf(response.status, purchase)
    const standing = STANDING_BY_STATE[purchase.subscriptionState ?? '']
    if (!standing || !purchase.lineItems) throw new UnusableStoreReply('unknown state')

    // A change of plan that waits for the next renewal lists both plans, one with no expiry yet.
    const [item] = purchase.lineItems
      .flatMap(({ productId = '', expiryTime = '' }) => {
        const plan = settings.planByProductId.get(productId)
        return plan ? [{ productId, plan, endsAt: Date.parse(expiryTime) }] : []
      })
      .sort((first, second) => (second.endsAt || 0) - (first.endsAt || 0))
    if (!item) throw new ApiError('invalid_receipt')
    if (standing === 'unpaid') return { premium: false, plan: item.plan, expiresAt: null }

    if (purchase.linkedPurchaseToken) await markReplaced(store, purchase.linkedPurchaseToken)
    const isInGoodStanding = standing === 'good' && !(await isReplaced(store, token))
    const entitlement = entitlementOf({ ...item, isInGoodStanding }, store.now())
    if (entitlement.premium && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await acknowledge(item.productId, token, deadline)
    }
    return entitlement
  }
}
