import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import cors from 'cors'
import express from 'express'
import { signJwt } from './signedJwt'

export type Claims = Record<string, unknown>

export interface OpenIdProvider {
  /** For GOOGLE_ISSUER or APPLE_ISSUER. */
  issuer: string
  clientId: string
  /** The person whom `/authorize` signs in. A string is the error that it answers instead. */
  user: Claims | string
  /** While true, every endpoint answers 503. */
  isDown: boolean
  /** A valid token for `user`, with these claims on top. An undefined claim is left out. */
  mintIdToken(claims?: Claims): string
  stop(): Promise<void>
}

const KEY_ID = 'test-key'
const TOKEN_LIFETIME_SECONDS = 3600

export async function startOpenIdProvider({
  clientId = 'test-client',
  port = 0,
  now = Date.now,
} = {}): Promise<OpenIdProvider> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const grants = new Map<string, { request: URLSearchParams; idToken: string }>()
  const app = express()
  const server = app.listen(port, '127.0.0.1')
  await once(server, 'listening')
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`

  const provider: OpenIdProvider = {
    issuer,
    clientId,
    user: { sub: 'test-user', email: 'learner@example.com', email_verified: true },
    isDown: false,
    mintIdToken(claims = {}) {
      const iat = Math.floor(now() / 1000)
      const standard = { iss: issuer, aud: clientId, iat, exp: iat + TOKEN_LIFETIME_SECONDS }
      const payload = { ...standard, jti: randomUUID(), ...Object(provider.user), ...claims }
      return signJwt({ alg: 'RS256', kid: KEY_ID, typ: 'JWT' }, payload, privateKey)
    },
    async stop() {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }

  app.use(cors(), (_request, response, next) =>
    provider.isDown ? void response.sendStatus(503) : next(),
  )

  app.get('/.well-known/openid-configuration', (_request, response) => {
    response.json({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/jwks`,
      response_types_supported: ['code', 'id_token', 'code id_token'],
      subject_types_supported: ['public'],
      id_token_signing_alg_values_supported: ['RS256'],
      code_challenge_methods_supported: ['S256'],
    })
  })

  app.get('/jwks', (_request, response) => {
    const key = { ...publicKey.export({ format: 'jwk' }), kid: KEY_ID, alg: 'RS256', use: 'sig' }
    response.json({ keys: [key] })
  })

  app.get('/authorize', ({ url }, response) => {
    const request = new URL(url, issuer).searchParams
    const wanted = request.get('response_type')?.split(' ') ?? []
    const reply = new URLSearchParams({ state: request.get('state') ?? '' })
    if (typeof provider.user !== 'string') {
      const nonce = request.get('nonce') ?? undefined
      const idToken = provider.mintIdToken({ aud: request.get('client_id'), nonce })
      if (wanted.includes('id_token')) reply.set('id_token', idToken)
      if (wanted.includes('code')) {
        const code = randomUUID()
        grants.set(code, { request, idToken })
        reply.set('code', code)
      }
    } else {
      reply.set('error', provider.user)
    }
    const target = new URL(request.get('redirect_uri') ?? '')
    if (wanted.includes('id_token')) target.hash = reply.toString()
    else reply.forEach((value, name) => target.searchParams.set(name, value))
    response.redirect(target.href)
  })

  app.post('/token', express.urlencoded(), ({ body = {} }, response) => {
    const grant = grants.get(body.code)
    grants.delete(body.code)
    const challenge = createHash('sha256').update(String(body.code_verifier)).digest('base64url')
    if (
      grant?.request.get('code_challenge') !== challenge ||
      grant.request.get('redirect_uri') !== body.redirect_uri
    ) {
      return void response.status(400).json({ error: 'invalid_grant' })
    }
    response.json({
      id_token: grant.idToken,
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
    })
  })

  return provider
}
