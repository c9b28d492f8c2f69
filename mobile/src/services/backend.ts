import { ApiError, type Api, type FailureReason } from '@vocab/api'
import { createApiClient } from '@vocab/api/client'
import { apiUrl } from './appSettings'
import { tokenVault } from './tokenVault'

export const backend = (): Api =>
  createApiClient({ baseUrl: apiUrl() ?? '', getToken: tokenVault.read, allowPlainHttp: __DEV__ })

export type Failure = FailureReason | 'device'

/** Anything but the server's refusal went wrong on the device, as a failed write does. */
export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError ? error.reason : 'device'
