import { generateKeyPairSync } from 'node:crypto'
import { Router } from 'express'
import { issueCertificate, pemOf, type CertificateOrder, type Certified } from './certificates'
import { writeSettingFiles } from './settingFiles'
import { isAssertionOf, signJwt } from './signedJwt'
import { TEST_APP_ID, startStandIn, type StandIn } from './standIn'

type Fields = Record<string, unknown>

export interface Chain {
  root: Certified
  intermediate: Certified
  leaf: Certified
}

export interface AppStoreStatus {
  status: number
  /** On top of a valid transaction's fields, or a whole JWS in its place. */
  transaction?: Fields | string
  renewal?: Fields
}

export interface AppStore {
  standIn: StandIn
  /** The settings of a server that uses it. */
  env: Record<string, string>
  chain: Chain
  /** A valid transaction, with these fields on top. An undefined field is left out. */
  signTransaction(fields?: Fields, chain?: Chain, header?: Fields): string
  /** What the status API says of that transaction's subscription from now on. */
  setStatus(status: AppStoreStatus, environment?: string): void
  forgetSubscription(): void
  stop(): Promise<void>
}

export const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1'
const DEVELOPER_RELATIONS = '1.2.840.113635.100.6.2.1'
const ORIGINAL_TRANSACTION_ID = '2000000000000001'
const MONTH_MS = 30 * 24 * 60 * 60_000
const KEY_ID = 'TESTKEY123'
const ISSUER_ID = 'test-issuer'

interface ChainOrder {
  root?: Certified
  intermediate?: Partial<CertificateOrder>
  leaf?: Partial<CertificateOrder>
}

export function issueChain(order: ChainOrder = {}): Chain {
  const { root = issueCertificate({ name: 'Test root', isAuthority: true }) } = order
  const intermediate = issueCertificate({
    name: 'Test developer relations',
    issuer: root,
    isAuthority: true,
    markers: [DEVELOPER_RELATIONS],
    ...order.intermediate,
  })
  const leaf = issueCertificate({
    name: 'Test receipt signing',
    issuer: intermediate,
    markers: [RECEIPT_SIGNER],
    ...order.leaf,
  })
  return { root, intermediate, leaf }
}

/** A stand-in for the App Store, written from Apple's documentation. Its chain is made anew. */
export async function startAppStore(now: () => number = Date.now): Promise<AppStore> {
  const ownChain = issueChain()
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const repliesByEnvironment = new Map<string, object>()

  function sign(payload: Fields, { leaf, intermediate, root } = ownChain, header = {}): string {
    const x5c = [leaf, intermediate, root].map(({ certificate }) =>
      certificate.raw.toString('base64'),
    )
    return signJwt({ alg: 'ES256', x5c, ...header }, { signedDate: now(), ...payload }, leaf.key)
  }

  const signTransaction: AppStore['signTransaction'] = (fields, chain, header) => {
    const transaction = {
      bundleId: TEST_APP_ID,
      productId: 'premium_monthly',
      originalTransactionId: ORIGINAL_TRANSACTION_ID,
      environment: 'Production',
      expiresDate: now() + MONTH_MS,
    }
    return sign({ ...transaction, ...fields }, chain, header)
  }

  const routes = Router().get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const bearer = request.get('Authorization')?.replace('Bearer ', '') ?? ''
    const expected = { alg: 'ES256', typ: 'JWT', kid: KEY_ID, iss: ISSUER_ID, bid: TEST_APP_ID }
    if (
      !isAssertionOf(bearer, apiKey.publicKey, { ...expected, aud: 'appstoreconnect-v1' }, now())
    ) {
      return void response.sendStatus(401)
    }
    const reply = repliesByEnvironment.get(request.params.environment)
    if (reply && request.params.id === ORIGINAL_TRANSACTION_ID) return void response.json(reply)
    response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' })
  })

  const standIn = await startStandIn(routes)
  const files = writeSettingFiles({
    APP_STORE_ROOT_FILE: ownChain.root.certificate.raw,
    APP_STORE_KEY_FILE: pemOf(apiKey.privateKey),
  })
  return {
    standIn,
    env: {
      ...files.env,
      APP_ID: TEST_APP_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_API_URL: `${standIn.url}/Production`,
      APP_STORE_SANDBOX_API_URL: `${standIn.url}/Sandbox`,
    },
    chain: ownChain,
    signTransaction,
    setStatus({ status, transaction, renewal }, environment = 'Production') {
      const latest = {
        status,
        originalTransactionId: ORIGINAL_TRANSACTION_ID,
        signedTransactionInfo:
          typeof transaction === 'string'
            ? transaction
            : signTransaction({ environment, ...transaction }),
        signedRenewalInfo: sign({ environment, ...renewal }),
      }
      // The reply lists all that the customer has, in every subscription group.
      const ofAnotherGroup = { status: 1, originalTransactionId: '2000000000000002' }
      const data = [{ lastTransactions: [ofAnotherGroup] }, { lastTransactions: [latest] }]
      repliesByEnvironment.set(environment, { environment, bundleId: TEST_APP_ID, data })
    },
    forgetSubscription: () => repliesByEnvironment.clear(),
    stop: () => standIn.stop().then(files.remove),
  }
}
