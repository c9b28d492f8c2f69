import {
  X509Certificate,
  generateKeyPairSync,
  randomBytes,
  sign,
  type KeyObject,
} from 'node:crypto'

export interface Certified {
  name: Buffer
  certificate: X509Certificate
  key: KeyObject
}

export interface CertificateOrder {
  name: string | Buffer
  /** With none, it signs itself. */
  issuer?: Pick<Certified, 'name' | 'key'>
  isAuthority?: boolean
  /** Ids of extensions that mark a purpose and hold nothing, as Apple's do. */
  markers?: string[]
  hostName?: string
  validFrom?: string
  validTo?: string
}

function der(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts)
  const { length } = content
  const lengthBytes =
    length < 0x80 ? [length] : length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff]
  return Buffer.concat([Buffer.from([tag, ...lengthBytes]), content])
}

const sequence = (...parts: Buffer[]): Buffer => der(0x30, ...parts)
const base128 = (value: number, flag = 0): number[] => [
  ...(value > 0x7f ? base128(value >> 7, 0x80) : []),
  (value & 0x7f) | flag,
]

function objectId(dotted: string): Buffer {
  const [first = 0, second = 0, ...rest] = dotted.split('.').map(Number)
  return der(0x06, Buffer.from([first * 40 + second, ...rest].flatMap((arc) => base128(arc))))
}

const extension = (id: string, value: Buffer): Buffer => sequence(objectId(id), der(0x04, value))
const midnight = (date: string): Buffer =>
  der(0x18, Buffer.from(`${date.replace(/-/g, '')}000000Z`))

export const markerExtension = (id: string): Buffer => extension(id, der(0x05))

/** Node reads certificates but cannot write them, so the few fields needed are encoded here. */
export function issueCertificate(order: CertificateOrder): Certified {
  const {
    isAuthority,
    markers = [],
    hostName,
    validFrom = '2020-01-01',
    validTo = '2120-01-01',
  } = order
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  // A T61String, which may hold any bytes.
  const name = sequence(
    der(0x31, sequence(objectId('2.5.4.3'), der(0x14, Buffer.from(order.name)))),
  )
  const issuer = order.issuer ?? { name, key: privateKey }
  const ecdsaWithSha256 = sequence(objectId('1.2.840.10045.4.3.2'))
  const extensions = [
    extension('2.5.29.19', isAuthority ? sequence(der(0x01, Buffer.from([0xff]))) : sequence()),
    ...markers.map(markerExtension),
    ...(hostName ? [extension('2.5.29.17', sequence(der(0x82, Buffer.from(hostName))))] : []),
  ]
  const signedFields = sequence(
    der(0xa0, der(0x02, Buffer.from([2]))),
    der(0x02, Buffer.from([1]), randomBytes(8)),
    ecdsaWithSha256,
    issuer.name,
    sequence(midnight(validFrom), midnight(validTo)),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  )
  const signature = der(0x03, Buffer.from([0]), sign('sha256', signedFields, issuer.key))
  const certificate = new X509Certificate(sequence(signedFields, ecdsaWithSha256, signature))
  return { name, certificate, key: privateKey }
}

export const pemOf = (key: KeyObject): string =>
  String(key.export({ type: 'pkcs8', format: 'pem' }))

/** What a TLS server on localhost needs, and the authority that its clients must trust, in PEM. */
export function createLocalhostTls(): { authority: string; cert: string; key: string } {
  const issuer = issueCertificate({ name: 'Test authority', isAuthority: true })
  const { certificate, key } = issueCertificate({
    name: 'localhost',
    hostName: 'localhost',
    issuer,
  })
  return { authority: String(issuer.certificate), cert: String(certificate), key: pemOf(key) }
}
