import { generateKeyPairSync, randomBytes } from 'node:crypto'
import express, { Router, type Response } from 'express'
import { pemOf } from './certificates'
import { writeSettingFiles } from './settingFiles'
import { isAssertionOf } from './signedJwt'
import { TEST_APP_ID, startStandIn, type StandIn } from './standIn'

export interface PlayPurchase {
  subscriptionState?: string
  acknowledgementState?: string
  linkedPurchaseToken?: string
  lineItems?: { productId: string; expiryTime?: string }[]
  /** These two are the stand-in's own, and decide which error it answers with. */
  packageName?: string
  isLongExpired?: boolean
}

export interface GooglePlay {
  standIn: StandIn
  /** The settings of a server that uses it. */
  env: Record<string, string>
  /** By purchase token. A test changes them as time would. */
  readonly purchases: Map<string, PlayPurchase>
  /** Returns the token of an active, acknowledged month, with these fields on top. */
  sell(fields?: PlayPurchase): string
  revokeAccessTokens(): void
  stop(): Promise<void>
}

const SERVICE_ACCOUNT = 'verifier@vocab.test'
const MONTH_MS = 30 * 24 * 60 * 60_000
const ACCESS_SECONDS = 3599

const refuse = (response: Response, code: number, reason: string): void =>
  void response.status(code).json({ error: { code, errors: [{ reason }] } })

/** A stand-in for Google's token endpoint and the Play Developer API, from their documentation. */
export async function startGooglePlay(now: () => number = Date.now): Promise<GooglePlay> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const purchases = new Map<string, PlayPurchase>()
  const expiryByBearer = new Map<string | undefined, number>()
  const routes = Router()
  const standIn = await startStandIn(routes)
  const tokenUrl = `${standIn.url}/token`

  routes.post('/token', express.urlencoded(), ({ body }, response) => {
    const scope = 'https://www.googleapis.com/auth/androidpublisher'
    const expected = { alg: 'RS256', iss: SERVICE_ACCOUNT, aud: tokenUrl, scope }
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      isAssertionOf(body.assertion, publicKey, expected, now())
    if (!isGranted) return void response.status(400).json({ error: 'invalid_grant' })
    const accessToken = randomBytes(16).toString('hex')
    expiryByBearer.set(`Bearer ${accessToken}`, now() + ACCESS_SECONDS * 1000)
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: ACCESS_SECONDS })
  })

  const purchaseRoutes = Router()
    .get('/subscriptionsv2/tokens/:token', ({ params }, response) => {
      const purchase = purchases.get(params.token)
      if (!purchase) return refuse(response, 404, 'purchaseTokenNotFound')
      if (purchase.packageName) return refuse(response, 400, 'purchaseTokenDoesNotMatchPackageName')
      if (purchase.isLongExpired) return refuse(response, 410, 'subscriptionNoLongerAvailable')
      response.json(purchase)
    })
    .post(/^\/subscriptions\/(.+)\/tokens\/(.+):acknowledge$/, ({ params }, response) => {
      const purchase = purchases.get(params[1] ?? '')
      if (!purchase?.lineItems?.some(({ productId }) => productId === params[0])) {
        return refuse(response, 400, 'purchaseTokenDoesNotMatchProductId')
      }
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'
      response.status(204).end()
    })

  routes.use('/androidpublisher/v3/applications/:appId/purchases', (request, response, next) => {
    const isAllowed = now() < (expiryByBearer.get(request.get('Authorization')) ?? 0)
    if (!isAllowed) return refuse(response, 401, 'authError')
    if (request.params.appId !== TEST_APP_ID) return refuse(response, 404, 'applicationNotFound')
    purchaseRoutes(request, response, next)
  })

  const files = writeSettingFiles({
    PLAY_SERVICE_ACCOUNT_FILE: JSON.stringify({
      type: 'service_account',
      client_email: SERVICE_ACCOUNT,
      private_key: pemOf(privateKey),
      token_uri: tokenUrl,
    }),
  })
  return {
    standIn,
    env: { ...files.env, APP_ID: TEST_APP_ID, PLAY_API_URL: standIn.url },
    purchases,
    sell(fields) {
      const token = `${randomBytes(12).toString('hex')}.AO-J1O${randomBytes(60).toString('base64url')}`
      const expiryTime = new Date(now() + MONTH_MS).toISOString()
      purchases.set(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        lineItems: [{ productId: 'premium_monthly', expiryTime }],
        ...fields,
      })
      return token
    },
    revokeAccessTokens: () => expiryByBearer.clear(),
    stop: () => standIn.stop().then(files.remove),
  }
}
