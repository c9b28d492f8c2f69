import type { Kysely } from 'kysely'

interface ExpiringToken {
  token_hash: string
  expires_at: number
}

/** Times are milliseconds since 1970. No column holds an address, a code or a token in clear. */
export interface Tables {
  accounts: { id: string; created_at: number }
  /** The ways into an account: an e-mail address, or a provider's subject. */
  identities: { identity_hash: string; account_id: string }
  tokens: { token_hash: string; account_id: string; expires_at: number }
  codes: {
    identity_hash: string
    code_hash: string
    tries: number
    expires_at: number
    used_at: number | null
  }
  code_requests: { identity_hash: string; requests: number; expires_at: number }
  used_id_tokens: ExpiringToken
  /** Tokens that deleted their account, so that a retry can be told that it worked. */
  deleting_tokens: ExpiringToken
  /** Play purchase tokens that a change of plan has replaced. */
  replaced_purchases: ExpiringToken
}

export type Database = Kysely<Tables>
