import { buildSettings } from '../appSettings'
import type { Clock } from '../clock'
import type { Billing } from './billing'
import { createTestBilling } from './testBilling'

export type { Billing, BillingResult, Prices } from './billing'
export { isTestBilling, TEST_OUTCOMES, type TestBilling } from './testBilling'

/** This build's store, or null if it has none. An adapter for a real store plugs in here. */
export const openBilling = (clock: Clock): Billing | null =>
  buildSettings().billing === 'test' ? createTestBilling(clock) : null
