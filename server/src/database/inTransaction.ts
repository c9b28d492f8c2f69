import type { Database } from './tables'

const MAX_ATTEMPTS = 5
// How MySQL tells the loser of a race. SQLite has one writer at a time, and so no races.
const LOST_RACE_CODES = [
  'ER_DUP_ENTRY',
  'ER_LOCK_DEADLOCK',
  'ER_NO_REFERENCED_ROW_2',
  'ER_CHECKREAD',
]

/** Runs the work all or nothing, and again from the start if a parallel request got in first. */
export async function inTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      // At MySQL's default level, looking for a missing row blocks strangers' inserts.
      return await database.transaction().setIsolationLevel('read committed').execute(work)
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !LOST_RACE_CODES.includes(Object(error).code)) throw error
    }
  }
}
