import type { X509Certificate } from 'node:crypto'

interface DerElement {
  tag: number
  content: Buffer
}

const EXTENSIONS_TAG = 0xa3
const LONG_LENGTH_FLAG = 0x80

/** The elements that follow each other in the bytes, which OpenSSL has already found well formed. */
function elementsIn(bytes: Buffer = Buffer.alloc(0)): DerElement[] {
  const elements: DerElement[] = []
  for (let offset = 0; offset < bytes.length;) {
    const lengthByte = bytes.readUInt8(offset + 1)
    const lengthSize = lengthByte & LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0
    const start = offset + 2 + lengthSize
    const end = start + (lengthSize ? bytes.readUIntBE(offset + 2, lengthSize) : lengthByte)
    elements.push({ tag: bytes.readUInt8(offset), content: bytes.subarray(start, end) })
    offset = end
  }
  return elements
}

const firstIn = (bytes?: Buffer): Buffer | undefined => elementsIn(bytes)[0]?.content

/**
 * Node does not list a certificate's extensions. Searching its bytes would not do: the same
 * authority signs developers' certificates, and they choose the bytes of their name and key.
 */
export function hasExtension({ raw }: X509Certificate, encodedIdInHex: string): boolean {
  const signedFields = elementsIn(firstIn(firstIn(raw)))
  const extensions = firstIn(signedFields.find(({ tag }) => tag === EXTENSIONS_TAG)?.content)
  return elementsIn(extensions).some(
    ({ content }) => firstIn(content)?.toString('hex') === encodedIdInHex,
  )
}
