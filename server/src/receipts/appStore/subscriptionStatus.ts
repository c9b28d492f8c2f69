import { ApiError } from '@vocab/api'
import { SignJWT } from 'jose'
import type { AppStoreSettings } from '../../settings/storeSettings'
import { UnusableStoreReply } from '../storeVerifier'

export interface SubscriptionStatus {
  status: number
  originalTransactionId: string
  signedTransactionInfo: string
  signedRenewalInfo: string
}

interface StatusReply {
  data?: { lastTransactions?: SubscriptionStatus[] }[]
  errorCode?: number
}

export interface StatusRequest {
  apiUrl: string
  originalTransactionId: string
  now: number
  deadline: AbortSignal
}

const BEARER_LIFETIME_SECONDS = 300
// Apple's other 404s are passing, or mean that our own settings are wrong.
const UNKNOWN_TRANSACTION_CODES = [4040005, 4040010]

function signBearer(
  { key, keyId, issuerId, appId }: AppStoreSettings,
  now: number,
): Promise<string> {
  const issuedAt = Math.floor(now / 1000)
  return new SignJWT({ bid: appId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + BEARER_LIFETIME_SECONDS)
    .sign(key)
}

/** The App Store Server API's "Get All Subscription Statuses", for one subscription. */
export async function fetchSubscriptionStatus(
  settings: AppStoreSettings,
  { apiUrl, originalTransactionId, now, deadline }: StatusRequest,
): Promise<SubscriptionStatus> {
  const path = `/inApps/v1/subscriptions/${encodeURIComponent(originalTransactionId)}`
  const response = await fetch(apiUrl + path, {
    headers: { Authorization: `Bearer ${await signBearer(settings, now)}` },
    signal: deadline,
  })
  const { data = [], errorCode = 0 }: StatusReply = await response.json().catch(() => ({}))
  if (UNKNOWN_TRANSACTION_CODES.includes(errorCode)) throw new ApiError('invalid_receipt')
  if (!response.ok) throw new UnusableStoreReply(`status ${response.status}`)
  const status = data
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId)
  if (!status) throw new UnusableStoreReply('no status')
  return status
}
