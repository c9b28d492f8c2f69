import { ApiError, type Refusal, type SignIn } from '@vocab/api'
import { CODE_LIFETIME_MS, TRIES_PER_CODE } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import { signInWithIdentities } from './accounts'
import type { AccountStore } from './accountStore'
import { countCodeRequest, uncountCodeRequest } from './addressLimit'
import { createCode, hashCode, hashIdentity } from './credentials'

export interface CodeRequest {
  email: string
  hourlyLimit: number
  deliver: (code: string) => Promise<void>
}

/** It never reads the accounts, so neither its reply nor its timing tells whether one exists. */
export async function issueCode(
  store: AccountStore,
  { email, hourlyLimit, deliver }: CodeRequest,
): Promise<void> {
  const identityHash = hashIdentity('email', email)
  await countCodeRequest(store, identityHash, hourlyLimit)
  const code = createCode()
  // Delivery comes first, so that a mail outage neither ends the last code nor uses up the limit.
  await deliver(code).catch(async (error: unknown) => {
    await uncountCodeRequest(store, identityHash)
    throw error
  })
  await inTransaction(store.database, (transaction) =>
    transaction
      .replaceInto('codes')
      .values({
        identity_hash: identityHash,
        code_hash: hashCode(store.secret, identityHash, code),
        tries: 0,
        expires_at: store.now() + CODE_LIFETIME_MS,
      })
      .execute(),
  )
}

export async function signInWithCode(
  store: AccountStore,
  email: string,
  code: string,
): Promise<SignIn> {
  const identityHash = hashIdentity('email', email)
  // A refusal is returned, because throwing would roll back the try that it used.
  const outcome = await inTransaction<SignIn | Refusal>(store.database, async (transaction) => {
    // Counting first locks the row, so parallel guesses take their turns.
    const { numUpdatedRows } = await transaction
      .updateTable('codes')
      .set((column) => ({ tries: column('tries', '+', 1) }))
      .where('identity_hash', '=', identityHash)
      .where('expires_at', '>', store.now())
      .executeTakeFirstOrThrow()
    if (!numUpdatedRows) return 'wrong_code'
    const open = await transaction
      .selectFrom('codes')
      .select(['code_hash', 'tries', 'used_at'])
      .where('identity_hash', '=', identityHash)
      .executeTakeFirstOrThrow()
    const isRight = open.code_hash === hashCode(store.secret, identityHash, code)
    // A used code is kept, so that a learner whose reply was lost is not told that it is wrong.
    if (open.used_at !== null) return isRight ? 'code_used' : 'wrong_code'
    if (open.tries > TRIES_PER_CODE) return 'too_many_tries'
    if (!isRight) return 'wrong_code'
    await transaction
      .updateTable('codes')
      .set({ used_at: store.now() })
      .where('identity_hash', '=', identityHash)
      .execute()
    return signInWithIdentities(transaction, store, [identityHash])
  })
  if (typeof outcome === 'string') throw new ApiError(outcome)
  return outcome
}
