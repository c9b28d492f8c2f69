import { buildSettings } from '../appSettings'
import type { Billing } from './billing'
import { createTestBilling, type TestOutcome } from './testBilling'

export type { Billing, BillingResult } from './billing'
export { TEST_OUTCOMES, type TestOutcome } from './testBilling'

export const isTestBilling = (): boolean => buildSettings().billing === 'test'

/** This build's store, or null if it has none. An adapter for a real store plugs in here. */
export const openStore = (testOutcome: TestOutcome = 'success'): Billing | null =>
  isTestBilling() ? createTestBilling(testOutcome) : null
