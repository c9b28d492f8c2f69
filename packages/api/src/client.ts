import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import {
  ApiError,
  PLANS,
  REFUSAL_STATUS,
  type Api,
  type FailureReason,
  type SignIn,
  type VerifiedEntitlement,
} from './index'

export interface ApiClientOptions {
  /** An absolute URL. When it is empty, every call fails with `no_server`. */
  baseUrl: string
  getToken: () => Promise<string | null>
  allowPlainHttp?: boolean
  timeoutMs?: number
}

const DEFAULT_TIMEOUT_MS = 15_000
// A pattern, because React Native's URL class is not a full parser.
const LOOPBACK_URL = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i

function baseUrlProblem(baseUrl: string, allowPlainHttp: boolean): FailureReason | null {
  if (!/^https?:\/\//i.test(baseUrl)) return 'no_server'
  const isAllowed = /^https:/i.test(baseUrl) || LOOPBACK_URL.test(baseUrl) || allowPlainHttp
  return isAllowed ? null : 'insecure_url'
}

function apiErrorOf(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('unreachable')
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout')
  const { reason, retryAfterSeconds } = error.response?.data ?? {}
  if (Object.keys(REFUSAL_STATUS).includes(reason)) {
    return new ApiError(reason, Number.isFinite(retryAfterSeconds) ? retryAfterSeconds : undefined)
  }
  return new ApiError((error.response?.status ?? 0) >= 500 ? 'server_error' : 'unreachable')
}

// A Wi-Fi login page or a static host answers 200 to anything, so each reply's shape is checked.
function readNothing({ status }: AxiosResponse): void {
  if (status !== 204) throw new ApiError('unreachable')
}

function readSignIn({ data }: AxiosResponse): SignIn {
  const { userId, token } = data ?? {}
  if (typeof userId !== 'string' || typeof token !== 'string') throw new ApiError('unreachable')
  return { userId, token }
}

function readEntitlement({ data }: AxiosResponse): VerifiedEntitlement {
  const { premium, plan, expiresAt } = data ?? {}
  const isEntitlement =
    typeof premium === 'boolean' &&
    (plan === null || PLANS.includes(plan)) &&
    (expiresAt === null || typeof expiresAt === 'string')
  if (!isEntitlement) throw new ApiError('unreachable')
  return { premium, plan, expiresAt }
}

const bearer = (token: string): { Authorization: string } => ({ Authorization: `Bearer ${token}` })

export function createApiClient({
  baseUrl,
  getToken,
  allowPlainHttp = false,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): Api {
  const problem = baseUrlProblem(baseUrl, allowPlainHttp)
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    // Without this a timeout and an aborted request share one error code.
    transitional: { clarifyTimeoutError: true },
  })

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    if (problem) throw new ApiError(problem)
    // A locked keychain must not stop the calls that need no account.
    const token = await getToken().catch(() => null)
    const headers = { ...(token ? bearer(token) : {}), ...request.headers }
    return http.request({ ...request, headers }).catch((error: unknown) => {
      throw apiErrorOf(error)
    })
  }

  const post = (url: string, data: object, headers = {}): Promise<AxiosResponse> =>
    send({ method: 'POST', url, data, headers })

  return {
    requestCode: (email, lang) =>
      post('/auth/code/request', { email }, { 'Accept-Language': lang }).then(readNothing),
    verifyCode: (email, code) => post('/auth/code/verify', { email, code }).then(readSignIn),
    signInWithProvider: (provider, idToken, nonce) =>
      post('/auth/social', { provider, idToken, nonce }).then(readSignIn),
    signOut: (token) => post('/auth/sign-out', {}, bearer(token)).then(readNothing),
    deleteAccount: () => send({ method: 'DELETE', url: '/account' }).then(readNothing),
    verifyEntitlement: (receipt) => post('/entitlement/verify', { receipt }).then(readEntitlement),
  }
}
