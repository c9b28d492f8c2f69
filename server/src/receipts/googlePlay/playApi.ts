import { SignJWT } from 'jose'
import type { GooglePlaySettings, ServiceAccount } from '../../settings/storeSettings'
import { UnusableStoreReply } from '../storeVerifier'

/** A call under the app's `purchases/`, as the service account. */
export type CallPlayApi = (path: string, request: RequestInit) => Promise<Response>

interface AccessToken {
  text: string
  renewAt: number
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const ASSERTION_LIFETIME_SECONDS = 600
const RENEWAL_MARGIN_SECONDS = 60

async function fetchAccessToken(
  { email, key, tokenUrl }: ServiceAccount,
  now: number,
  signal: RequestInit['signal'],
): Promise<AccessToken> {
  const issuedAt = Math.floor(now / 1000)
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ASSERTION_LIFETIME_SECONDS)
    .sign(key)
  const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams(grant),
    signal,
  })
  const { access_token: text, expires_in } = await response.json().catch(() => ({}))
  if (typeof text !== 'string') throw new UnusableStoreReply(`token status ${response.status}`)
  return { text, renewAt: now + (expires_in - RENEWAL_MARGIN_SECONDS) * 1000 }
}

export function createPlayApi(
  { apiUrl, appId, serviceAccount }: GooglePlaySettings,
  now: () => number,
): CallPlayApi {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${appId}/purchases/`
  let accessToken: AccessToken | undefined

  return async (path, request) => {
    if (!(accessToken && now() < accessToken.renewAt)) {
      accessToken = await fetchAccessToken(serviceAccount, now(), request.signal)
    }
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken.text}` }
    const response = await fetch(purchasesUrl + path, { ...request, headers })
    if (response.status === 401) accessToken = undefined
    return response
  }
}
