import type { Provider, SignIn } from '@vocab/api'
import type { LangCode } from '@vocab/core'
import { backend } from '@/services/backend'
import { requestIdToken } from '@/services/openId'
import { tokenVault } from '@/services/tokenVault'
import { profileChange } from './profileStore'
import { eraseStorage, save } from './savedStore'

export { failureOf, type Failure } from '@/services/backend'
export { configuredProviders, handBackAnswer } from '@/services/openId'

async function linkProfile({ userId, token }: SignIn): Promise<void> {
  await tokenVault.write(token)
  await save([profileChange({ userId })])
}

export const requestCode = async (email: string, lang: LangCode): Promise<void> =>
  backend().requestCode(email, lang)

export const signInWithCode = async (email: string, code: string): Promise<void> =>
  linkProfile(await backend().verifyCode(email, code))

/** Does nothing if the learner closes the provider's page. */
export async function signInWithProvider(provider: Provider): Promise<void> {
  const idToken = await requestIdToken(provider)
  if (idToken !== null) await linkProfile(await backend().signInWithProvider(provider, idToken))
}

export async function signOut(): Promise<void> {
  await tokenVault.remove()
  await save([profileChange({ userId: null })])
}

export async function eraseDevice(): Promise<void> {
  await eraseStorage()
  await tokenVault.remove()
}

/** The server goes first: if it fails, nothing on the device has changed. */
export async function deleteAccount(): Promise<void> {
  await backend().deleteAccount()
  await eraseDevice()
}
