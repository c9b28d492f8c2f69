import type { Kysely } from 'kysely'

/** Times are milliseconds since 1970. No column holds an address, a code or a token in clear. */
export interface Tables {
  accounts: { id: string; created_at: number }
  /** The ways into an account: an e-mail address, or a provider's subject. */
  identities: { identity_hash: string; account_id: string }
  tokens: { token_hash: string; account_id: string }
  codes: { identity_hash: string; code_hash: string; tries: number; expires_at: number }
  code_requests: { identity_hash: string; requests: number; expires_at: number }
}

export type Database = Kysely<Tables>
