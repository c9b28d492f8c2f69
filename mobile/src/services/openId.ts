import { ApiError, PROVIDERS, type Provider } from '@vocab/api'
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session'
import Constants from 'expo-constants'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { Platform } from 'react-native'
import { apiUrl, buildSettings } from './appSettings'
import { PopupBlockedError } from './backend'

export interface ProviderAnswer {
  idToken: string
  /** The provider saw only its hash, so the id token alone signs nobody in. */
  nonce: string
}

const CALLBACK_PATH = 'auth-callback'
const APP_SCHEME = 'vocabularypractice'
/** Marks a sign-in that began in the phone app, so that the web page hands it back. */
const PHONE_STATE = 'phone-'
/** How Google and Apple say that the learner pressed Cancel. */
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize']

const clientIdOf = (provider: Provider): string | undefined =>
  buildSettings().providers?.[provider]?.clientIds[Platform.OS]

export const configuredProviders = (): Provider[] => PROVIDERS.filter(clientIdOf)

function createRequest(provider: Provider, nonceHash: string): AuthRequest {
  const onPhone = Platform.OS !== 'web'
  const request = {
    clientId: clientIdOf(provider) ?? '',
    redirectUri: makeRedirectUri({ scheme: APP_SCHEME, path: CALLBACK_PATH }),
    state: (onPhone ? PHONE_STATE : '') + randomUUID(),
    usePKCE: false,
    extraParams: { nonce: nonceHash },
  }
  if (provider === 'apple') {
    // Apple answers in the fragment only when no scope is asked for.
    const extraParams = { ...request.extraParams, response_mode: 'fragment' }
    return new AuthRequest({ ...request, responseType: 'code id_token', extraParams })
  }
  const scopes = ['openid', 'email']
  if (!onPhone) return new AuthRequest({ ...request, scopes, responseType: 'id_token' })
  // Google gives an installed app only a code, sent to a scheme named after the app id.
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/${CALLBACK_PATH}`
  return new AuthRequest({ ...request, scopes, redirectUri, usePKCE: true })
}

async function promptForIdToken(provider: Provider, nonce: string): Promise<string | null> {
  const discovery = await fetchDiscoveryAsync(buildSettings().providers?.[provider]?.issuer ?? '')
  const request = createRequest(
    provider,
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  )
  const url = new URL(await request.makeAuthUrlAsync(discovery))
  // Apple redirects only to a web address.
  if (provider === 'apple' && Platform.OS !== 'web') {
    url.searchParams.set('redirect_uri', `${apiUrl()}/${CALLBACK_PATH}`)
  }
  const result = await request.promptAsync(discovery, { url: url.toString() })
  if (result.type === 'error' && !CANCELLATIONS.includes(result.params.error ?? '')) {
    throw new ApiError('invalid_id_token')
  }
  if (result.type !== 'success') return null
  const { id_token: idToken, code = '' } = result.params
  if (idToken) return idToken
  const { clientId, redirectUri, codeVerifier = '' } = request
  const exchange = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } }
  return (await exchangeCodeAsync(exchange, discovery)).idToken ?? ''
}

/** Null if the learner cancelled, or closed the provider's page. */
export async function askProvider(provider: Provider): Promise<ProviderAnswer | null> {
  const nonce = randomUUID()
  const idToken = await promptForIdToken(provider, nonce).catch((error: unknown) => {
    if (Object(error).code === 'ERR_WEB_BROWSER_BLOCKED') throw new PopupBlockedError()
    throw error instanceof ApiError ? error : new ApiError('unreachable')
  })
  return idToken === null ? null : { idToken, nonce }
}

/** Only to be shown: the token is not verified here. */
export function addressIn(idToken: string): string | null {
  try {
    const bytes = atob((idToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/'))
    const payload = new TextDecoder().decode(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)))
    const { email } = JSON.parse(payload)
    return typeof email === 'string' ? email : null
  } catch {
    return null
  }
}

/** On the web page that a provider returned to: the link that hands its answer to the phone app. */
export function linkToPhoneApp(): string | null {
  if (Platform.OS !== 'web') return null
  const { search, hash } = window.location
  const isForPhone = [search, hash].some((answer) =>
    new URLSearchParams(answer.slice(1)).get('state')?.startsWith(PHONE_STATE),
  )
  return isForPhone ? `${APP_SCHEME}://${CALLBACK_PATH}${search}${hash}` : null
}

/** Passes a provider's answer to the window or the phone app that asked. False if none did. */
export function handBackAnswer(): boolean {
  const link = linkToPhoneApp()
  if (link !== null) window.location.replace(link)
  return link !== null || (Platform.OS === 'web' && maybeCompleteAuthSession().type === 'success')
}
