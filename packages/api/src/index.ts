import type { LangCode } from '@vocab/core'

export { CODE_LENGTH, MAX_TYPED_LENGTH, cleanCode, cleanEmail } from './signInInput'

export const PROVIDERS = ['google', 'apple'] as const
export type Provider = (typeof PROVIDERS)[number]

export const PLANS = ['monthly', 'yearly'] as const
export type Plan = (typeof PLANS)[number]

export interface SignIn {
  userId: string
  token: string
}

export interface VerifiedEntitlement {
  premium: boolean
  plan: Plan | null
  expiresAt: string | null
}

/** The endpoints. A call that fails rejects with an ApiError. */
export interface Api {
  requestCode(email: string, lang: LangCode): Promise<void>
  verifyCode(email: string, code: string): Promise<SignIn>
  /** The provider was given the nonce's SHA-256, so whoever reads the id token cannot use it. */
  signInWithProvider(provider: Provider, idToken: string, nonce?: string): Promise<SignIn>
  /** It names the token, because a device that was offline ends one that it no longer uses. */
  signOut(token: string): Promise<void>
  deleteAccount(): Promise<void>
  verifyEntitlement(receipt: string): Promise<VerifiedEntitlement>
}

/** Why the server said no, with the HTTP status of each. The app words them for the learner. */
export const REFUSAL_STATUS = {
  bad_request: 400,
  invalid_email: 400,
  invalid_code: 400,
  wrong_code: 401,
  code_used: 401,
  invalid_id_token: 401,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  invalid_receipt: 422,
  receipt_unsupported: 422,
  provider_unavailable: 422,
  too_many_tries: 429,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  store_unavailable: 503,
} as const

export type Refusal = keyof typeof REFUSAL_STATUS
export type FailureReason = Refusal | 'timeout' | 'unreachable' | 'insecure_url' | 'no_server'

export class ApiError extends Error {
  constructor(
    readonly reason: FailureReason,
    /** With `rate_limited`: how long until the limit lifts. */
    readonly retryAfterSeconds?: number,
  ) {
    super(reason)
  }
}

/** A receipt of the test store. Only a server in sandbox mode honours it. */
export const testReceipt = (plan: Plan, purchasedAt: Date): string =>
  `test:${plan}:${purchasedAt.getTime()}`
