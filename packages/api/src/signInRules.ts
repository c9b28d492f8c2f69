import type { Provider } from './index'
import { cleanEmail } from './signInInput'

export const CODE_LIFETIME_MS = 10 * 60_000
export const TRIES_PER_CODE = 5
export const CODES_PER_ADDRESS = 5
/** Every request limit counts over this long, from the first request. */
export const LIMIT_WINDOW_MS = 60 * 60_000
/** A token ends when no request has carried it for this long. */
export const TOKEN_IDLE_LIFETIME_MS = 365 * 24 * 60 * 60_000

export const secondsUntil = (time: number, now: number): number =>
  Math.max(1, Math.ceil((time - now) / 1000))

export interface IdTokenClaims {
  sub: string
  email?: unknown
  email_verified?: unknown
  /** The domain whose accounts Google hosts. */
  hd?: unknown
}

const MAIL_DOMAINS_OF: Record<Provider, readonly string[]> = {
  google: ['gmail.com', 'googlemail.com'],
  apple: ['icloud.com', 'me.com', 'mac.com', 'privaterelay.appleid.com'],
}

const lowerCaseAscii = (text: string): string =>
  text.replace(/[A-Z]/g, (letter) => letter.toLowerCase())

/**
 * The address that may join an account: one whose mail the provider itself keeps. Any other was
 * verified once, perhaps years ago, and may have changed hands since.
 */
export function vouchedEmailOf(provider: Provider, claims: IdTokenClaims): string | null {
  const { email, email_verified, hd } = claims
  // Apple sends the flag as a string.
  const isVerified = email_verified === true || email_verified === 'true'
  if (!isVerified || typeof email !== 'string') return null
  // The provider vouched for these exact letters: cleaning must not turn them into someone else's.
  const vouchedFor = lowerCaseAscii(email)
  const domain = vouchedFor.split('@')[1] ?? ''
  const isAuthority =
    MAIL_DOMAINS_OF[provider].includes(domain) ||
    (provider === 'google' && typeof hd === 'string' && lowerCaseAscii(hd) === domain)
  return isAuthority && cleanEmail(email) === vouchedFor ? vouchedFor : null
}
