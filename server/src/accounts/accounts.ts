import { randomUUID } from 'node:crypto'
import { ApiError, type Provider, type SignIn } from '@vocab/api'
import { verifiedEmailOf, type IdTokenClaims } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import type { Database } from '../database/tables'
import type { AccountStore } from './accountStore'
import { createToken, hashIdentity, hashToken, wasTokenIssued } from './credentials'

/**
 * Signs in to the account of the first identity that has one, or else to a new account. The
 * identities that had none join it. The caller has proved them all.
 */
export async function signInWithIdentities(
  transaction: Database,
  { secret, now }: AccountStore,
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
  const token = createToken(secret)
  await transaction
    .insertInto('tokens')
    .values({ token_hash: hashToken(token), account_id: userId })
    .execute()
  return { userId, token }
}

export function signInWithClaims(
  store: AccountStore,
  provider: Provider,
  claims: IdTokenClaims,
): Promise<SignIn> {
  const email = verifiedEmailOf(claims)
  const identityHashes = [
    hashIdentity(provider, claims.sub),
    ...(email ? [hashIdentity('email', email)] : []),
  ]
  return inTransaction(store.database, (transaction) =>
    signInWithIdentities(transaction, store, identityHashes),
  )
}

export function deleteAccount({ database, secret }: AccountStore, token: string): Promise<void> {
  return inTransaction(database, async (transaction) => {
    const identities = await transaction
      .selectFrom('tokens')
      .innerJoin('identities', 'identities.account_id', 'tokens.account_id')
      .selectAll('identities')
      .where('token_hash', '=', hashToken(token))
      .execute()
    const accountId = identities[0]?.account_id
    if (!accountId) {
      // Only deletion ends a token, so a genuine one with no row is a retry. Its signature proves
      // that, and nothing of the person has to be kept.
      if (wasTokenIssued(secret, token)) return
      throw new ApiError('unauthorized')
    }
    const identityHashes = identities.map((identity) => identity.identity_hash)
    for (const table of ['codes', 'code_requests'] as const) {
      await transaction.deleteFrom(table).where('identity_hash', 'in', identityHashes).execute()
    }
    // Identities and tokens follow by cascade.
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute()
  })
}
