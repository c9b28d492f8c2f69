import { ApiError, type VerifiedEntitlement } from '@vocab/api'
import { isTestReceipt, verifyTestReceipt } from '@vocab/api/receipts'
import type { Logger } from 'winston'
import type { AccountStore } from '../accounts/accountStore'
import { describeError } from '../logger'
import type { Settings } from '../settings'
import { createAppStoreVerifier } from './appStore/appStoreVerifier'
import { createGooglePlayVerifier } from './googlePlay/googlePlayVerifier'

export type VerifyReceipt = (receipt: string) => Promise<VerifiedEntitlement>

// For all of a receipt's calls together. The app stops waiting after 15 s.
const STORE_DEADLINE_MS = 8000

/** Tells the store by the receipt's shape, since the endpoint takes nothing else. */
export function createReceiptVerifier(
  { billingSandbox, appStore, googlePlay }: Settings,
  accountStore: AccountStore,
  logger: Logger,
): VerifyReceipt {
  const stores = [
    {
      name: 'App Store',
      shape: /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/,
      settingNames: 'APP_STORE_ROOT_FILE and the APP_STORE_KEY settings',
      verify: appStore && createAppStoreVerifier(appStore, accountStore.now),
    },
    {
      name: 'Google Play',
      shape: /^\w[\w.-]{0,4095}$/,
      settingNames: 'PLAY_SERVICE_ACCOUNT_FILE',
      verify: googlePlay && createGooglePlayVerifier(googlePlay, accountStore),
    },
  ]

  return async (receipt) => {
    if (isTestReceipt(receipt)) {
      return verifyTestReceipt(receipt, { sandbox: billingSandbox, now: accountStore.now() })
    }
    const store = stores.find(({ shape }) => shape.test(receipt))
    if (!store) throw new ApiError('invalid_receipt')
    if (!store.verify) {
      logger.warn(`A receipt of ${store.name} was refused. Set ${store.settingNames} to verify it.`)
      throw new ApiError('receipt_unsupported')
    }
    return store.verify(receipt, AbortSignal.timeout(STORE_DEADLINE_MS)).catch((error: unknown) => {
      if (error instanceof ApiError) throw error
      logger.error('A receipt could not be verified.', {
        store: store.name,
        ...describeError(error),
      })
      throw new ApiError('store_unavailable')
    })
  }
}
