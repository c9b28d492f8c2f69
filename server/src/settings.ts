import { resolve } from 'node:path'
import { PROVIDERS, type Provider } from '@vocab/api'
import { CODES_PER_ADDRESS } from '@vocab/api/signInRules'

export type DatabaseLocation = { kind: 'sqlite'; path: string } | { kind: 'mysql'; url: string }

export interface ProviderSettings {
  issuer: string
  clientIds: string[]
}

export interface Settings {
  isDevelopment: boolean
  /** Undefined means every interface. */
  host: string | undefined
  port: number
  webDir: string
  apiOrigin: string | null
  corsOrigins: string[] | '*'
  trustProxy: number | string[]
  database: DatabaseLocation
  serverSecret: string | null
  smtp: { url: string; from: string } | null
  billingSandbox: boolean
  providers: Partial<Record<Provider, ProviderSettings>>
  hourlyLimits: { codesPerAddress: number; codesPerClient: number; signInsPerClient: number }
  logLevel: string
}

/** Its message names the setting and never holds the value, which may be a secret. */
export class SettingError extends Error {}

export const DATA_DIR = '.data'
export const DEFAULT_ISSUERS: Record<Provider, string> = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
}
const MIN_SECRET_LENGTH = 32
const LOG_LEVELS = ['error', 'warn', 'info', 'http']

export function readSettings(
  environment: Record<string, string | undefined>,
  defaultWebDir: string,
): Settings {
  const text = (name: string): string | undefined => environment[name]?.trim() || undefined
  const list = (name: string): string[] =>
    text(name)
      ?.split(/\s*,\s*/)
      .filter(Boolean) ?? []

  function reject(name: string, expected: string): never {
    throw new SettingError(`${name} must be ${expected}.`)
  }

  function checked(name: string, expected: string, isValid: (value: string) => boolean) {
    const value = text(name)
    return value === undefined || isValid(value) ? value : reject(name, expected)
  }

  const wholeNumber = (name: string, fallback: number, max = 1e9): number =>
    Number(
      checked(
        name,
        `a whole number up to ${max}`,
        (value) => /^\d+$/.test(value) && +value <= max,
      ) ?? fallback,
    )

  const url = (name: string, protocols: string[]): string | undefined =>
    checked(
      name,
      `a URL that starts with ${protocols.join(' or ')}`,
      (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol),
    )

  function flag(name: string, fallback: boolean): boolean {
    const value = checked(name, 'true or false', (value) => /^(true|false|1|0)$/.test(value))
    return value === undefined ? fallback : value === 'true' || value === '1'
  }

  function database(): DatabaseLocation {
    const location =
      url('DATABASE_URL', ['sqlite:', 'mysql:', 'mariadb:']) ?? `sqlite:${DATA_DIR}/accounts.sqlite`
    const sqlitePath = /^sqlite:(?:\/\/)?(.*)$/i.exec(location)?.[1]
    return sqlitePath === undefined
      ? { kind: 'mysql', url: location }
      : { kind: 'sqlite', path: resolve(sqlitePath) }
  }

  function smtp(): Settings['smtp'] {
    const smtpUrl = url('SMTP_URL', ['smtp:', 'smtps:'])
    if (!smtpUrl) return null
    return { url: smtpUrl, from: text('MAIL_FROM') ?? reject('MAIL_FROM', 'set with SMTP_URL') }
  }

  function providers(): Settings['providers'] {
    const configured: Settings['providers'] = {}
    for (const provider of PROVIDERS) {
      const prefix = provider.toUpperCase()
      const clientIds = list(`${prefix}_CLIENT_IDS`)
      const issuer = url(`${prefix}_ISSUER`, ['https:', 'http:']) ?? DEFAULT_ISSUERS[provider]
      if (clientIds.length > 0) configured[provider] = { issuer, clientIds }
    }
    return configured
  }

  const isDevelopment = text('NODE_ENV') === 'development'
  const apiUrl = url('API_URL', ['https:', 'http:'])
  // Trusting every hop would let a client choose its own address.
  const proxyHops =
    checked(
      'TRUST_PROXY',
      'a number of proxies or their addresses',
      (value) => !/^(true|false)$/.test(value),
    ) ?? '0'

  return {
    isDevelopment,
    host: text('HOST') ?? (isDevelopment ? undefined : '127.0.0.1'),
    port: wholeNumber('PORT', 3000, 65_535),
    webDir: resolve(text('WEB_DIR') ?? defaultWebDir),
    apiOrigin: apiUrl ? new URL(apiUrl).origin : null,
    corsOrigins: isDevelopment || text('CORS_ORIGINS') === '*' ? '*' : list('CORS_ORIGINS'),
    trustProxy: /^\d+$/.test(proxyHops) ? Number(proxyHops) : list('TRUST_PROXY'),
    database: database(),
    serverSecret:
      checked(
        'SERVER_SECRET',
        `at least ${MIN_SECRET_LENGTH} characters long`,
        (value) => value.length >= MIN_SECRET_LENGTH,
      ) ?? null,
    smtp: smtp(),
    billingSandbox: flag('BILLING_SANDBOX', isDevelopment),
    providers: providers(),
    hourlyLimits: {
      codesPerAddress: wholeNumber('CODES_PER_ADDRESS_PER_HOUR', CODES_PER_ADDRESS),
      codesPerClient: wholeNumber('CODES_PER_CLIENT_PER_HOUR', 60),
      signInsPerClient: wholeNumber('SIGN_INS_PER_CLIENT_PER_HOUR', 300),
    },
    logLevel:
      checked('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, (value) =>
        LOG_LEVELS.includes(value),
      ) ?? 'info',
  }
}
