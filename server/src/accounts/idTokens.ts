import { ApiError, type Provider } from '@vocab/api'
import type { IdTokenClaims } from '@vocab/api/signInRules'
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose'
import type { Logger } from 'winston'
import { describeError } from '../logger'
import { DEFAULT_ISSUERS, type Settings } from '../settings'
import { hashNonce, hashToken } from './credentials'

export interface VerifiedIdToken {
  claims: IdTokenClaims
  /** Of the signed part alone, since one signature can be written in several ways. */
  hash: string
  acceptedUntil: number
}

export type VerifyIdToken = (
  provider: Provider,
  idToken: string,
  nonce?: string,
) => Promise<VerifiedIdToken>

const DISCOVERY_TIMEOUT_MS = 5000
const CLOCK_TOLERANCE_SECONDS = 30

// Google documents both spellings of its name.
const spellingsOf = (issuer: string): string[] =>
  issuer === DEFAULT_ISSUERS.google ? [issuer, new URL(issuer).host] : [issuer]

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
  })
  const { jwks_uri } = await response.json()
  return createRemoteJWKSet(new URL(jwks_uri))
}

export function createIdTokenVerifier(
  providers: Settings['providers'],
  logger: Logger,
  now: () => number,
): VerifyIdToken {
  const keysByIssuer = new Map<string, JWTVerifyGetKey>()

  const keysOf =
    (issuer: string): JWTVerifyGetKey =>
    async (header, token) => {
      try {
        const keys = keysByIssuer.get(issuer) ?? (await discoverKeys(issuer))
        keysByIssuer.set(issuer, keys)
        return await keys(header, token)
      } catch (error) {
        // These two are the token's fault. All else means that the keys could not be fetched.
        if (error instanceof errors.JWKSNoMatchingKey) throw error
        if (error instanceof errors.JWKSMultipleMatchingKeys) throw error
        logger.error('The keys of an OpenID provider could not be fetched.', {
          issuer,
          ...describeError(error),
        })
        throw new ApiError('provider_unavailable')
      }
    }

  return async (provider, idToken, nonce) => {
    const configured = providers[provider]
    if (!configured) throw new ApiError('provider_unavailable')
    const { payload } = await jwtVerify(idToken, keysOf(configured.issuer), {
      algorithms: ['RS256', 'ES256'],
      issuer: spellingsOf(configured.issuer),
      audience: configured.clientIds,
      requiredClaims: ['exp'],
      currentDate: new Date(now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? new ApiError('invalid_id_token') : error
    })
    const { sub, email, email_verified, hd, exp = 0 } = payload
    if (typeof sub !== 'string' || !sub) throw new ApiError('invalid_id_token')
    // Compared also when the request has none, or leaving it out would skip the check.
    const expectedNonce = nonce === undefined ? undefined : hashNonce(nonce)
    if (payload.nonce !== expectedNonce) throw new ApiError('invalid_id_token')
    return {
      claims: { sub, email, email_verified, hd },
      hash: hashToken(idToken.slice(0, idToken.lastIndexOf('.'))),
      acceptedUntil: Math.ceil(exp + CLOCK_TOLERANCE_SECONDS) * 1000,
    }
  }
}
