import { ApiError } from '@vocab/api'
import type { AppStoreSettings } from '../../settings/storeSettings'
import { UnusableStoreReply, entitlementOf, type StoreVerifier } from '../storeVerifier'
import { createSignedDataReader } from './signedData'
import { fetchSubscriptionStatus } from './subscriptionStatus'

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 }

/**
 * The receipt is a signed transaction. It only proves which subscription is meant: renewals,
 * refunds and changes of plan come later, so the answer is from that subscription's status now.
 */
export function createAppStoreVerifier(
  settings: AppStoreSettings,
  now: () => number,
): StoreVerifier {
  const { appId, planByProductId, apiUrlByEnvironment } = settings
  const readSignedData = createSignedDataReader(settings.roots)

  return async (receipt, deadline) => {
    const shown = await readSignedData(receipt).catch(() => undefined)
    const apiUrl = apiUrlByEnvironment.get(shown?.environment)
    const isOurs = shown?.bundleId === appId && planByProductId.has(shown.productId)
    if (!isOurs || !apiUrl || typeof shown.originalTransactionId !== 'string') {
      throw new ApiError('invalid_receipt')
    }

    const { originalTransactionId } = shown
    const { status, signedTransactionInfo, signedRenewalInfo } = await fetchSubscriptionStatus(
      settings,
      { apiUrl, originalTransactionId, now: now(), deadline },
    )
    if (!Object.values(STATUS).includes(status)) throw new UnusableStoreReply('unknown status')
    const latest = await readSignedData(signedTransactionInfo)
    if (latest.bundleId !== appId || latest.originalTransactionId !== originalTransactionId) {
      throw new UnusableStoreReply('another subscription')
    }
    const plan = planByProductId.get(latest.productId)
    if (!plan) throw new ApiError('invalid_receipt')

    const isInGrace = status === STATUS.gracePeriod
    const paidUntil = isInGrace
      ? (await readSignedData(signedRenewalInfo)).gracePeriodExpiresDate
      : latest.expiresDate
    const isWithdrawn = latest.revocationDate !== undefined || latest.isUpgraded === true
    const isInGoodStanding = (status === STATUS.active || isInGrace) && !isWithdrawn
    const endsAt = Number(latest.revocationDate ?? paidUntil)
    return entitlementOf({ plan, isInGoodStanding, endsAt }, now())
  }
}
