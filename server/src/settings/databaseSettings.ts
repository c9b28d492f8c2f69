import { isIP } from 'node:net'
import { resolve } from 'node:path'
import { parseCertificateFile } from './certificateFile'
import { reject, type Environment } from './environment'

export interface MysqlLocation {
  kind: 'mysql'
  url: string
  isOnThisMachine: boolean
  /** With no authorities of its own, it trusts those that Node does. */
  tls: { authorities: string[] | undefined } | null
}

export type DatabaseLocation = { kind: 'sqlite'; path: string } | MysqlLocation

export const DATA_DIR = '.data'

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1)$/i

function readMysqlLocation(environment: Environment, url: string): MysqlLocation {
  const { hostname, searchParams } = new URL(url)
  const host = hostname.replace(/^\[|\]$/g, '')
  const isOnThisMachine = LOOPBACK_HOST.test(host) || searchParams.has('socketPath')
  const authorities = environment
    .file('DATABASE_CA_FILE', 'certificates', parseCertificateFile)
    ?.map(String)
  const usesTls = environment.flag('DATABASE_TLS', !isOnThisMachine || authorities !== undefined)
  // Given an address, mysql2 compares the certificate with the name "localhost".
  if (usesTls && isIP(host)) {
    reject('DATABASE_URL', "a URL with the host name on the database's certificate, not an address")
  }
  return { kind: 'mysql', url, isOnThisMachine, tls: usesTls ? { authorities } : null }
}

export function readDatabaseLocation(environment: Environment): DatabaseLocation {
  const url =
    environment.url('DATABASE_URL', ['sqlite:', 'mysql:', 'mariadb:']) ??
    `sqlite:${DATA_DIR}/accounts.sqlite`
  const sqlitePath = /^sqlite:(?:\/\/)?(.*)$/i.exec(url)?.[1]
  return sqlitePath === undefined
    ? readMysqlLocation(environment, url)
    : { kind: 'sqlite', path: resolve(sqlitePath) }
}
