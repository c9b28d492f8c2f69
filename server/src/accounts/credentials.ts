import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto'
import { CODE_LENGTH, type Provider } from '@vocab/api'

const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex')
const hmac = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('hex')

export const hashIdentity = (kind: 'email' | Provider, name: string): string =>
  sha256(`${kind}:${name}`)

export const createCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
export const hashCode = (secret: string, identityHash: string, code: string): string =>
  hmac(secret, `code:${identityHash}:${code}`)

const signToken = (secret: string, randomPart: string): string =>
  `${randomPart}.${hmac(secret, `token:${randomPart}`)}`

export const createToken = (secret: string): string =>
  signToken(secret, randomBytes(32).toString('base64url'))

export const hashToken = sha256

/** Whether this server ever issued the token. It says nothing of whether the token still works. */
export function wasTokenIssued(secret: string, token: string): boolean {
  const expected = signToken(secret, token.split('.')[0] ?? '')
  return timingSafeEqual(Buffer.from(sha256(expected)), Buffer.from(sha256(token)))
}
