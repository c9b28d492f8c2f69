import type { AccountStore } from '../../accounts/accountStore'
import { hashToken } from '../../accounts/credentials'
import { inTransaction } from '../../database/inTransaction'

// Longer than a yearly plan, and the 60 days for which Google answers after it.
const REMEMBER_FOR_MS = 2 * 365 * 24 * 60 * 60_000

export async function isReplaced(
  { database }: AccountStore,
  purchaseToken: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('replaced_purchases')
    .select('token_hash')
    .where('token_hash', '=', hashToken(purchaseToken))
    .executeTakeFirst()
  return row !== undefined
}

/** Google may go on calling a replaced purchase active. Only its successor tells that it is not. */
export async function markReplaced(store: AccountStore, purchaseToken: string): Promise<void> {
  if (await isReplaced(store, purchaseToken)) return
  await inTransaction(store.database, (transaction) =>
    transaction
      .replaceInto('replaced_purchases')
      .values({ token_hash: hashToken(purchaseToken), expires_at: store.now() + REMEMBER_FOR_MS })
      .execute(),
  )
}
