import { cleanEmail } from './signInInput'

export const CODE_LIFETIME_MS = 10 * 60_000
export const TRIES_PER_CODE = 5
export const CODES_PER_ADDRESS = 5
/** Every request limit counts over this long, from the first request. */
export const LIMIT_WINDOW_MS = 60 * 60_000

export interface IdTokenClaims {
  sub: string
  email?: unknown
  email_verified?: unknown
}

/** The address that a provider vouches for, which alone may join an account. */
export function verifiedEmailOf({ email, email_verified }: IdTokenClaims): string | null {
  // Apple sends the flag as a string.
  const isVerified = email_verified === true || email_verified === 'true'
  if (!isVerified || typeof email !== 'string') return null
  // The provider vouched for these exact letters: cleaning must not turn them into someone else's.
  const vouchedFor = email.replace(/[A-Z]/g, (letter) => letter.toLowerCase())
  return cleanEmail(email) === vouchedFor ? vouchedFor : null
}
