import { ApiError, PROVIDERS, type Provider } from '@vocab/api'
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { Platform } from 'react-native'
import { apiUrl, buildSettings } from './appSettings'

const CALLBACK_PATH = 'auth-callback'
const APP_SCHEME = 'vocabularypractice'
/** Marks a sign-in that began in the phone app, so that the web page hands it back. */
const PHONE_STATE = 'phone-'

const clientIdOf = (provider: Provider): string | undefined =>
  buildSettings().providers?.[provider]?.clientIds[Platform.OS]

export const configuredProviders = (): Provider[] => PROVIDERS.filter(clientIdOf)

function createRequest(provider: Provider): AuthRequest {
  const onPhone = Platform.OS !== 'web'
  const request = {
    clientId: clientIdOf(provider) ?? '',
    redirectUri: makeRedirectUri({ scheme: APP_SCHEME, path: CALLBACK_PATH }),
    state: (onPhone ? PHONE_STATE : '') + randomUUID(),
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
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

async function promptForIdToken(provider: Provider): Promise<string | null> {
  const discovery = await fetchDiscoveryAsync(buildSettings().providers?.[provider]?.issuer ?? '')
  const request = createRequest(provider)
  const url = new URL(await request.makeAuthUrlAsync(discovery))
  // Apple redirects only to a web address.
  if (provider === 'apple' && Platform.OS !== 'web') {
    url.searchParams.set('redirect_uri', `${apiUrl()}/${CALLBACK_PATH}`)
  }
  const result = await request.promptAsync(discovery, { url: url.toString() })
  if (result.type === 'error') throw new ApiError('invalid_id_token')
  if (result.type !== 'success') return null
  const { id_token: idToken, code = '' } = result.params
  if (idToken) return idToken
  const { clientId, redirectUri, codeVerifier = '' } = request
  const exchange = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } }
  return (await exchangeCodeAsync(exchange, discovery)).idToken ?? ''
}

/** The provider's id token, or null if the learner closed its page. */
export const requestIdToken = (provider: Provider): Promise<string | null> =>
  promptForIdToken(provider).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new ApiError('unreachable')
  })

/** Passes a provider's answer to the window or the phone app that asked. False if none did. */
export function handBackAnswer(): boolean {
  if (Platform.OS !== 'web') return false
  const { hash } = window.location
  if (!new URLSearchParams(hash.slice(1)).get('state')?.startsWith(PHONE_STATE)) {
    return maybeCompleteAuthSession().type === 'success'
  }
  window.location.replace(`${APP_SCHEME}://${CALLBACK_PATH}${hash}`)
  return true
}
