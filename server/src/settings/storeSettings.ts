import { createPrivateKey, type KeyObject, type X509Certificate } from 'node:crypto'
import { PLANS, type Plan } from '@vocab/api'
import { parseCertificateFile } from './certificateFile'
import { reject, type Environment } from './environment'

/** What is sold, by the names that the stores know. */
export interface Catalogue {
  appId: string
  planByProductId: ReadonlyMap<unknown, Plan>
}

export interface AppStoreSettings extends Catalogue {
  roots: X509Certificate[]
  key: KeyObject
  keyId: string
  issuerId: string
  apiUrlByEnvironment: ReadonlyMap<unknown, string>
}

export interface ServiceAccount {
  email: string
  key: KeyObject
  tokenUrl: string
}

export interface GooglePlaySettings extends Catalogue {
  serviceAccount: ServiceAccount
  apiUrl: string
}

const APP_STORE_NAMES = [
  'APP_STORE_ROOT_FILE',
  'APP_STORE_KEY_FILE',
  'APP_STORE_KEY_ID',
  'APP_STORE_ISSUER_ID',
]

function readCatalogue(environment: Environment): Catalogue {
  const productIdOf = (plan: Plan): string =>
    environment.text(`${plan.toUpperCase()}_PRODUCT_ID`) ?? `premium_${plan}`
  const planByProductId = new Map(PLANS.map((plan) => [productIdOf(plan), plan]))
  if (planByProductId.size < PLANS.length) {
    reject('YEARLY_PRODUCT_ID', 'different from MONTHLY_PRODUCT_ID')
  }
  const appId = environment.text('APP_ID') ?? reject('APP_ID', "set with a store's credentials")
  return { appId, planByProductId }
}

function parseAppStoreKey(bytes: Buffer): KeyObject {
  const key = createPrivateKey(bytes)
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key.')
  return key
}

function parseServiceAccount(bytes: Buffer): ServiceAccount {
  const { client_email: email, private_key, token_uri } = JSON.parse(bytes.toString())
  const key = createPrivateKey(private_key)
  if (typeof email !== 'string' || key.asymmetricKeyType !== 'rsa') throw new Error('Not a key.')
  return { email, key, tokenUrl: new URL(token_uri).href }
}

export function readAppStoreSettings(environment: Environment): AppStoreSettings | null {
  const firstSet = APP_STORE_NAMES.find((name) => environment.text(name))
  if (!firstSet) return null
  const required = <Value>(name: string, read: (name: string) => Value | undefined): Value =>
    read(name) ?? reject(name, `set with ${firstSet}`)
  return {
    roots: required('APP_STORE_ROOT_FILE', (name) =>
      environment.file(name, "Apple's root certificate", parseCertificateFile),
    ),
    key: required('APP_STORE_KEY_FILE', (name) =>
      environment.file(name, 'an In-App Purchase key (.p8)', parseAppStoreKey),
    ),
    keyId: required('APP_STORE_KEY_ID', (name) => environment.text(name)),
    issuerId: required('APP_STORE_ISSUER_ID', (name) => environment.text(name)),
    // App Review buys in the sandbox, through the production server.
    apiUrlByEnvironment: new Map([
      ['Production', environment.baseUrl('APP_STORE_API_URL', 'https://api.storekit.apple.com')],
      [
        'Sandbox',
        environment.baseUrl('APP_STORE_SANDBOX_API_URL', 'https://api.storekit-sandbox.apple.com'),
      ],
    ]),
    ...readCatalogue(environment),
  }
}

export function readGooglePlaySettings(environment: Environment): GooglePlaySettings | null {
  const serviceAccount = environment.file(
    'PLAY_SERVICE_ACCOUNT_FILE',
    "a service account's JSON key",
    parseServiceAccount,
  )
  if (!serviceAccount) return null
  return {
    serviceAccount,
    apiUrl: environment.baseUrl('PLAY_API_URL', 'https://androidpublisher.googleapis.com'),
    ...readCatalogue(environment),
  }
}
