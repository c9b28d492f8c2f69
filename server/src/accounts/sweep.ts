import { inTransaction } from '../database/inTransaction'
import type { AccountStore } from './accountStore'

export function sweepExpiredRows({ database, now }: AccountStore): Promise<void> {
  return inTransaction(database, async (transaction) => {
    for (const table of ['codes', 'code_requests'] as const) {
      await transaction.deleteFrom(table).where('expires_at', '<=', now()).execute()
    }
  })
}
