import type { Database } from '../database/tables'

/** What the rules for accounts and codes work with. */
export interface AccountStore {
  database: Database
  secret: string
  now: () => number
}
