import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto'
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

export const createToken = (): string => randomBytes(32).toString('base64url')

export const hashToken = sha256
export const hashNonce = sha256
