import { TOKEN_IDLE_LIFETIME_MS } from '@vocab/api/signInRules'
import { inTransaction } from '../database/inTransaction'
import { rebuildFile, truncateWriteAheadLog } from '../database/sqliteTraces'
import type { AccountStore } from './accountStore'

const REBUILD_INTERVAL_MS = 24 * 60 * 60_000
const EXPIRING_TABLES = [
  'codes',
  'code_requests',
  'tokens',
  'used_id_tokens',
  'deleting_tokens',
  'replaced_purchases',
] as const

export async function sweepExpiredRows({ database, now }: AccountStore): Promise<void> {
  await inTransaction(database, async (transaction) => {
    for (const table of EXPIRING_TABLES) {
      await transaction.deleteFrom(table).where('expires_at', '<=', now()).execute()
    }
  })
  // Also for a deletion whose own truncation a backup in progress held up.
  await truncateWriteAheadLog(database)
}

/** The sweep, and once a day at most, if an account was deleted, a rebuild of the file. */
export function createSweeper(store: AccountStore): () => Promise<void> {
  let rebuiltAt = 0
  return async () => {
    await sweepExpiredRows(store)
    const startedAt = store.now()
    if (startedAt - rebuiltAt < REBUILD_INTERVAL_MS) return
    const deletionSinceRebuild = await store.database
      .selectFrom('deleting_tokens')
      .select('token_hash')
      .where('expires_at', '>=', rebuiltAt + TOKEN_IDLE_LIFETIME_MS)
      .limit(1)
      .executeTakeFirst()
    if (!deletionSinceRebuild) return
    await rebuildFile(store.database)
    rebuiltAt = startedAt
  }
}
