import { ApiError, cleanCode, cleanEmail, type Provider, type SignIn } from '@vocab/api'
import { CODE_LIFETIME_MS } from '@vocab/api/signInRules'
import type { LangCode } from '@vocab/core'
import { backend } from '@/services/backend'
import { addressIn, askProvider } from '@/services/openId'
import { retireToken } from '@/services/retiredTokens'
import { put } from '@/services/storage/table'
import { tokenVault } from '@/services/tokenVault'
import type { Stores } from '@/stores/createStores'
import { profileChange } from '@/stores/preferences'
import { PROFILE } from '@/stores/tables'
import { SENT_CODE, SIGNED_IN_AS, type SentCode, type SignedInAs } from './accountTables'

export { configuredProviders, handBackAnswer, linkToPhoneApp } from '@/services/openId'

/** The address whose code can still be entered, also after a restart. */
export const addressAwaitingCode = (sent: SentCode | undefined, now: Date): string | null =>
  sent && now.getTime() - Date.parse(sent.sentAt) < CODE_LIFETIME_MS ? sent.email : null

export function requireAddress(typed: string): string {
  const email = cleanEmail(typed)
  if (email === null) throw new ApiError('invalid_email')
  return email
}

export async function sendCode(
  { saved, clock }: Stores,
  email: string,
  lang: LangCode,
): Promise<void> {
  await backend().requestCode(email, lang)
  // The data may have been erased while the call was under way.
  if (!saved.readEntry(PROFILE)) return
  await saved.save([put(SENT_CODE, { email, sentAt: clock.now().toISOString() })])
}

/** A reply that comes after the learner has gone on without an account signs nobody in. */
async function linkProfile(
  stores: Stores,
  { userId, token, ...who }: SignIn & SignedInAs,
  abandoned: AbortSignal,
): Promise<void> {
  if (abandoned.aborted) {
    await retireToken(token)
    return stores.saved.save([put(SENT_CODE, null)])
  }
  await tokenVault.write(token)
  await stores.saved.save([
    profileChange(stores, { userId }),
    put(SIGNED_IN_AS, who),
    put(SENT_CODE, null),
  ])
}

export async function signInWithCode(
  stores: Stores,
  { email, typedCode }: { email: string; typedCode: string },
  abandoned: AbortSignal,
): Promise<void> {
  const code = cleanCode(typedCode)
  if (code === null) throw new ApiError('invalid_code')
  const signIn = await backend().verifyCode(email, code)
  await linkProfile(stores, { ...signIn, email, provider: null }, abandoned)
}

/** Does nothing if the learner cancels at the provider. */
export async function signInWithProvider(
  stores: Stores,
  provider: Provider,
  abandoned: AbortSignal,
): Promise<void> {
  const answer = await askProvider(provider)
  if (answer === null || abandoned.aborted) return
  const signIn = await backend().signInWithProvider(provider, answer.idToken, answer.nonce)
  await linkProfile(stores, { ...signIn, email: addressIn(answer.idToken), provider }, abandoned)
}
