import { randomUUID } from 'node:crypto'
import { ApiError, type Provider, type SignIn } from '@vocab/api'
import { vouchedEmailOf } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import type { Database } from '../database/tables'
import type { AccountStore } from './accountStore'
import { hashIdentity } from './credentials'
import type { VerifiedIdToken } from './idTokens'
import { issueToken } from './tokens'

/**
 * Signs in to the account of the first identity that has one, or else to a new account. The
 * identities that had none join it. The caller has proved them all.
 */
export async function signInWithIdentities(
  transaction: Database,
  { now }: AccountStore,
  identityHashes: string[],
): Promise<SignIn> {
  const known = await transaction
    .selectFrom('identities')
    .selectAll()
    .where('identity_hash', 'in', identityHashes)
    .execute()
  const ownerOf = (hash: string) => known.find((row) => row.identity_hash === hash)?.account_id
  const userId = identityHashes.map(ownerOf).find(Boolean) ?? randomUUID()
  if (known.length === 0) {
    await transaction.insertInto('accounts').values({ id: userId, created_at: now() }).execute()
  }
  for (const hash of identityHashes.filter((hash) => !ownerOf(hash))) {
    await transaction
      .insertInto('identities')
      .values({ identity_hash: hash, account_id: userId })
      .execute()
  }
  return { userId, token: await issueToken(transaction, userId, now()) }
}

/** An id token works once. */
export function signInWithIdToken(
  store: AccountStore,
  provider: Provider,
  { claims, hash, acceptedUntil }: VerifiedIdToken,
): Promise<SignIn> {
  const email = vouchedEmailOf(provider, claims)
  const identityHashes = [
    hashIdentity(provider, claims.sub),
    ...(email ? [hashIdentity('email', email)] : []),
  ]
  return inTransaction(store.database, async (transaction) => {
    const earlierUse = await transaction
      .selectFrom('used_id_tokens')
      .select('token_hash')
      .where('token_hash', '=', hash)
      .executeTakeFirst()
    if (earlierUse) throw new ApiError('invalid_id_token')
    // A plain insert, so that the loser of a race starts again and finds the winner's row.
    await transaction
      .insertInto('used_id_tokens')
      .values({ token_hash: hash, expires_at: acceptedUntil })
      .execute()
    return signInWithIdentities(transaction, store, identityHashes)
  })
}
