import { resolve } from 'node:path'
import { PROVIDERS, type Provider } from '@vocab/api'
import { CODES_PER_ADDRESS } from '@vocab/api/signInRules'
import { readDatabaseLocation, type DatabaseLocation } from './databaseSettings'
import { Environment, reject } from './environment'
import {
  readAppStoreSettings,
  readGooglePlaySettings,
  type AppStoreSettings,
  type GooglePlaySettings,
} from './storeSettings'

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
  appStore: AppStoreSettings | null
  googlePlay: GooglePlaySettings | null
  providers: Partial<Record<Provider, ProviderSettings>>
  hourlyLimits: {
    codesPerAddress: number
    codesPerClient: number
    signInsPerClient: number
    receiptsPerClient: number
  }
  logLevel: string
}

export const DEFAULT_ISSUERS: Record<Provider, string> = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
}
const MIN_SECRET_LENGTH = 32
const LOG_LEVELS = ['error', 'warn', 'info', 'http']

function readSmtp(environment: Environment): Settings['smtp'] {
  const url = environment.url('SMTP_URL', ['smtp:', 'smtps:'])
  if (!url) return null
  return { url, from: environment.text('MAIL_FROM') ?? reject('MAIL_FROM', 'set with SMTP_URL') }
}

function readProviders(environment: Environment): Settings['providers'] {
  const configured: Settings['providers'] = {}
  for (const provider of PROVIDERS) {
    const prefix = provider.toUpperCase()
    const clientIds = environment.list(`${prefix}_CLIENT_IDS`)
    const issuer = environment.url(`${prefix}_ISSUER`) ?? DEFAULT_ISSUERS[provider]
    if (clientIds.length > 0) configured[provider] = { issuer, clientIds }
  }
  return configured
}

function readTrustProxy(environment: Environment): Settings['trustProxy'] {
  // Trusting every hop would let a client choose its own address.
  const hops =
    environment.checked(
      'TRUST_PROXY',
      'a number of proxies or their addresses',
      (value) => !/^(true|false)$/.test(value),
    ) ?? '0'
  return /^\d+$/.test(hops) ? Number(hops) : environment.list('TRUST_PROXY')
}

export function readSettings(
  variables: Record<string, string | undefined>,
  defaultWebDir: string,
): Settings {
  const environment = new Environment(variables)
  const isDevelopment = environment.text('NODE_ENV') === 'development'
  const apiUrl = environment.url('API_URL')
  const allowsAnyOrigin = isDevelopment || environment.text('CORS_ORIGINS') === '*'

  return {
    isDevelopment,
    host: environment.text('HOST') ?? (isDevelopment ? undefined : '127.0.0.1'),
    port: environment.wholeNumber('PORT', 3000, 65_535),
    webDir: resolve(environment.text('WEB_DIR') ?? defaultWebDir),
    apiOrigin: apiUrl ? new URL(apiUrl).origin : null,
    corsOrigins: allowsAnyOrigin ? '*' : environment.list('CORS_ORIGINS'),
    trustProxy: readTrustProxy(environment),
    database: readDatabaseLocation(environment),
    serverSecret:
      environment.checked(
        'SERVER_SECRET',
        `at least ${MIN_SECRET_LENGTH} characters long`,
        (value) => value.length >= MIN_SECRET_LENGTH,
      ) ?? null,
    smtp: readSmtp(environment),
    billingSandbox: environment.flag('BILLING_SANDBOX', isDevelopment),
    appStore: readAppStoreSettings(environment),
    googlePlay: readGooglePlaySettings(environment),
    providers: readProviders(environment),
    hourlyLimits: {
      codesPerAddress: environment.wholeNumber('CODES_PER_ADDRESS_PER_HOUR', CODES_PER_ADDRESS),
      codesPerClient: environment.wholeNumber('CODES_PER_CLIENT_PER_HOUR', 60),
      signInsPerClient: environment.wholeNumber('SIGN_INS_PER_CLIENT_PER_HOUR', 300),
      receiptsPerClient: environment.wholeNumber('RECEIPTS_PER_CLIENT_PER_HOUR', 600),
    },
    logLevel:
      environment.checked('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`, (value) =>
        LOG_LEVELS.includes(value),
      ) ?? 'info',
  }
}
