import { DAY_MS } from './calendar'
import type { Category, Level, Word } from './word'

const GRACE_MS = 7 * DAY_MS
const FREE_LEVELS: readonly Level[] = ['A1', 'A2']

export interface Entitlement {
  premium: boolean
  plan: string | null
  expiresAt: string | null
  verifiedAt: string
}

/** `unconfirmed` is a paid Premium whose grace has run out: it needs a connection, not a purchase. */
export type PremiumStatus = 'free' | 'active' | 'unconfirmed' | 'expired'

export function premiumStatus(entitlement: Entitlement | null, now: Date): PremiumStatus {
  if (!entitlement) return 'free'
  const { premium, expiresAt, verifiedAt } = entitlement
  if (expiresAt !== null && Date.parse(expiresAt) <= now.getTime()) return 'expired'
  if (!premium) return 'free'
  // In both directions, so that a clock set back does not stretch the grace.
  return Math.abs(now.getTime() - Date.parse(verifiedAt)) <= GRACE_MS ? 'active' : 'unconfirmed'
}

export type Gated =
  | Level
  | Pick<Category, 'premium'>
  | Pick<Word, 'level' | 'source'>
  | 'favorites'
  | 'changeLanguages'

/** The one access rule. Every screen, link and session asks it. */
export function isUnlocked(subject: Gated, premium: boolean): boolean {
  if (premium) return true
  if (typeof subject === 'string') return FREE_LEVELS.includes(subject as Level)
  if ('premium' in subject) return !subject.premium
  return subject.source === 'core' && FREE_LEVELS.includes(subject.level)
}
