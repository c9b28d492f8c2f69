import { backend } from '@/services/backend'
import { endRetiredTokens, retireToken } from '@/services/retiredTokens'
import { put } from '@/services/storage/table'
import { tokenVault } from '@/services/tokenVault'
import type { Stores } from '@/stores/createStores'
import { profileChange } from '@/stores/preferences'
import { PROFILE } from '@/stores/tables'
import { SIGNED_IN_AS } from './accountTables'

export { failureOf, type Failure } from '@/services/backend'

const unlinkProfile = (stores: Stores): Promise<void> =>
  stores.saved.save([profileChange(stores, { userId: null }), put(SIGNED_IN_AS, null)])

async function giveUpToken(): Promise<void> {
  // An entry that can no longer be decrypted can still be removed.
  const token = await tokenVault.read().catch(() => null)
  if (token !== null) await retireToken(token)
  await tokenVault.remove()
}

export async function signOut(stores: Stores): Promise<void> {
  await giveUpToken()
  await unlinkProfile(stores)
}

/** The system's backup brings a profile to a new phone, but never its token. */
export async function signOutIfTokenIsGone(stores: Stores): Promise<void> {
  if (!stores.saved.readEntry(PROFILE)?.userId) return
  // A keychain that cannot be read now may still hold it.
  if ((await tokenVault.read().catch(() => undefined)) === null) await unlinkProfile(stores)
}

/** Completes a sign-out that was made offline, or cut short. */
export async function completeSignOuts(stores: Stores): Promise<void> {
  await Promise.all([signOutIfTokenIsGone(stores), endRetiredTokens()])
}

export async function eraseDevice({ saved }: Stores): Promise<void> {
  await saved.replaceAll({})
  await giveUpToken()
}

/** The server goes first: if it fails, nothing on the device has changed. */
export async function deleteAccount({ saved }: Stores): Promise<void> {
  // A locked keychain fails here, and does not pass for a sign-in that has ended.
  await tokenVault.read()
  await backend().deleteAccount()
  await saved.replaceAll({})
  await tokenVault.remove()
}
