import { TOKEN_IDLE_LIFETIME_MS } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import type { Database } from '../database/tables'
import type { AccountStore } from './accountStore'
import { createToken, hashToken } from './credentials'

// So that a token's requests cost one write a day.
const RENEWAL_STEP_MS = 24 * 60 * 60_000

export async function issueToken(
  transaction: Database,
  accountId: string,
  now: number,
): Promise<string> {
  const token = createToken()
  await transaction
    .insertInto('tokens')
    .values({
      token_hash: hashToken(token),
      account_id: accountId,
      expires_at: now + TOKEN_IDLE_LIFETIME_MS,
    })
    .execute()
  return token
}

/** Starts the token's year again. One that has ended stays ended. */
export async function renewToken({ database, now }: AccountStore, token: string): Promise<void> {
  const renewedExpiry = now() + TOKEN_IDLE_LIFETIME_MS
  const due = await database
    .selectFrom('tokens')
    .select('token_hash')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', now())
    .where('expires_at', '<', renewedExpiry - RENEWAL_STEP_MS)
    .executeTakeFirst()
  if (!due) return
  await inTransaction(database, (transaction) =>
    transaction
      .updateTable('tokens')
      .set({ expires_at: renewedExpiry })
      .where('token_hash', '=', due.token_hash)
      .execute(),
  )
}

export async function endToken({ database }: AccountStore, token: string): Promise<void> {
  await inTransaction(database, (transaction) =>
    transaction.deleteFrom('tokens').where('token_hash', '=', hashToken(token)).execute(),
  )
}
