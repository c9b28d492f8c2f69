import type { Provider, SignIn } from '@vocab/api'
import type { LangCode } from '@vocab/core'
import { backend } from '@/services/backend'
import { requestIdToken } from '@/services/openId'
import { tokenVault } from '@/services/tokenVault'
import type { Stores } from '../createStores'
import { profileChange } from '../preferences'
import { PROFILE } from '../tables'

export { failureOf, type Failure } from '@/services/backend'
export { configuredProviders, handBackAnswer } from '@/services/openId'

async function linkProfile(stores: Stores, { userId, token }: SignIn): Promise<void> {
  await tokenVault.write(token)
  await stores.saved.save([profileChange(stores, { userId })])
}

export const requestCode = async (email: string, lang: LangCode): Promise<void> =>
  backend().requestCode(email, lang)

export const signInWithCode = async (stores: Stores, email: string, code: string): Promise<void> =>
  linkProfile(stores, await backend().verifyCode(email, code))

/** Does nothing if the learner closes the provider's page. */
export async function signInWithProvider(stores: Stores, provider: Provider): Promise<void> {
  const idToken = await requestIdToken(provider)
  if (idToken === null) return
  await linkProfile(stores, await backend().signInWithProvider(provider, idToken))
}

export async function signOut(stores: Stores): Promise<void> {
  await tokenVault.remove()
  await stores.saved.save([profileChange(stores, { userId: null })])
}

/** The system's backup brings a profile to a new phone, but never its token. */
export async function signOutIfTokenIsGone(stores: Stores): Promise<void> {
  if (!stores.saved.readEntry(PROFILE)?.userId) return
  // A keychain that cannot be read now may still hold it.
  if ((await tokenVault.read().catch(() => undefined)) !== null) return
  await stores.saved.save([profileChange(stores, { userId: null })])
}

export async function eraseDevice({ saved }: Stores): Promise<void> {
  await saved.replaceAll({})
  await tokenVault.remove()
}

/** The server goes first: if it fails, nothing on the device has changed. */
export async function deleteAccount(stores: Stores): Promise<void> {
  await backend().deleteAccount()
  await eraseDevice(stores)
}
