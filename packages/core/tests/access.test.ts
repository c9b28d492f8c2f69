import { isUnlocked, premiumStatus, type Gated } from '../src'
import { NOW } from './support'

const daysFromNow = (days: number) => new Date(NOW.getTime() + days * 86_400_000).toISOString()

test.each([
  [true, 30, 0, 'active'],
  [true, 30, -7, 'active'],
  [true, 30, -7.001, 'unconfirmed'],
  [true, 30, 8, 'unconfirmed'],
  [true, 0, 0, 'expired'],
  [false, -1, 0, 'expired'],
  [false, 30, 0, 'free'],
])(
  'premium %s, expiring in %d days and verified in %d, is %s',
  (premium, expiry, verified, status) => {
    const entitlement = {
      premium,
      plan: 'monthly',
      expiresAt: daysFromNow(expiry),
      verifiedAt: daysFromNow(verified),
    }
    expect(premiumStatus(entitlement, NOW)).toBe(status)
  },
)

test.each<[Gated, boolean]>([
  ['A2', true],
  ['B1', false],
  ['favorites', false],
  ['changeLanguages', false],
  [{ premium: false }, true],
  [{ premium: true }, false],
  [{ level: 'A2', source: 'core' }, true],
  [{ level: 'A2', source: 'exam:goethe' }, false],
  [{ level: 'C1', source: 'core' }, false],
])('%j is free: %s', (subject, isFree) => {
  expect([isUnlocked(subject, false), isUnlocked(subject, true)]).toEqual([isFree, true])
})
