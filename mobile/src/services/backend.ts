import { ApiError, type Api, type FailureReason } from '@vocab/api'
import { createApiClient } from '@vocab/api/client'
import { apiUrl } from './appSettings'
import { tokenVault } from './tokenVault'

export const backend = (): Api =>
  createApiClient({ baseUrl: apiUrl() ?? '', getToken: tokenVault.read, allowPlainHttp: __DEV__ })

export interface Failure {
  reason: FailureReason | 'device' | 'popup_blocked'
  retryAfterSeconds?: number
}

export class PopupBlockedError extends Error {}

/** Anything but these went wrong on the device, as a failed write does. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error
  return { reason: error instanceof PopupBlockedError ? 'popup_blocked' : 'device' }
}
