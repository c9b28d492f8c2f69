import { MysqlDialect, type Dialect } from 'kysely'
import { createPool } from 'mysql2'
import type { MysqlLocation } from '../settings/databaseSettings'
import { SettingError } from '../settings/environment'

const ADVICE_BY_ERROR_CODE: Record<string, string> = {
  HANDSHAKE_NO_SSL_SUPPORT:
    'The database offers no TLS. Turn it on there or, on a network that you trust, set DATABASE_TLS=false.',
  HANDSHAKE_SSL_ERROR:
    "The database's certificate could not be verified. It must carry the host name in DATABASE_URL, and DATABASE_CA_FILE must hold its authority.",
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED:
    'MySQL takes a password from another machine only over TLS. Unset DATABASE_TLS.',
}

/** The driver's own messages name options that are not ours. */
export function explainConnectionError(error: unknown): unknown {
  const advice = ADVICE_BY_ERROR_CODE[Object(error).code]
  return advice ? new SettingError(advice) : error
}

export const createMysqlDialect = ({ url, isOnThisMachine, tls }: MysqlLocation): Dialect =>
  new MysqlDialect({
    pool: createPool({
      uri: url,
      // Unless it is told to, mysql2 accepts a certificate that was issued for any other host.
      ...(tls && { ssl: { ca: tls.authorities, verifyIdentity: true } }),
      // Without TLS, MySQL 8 wants the password under a key that it sends. On loopback nobody is
      // in between to send another.
      allowPublicKeyRetrieval: isOnThisMachine,
    }),
  })
