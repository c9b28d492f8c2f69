import { ApiError } from '@vocab/api'
import { LIMIT_WINDOW_MS, secondsUntil } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import type { AccountStore } from './accountStore'

export function countCodeRequest(
  { database, now }: AccountStore,
  identityHash: string,
  limit: number,
): Promise<void> {
  return inTransaction(database, async (transaction) => {
    const current = await transaction
      .selectFrom('code_requests')
      .select('expires_at')
      .where('identity_hash', '=', identityHash)
      .executeTakeFirst()
    const isNewWindow = !current || current.expires_at <= now()
    const windowEnd = isNewWindow ? now() + LIMIT_WINDOW_MS : current.expires_at
    if (isNewWindow) {
      await transaction
        .deleteFrom('code_requests')
        .where('identity_hash', '=', identityHash)
        .where('expires_at', '<=', now())
        .execute()
      // A plain insert, so that the loser of a race starts again and counts on the winner's row.
      await transaction
        .insertInto('code_requests')
        .values({ identity_hash: identityHash, requests: 0, expires_at: windowEnd })
        .execute()
    }
    const { numUpdatedRows } = await transaction
      .updateTable('code_requests')
      .set((column) => ({ requests: column('requests', '+', 1) }))
      .where('identity_hash', '=', identityHash)
      .where('requests', '<', limit)
      .executeTakeFirstOrThrow()
    if (!numUpdatedRows) throw new ApiError('rate_limited', secondsUntil(windowEnd, now()))
  })
}

export async function uncountCodeRequest(
  { database }: AccountStore,
  identityHash: string,
): Promise<void> {
  await inTransaction(database, (transaction) =>
    transaction
      .updateTable('code_requests')
      .set((column) => ({ requests: column('requests', '-', 1) }))
      .where('identity_hash', '=', identityHash)
      .where('requests', '>', 0)
      .execute(),
  )
}
