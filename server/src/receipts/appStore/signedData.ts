import { X509Certificate, type KeyObject } from 'node:crypto'
import { compactVerify, decodeJwt, decodeProtectedHeader, type JWTPayload } from 'jose'
import { hasExtension } from './certificateExtensions'

/** The payload of a JWS that the App Store signed. It rejects any other. */
export type ReadSignedData = (signed: string) => Promise<JWTPayload>

export interface TrustedChain {
  signingKey: KeyObject
  validFrom: number
  validTo: number
}

// 1.2.840.113635.100.6.11.1
const RECEIPT_SIGNER_EXTENSION = '2a864886f76364060b01'
// 1.2.840.113635.100.6.2.1
const DEVELOPER_RELATIONS_EXTENSION = '2a864886f76364060201'
const CHAIN_LENGTH = 3
const MAX_REMEMBERED_CHAINS = 32

const isSignedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)

/** The root that comes with the chain is ignored: only the operator's roots are trusted. */
export function checkChain(encodedChain: string[], roots: X509Certificate[]): TrustedChain {
  const [leaf, intermediate] = encodedChain
    .slice(0, 2)
    .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')))
  const root = intermediate && roots.find((candidate) => isSignedBy(intermediate, candidate))
  const isTrusted =
    encodedChain.length === CHAIN_LENGTH &&
    leaf &&
    root &&
    isSignedBy(leaf, intermediate) &&
    hasExtension(leaf, RECEIPT_SIGNER_EXTENSION) &&
    hasExtension(intermediate, DEVELOPER_RELATIONS_EXTENSION)
  if (!isTrusted) throw new Error('The chain is not that of the App Store.')
  const chain = [leaf, intermediate, root]
  return {
    signingKey: leaf.publicKey,
    validFrom: Math.max(...chain.map(({ validFrom }) => Date.parse(validFrom))),
    validTo: Math.min(...chain.map(({ validTo }) => Date.parse(validTo))),
  }
}

export function createSignedDataReader(roots: X509Certificate[]): ReadSignedData {
  // Apple signs with the same chain for months, and checking it costs more than all the rest.
  const trustedChains = new Map<string, TrustedChain>()

  return async (signed) => {
    const { x5c: encodedChain = [] } = decodeProtectedHeader(signed)
    const chainKey = JSON.stringify(encodedChain)
    const chain = trustedChains.get(chainKey) ?? checkChain(encodedChain, roots)
    await compactVerify(signed, chain.signingKey, { algorithms: ['ES256'] })
    if (trustedChains.size >= MAX_REMEMBERED_CHAINS) trustedChains.clear()
    trustedChains.set(chainKey, chain)

    // At the time of signing, because a yearly plan's receipt may outlive its certificate.
    const payload = decodeJwt(signed)
    const signedAt = Number(payload.signedDate)
    if (chain.validFrom <= signedAt && signedAt <= chain.validTo) return payload
    throw new Error('The chain was not valid when it signed.')
  }
}
