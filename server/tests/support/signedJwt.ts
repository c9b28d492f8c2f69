import { sign, verify, type KeyObject } from 'node:crypto'

// With node:crypto, so that the server's JWT library is checked against other code.

type Fields = Record<string, unknown>

const encode = (value: object): string => Buffer.from(JSON.stringify(value)).toString('base64url')
const decode = (part: string): Fields => JSON.parse(Buffer.from(part, 'base64url').toString())

export function signJwt(header: object, payload: object, key: KeyObject): string {
  const content = `${encode(header)}.${encode(payload)}`
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' })
  return `${content}.${signature.toString('base64url')}`
}

/** Whether the key signed it, it has these header and payload fields, and it lasts an hour at most. */
export function isAssertionOf(jwt: string, key: KeyObject, expected: Fields, now: number): boolean {
  const [header = '', payload = '', signature = ''] = jwt.split('.')
  const content = Buffer.from(`${header}.${payload}`)
  const signatureBytes = Buffer.from(signature, 'base64url')
  if (!verify('sha256', content, { key, dsaEncoding: 'ieee-p1363' }, signatureBytes)) return false
  const fields = { ...decode(header), ...decode(payload) }
  const [issuedAt, expiresAt] = [Number(fields.iat) * 1000, Number(fields.exp) * 1000]
  return (
    Object.entries(expected).every(([name, value]) => fields[name] === value) &&
    issuedAt <= now &&
    now < expiresAt &&
    expiresAt - issuedAt <= 60 * 60_000
  )
}
