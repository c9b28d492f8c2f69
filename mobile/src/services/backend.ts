import { ApiError, type Api, type FailureReason } from '@vocab/api'
import { createApiClient } from '@vocab/api/client'
import { apiUrl } from './appSettings'
import { tokenVault } from './tokenVault'

export function backend(): Api {
  const baseUrl = apiUrl()
  if (baseUrl === null) throw new ApiError('no_server')
  return createApiClient({ baseUrl, getToken: tokenVault.read, allowPlainHttp: __DEV__ })
}

export type Failure = FailureReason | 'device'

/** Anything but the server's refusal went wrong on the device, as a failed write does. */
export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError ? error.reason : 'device'
