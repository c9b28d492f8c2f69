import { ApiError } from '@vocab/api'
import { TOKEN_IDLE_LIFETIME_MS } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import type { Database } from '../database/tables'
import { truncateWriteAheadLog } from '../database/sqliteTraces'
import type { AccountStore } from './accountStore'
import { hashToken } from './credentials'

// Only the token that deleted is told so again. The account's other tokens are refused, because
// their owner may have signed up anew, and would believe that account gone.
async function requireEarlierDeletion(transaction: Database, tokenHash: string): Promise<void> {
  await transaction
    .selectFrom('deleting_tokens')
    .select('token_hash')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized'))
}

export async function deleteAccount({ database, now }: AccountStore, token: string): Promise<void> {
  const tokenHash = hashToken(token)
  await inTransaction(database, async (transaction) => {
    const identities = await transaction
      .selectFrom('tokens')
      .innerJoin('identities', 'identities.account_id', 'tokens.account_id')
      .selectAll('identities')
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', now())
      .execute()
    const accountId = identities[0]?.account_id
    if (!accountId) return requireEarlierDeletion(transaction, tokenHash)
    await transaction
      .insertInto('deleting_tokens')
      .values({ token_hash: tokenHash, expires_at: now() + TOKEN_IDLE_LIFETIME_MS })
      .execute()
    const identityHashes = identities.map((identity) => identity.identity_hash)
    for (const table of ['codes', 'code_requests'] as const) {
      await transaction.deleteFrom(table).where('identity_hash', 'in', identityHashes).execute()
    }
    // Identities and tokens follow by cascade.
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute()
  })
  await truncateWriteAheadLog(database)
}
