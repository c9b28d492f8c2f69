import { createHash } from 'node:crypto'
import { LANGUAGES, localeOf } from '@vocab/core'
import { expectRefusal } from '../../packages/api/tests/contract'
import { startOpenIdProvider, startServer, startSmtpServer } from './support'
import type { OpenIdProvider, ServerProcess, SmtpServer } from './support'
import { apiAt } from './support/apiAt'

let smtp: SmtpServer
let google: OpenIdProvider
let apple: OpenIdProvider
let server: ServerProcess

beforeAll(async () => {
  smtp = await startSmtpServer()
  google = await startOpenIdProvider()
  apple = await startOpenIdProvider()
  server = await startServer({
    SMTP_URL: smtp.url,
    GOOGLE_ISSUER: google.issuer,
    GOOGLE_CLIENT_IDS: `phone-client, ${google.clientId}`,
    APPLE_ISSUER: apple.issuer,
    APPLE_CLIENT_IDS: apple.clientId,
  })
})
afterAll(() => Promise.all([server, smtp, google, apple].map((running) => running.stop())))

describe('the sign-in mail', () => {
  test("it comes in each learner's language, with the code on a line of its own", async () => {
    const mails = await Promise.all(
      LANGUAGES.map(async (lang) => {
        const email = `${lang}@example.com`
        await apiAt(server).requestCode(email, lang)
        const mail = smtp.lastMail(email)
        expect(mail).toMatchObject({ language: localeOf(lang), from: 'no-reply@vocab.test' })
        expect(mail.text).toMatch(/\D10\D/)
        expect(mail.html).toContain(smtp.lastCode(email))
        expect(mail.html.includes('dir="rtl"')).toBe(lang === 'ar')
        return mail
      }),
    )
    expect(new Set(mails.map(({ subject }) => subject)).size).toBe(LANGUAGES.length)
  })

  test.each([
    ['nl, de-AT;q=0.8, en;q=0.5', 'de'],
    ['nl', 'en'],
    ['*', 'en'],
  ])('Accept-Language %j gets %s', async (accepted, language) => {
    await fetch(`${server.url}/auth/code/request`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Accept-Language': accepted },
      body: JSON.stringify({ email: 'browser@example.com' }),
    })
    expect(smtp.mails.at(-1)).toMatchObject({ to: 'browser@example.com', language })
  })

  test('a mail outage ends no code, uses up no requests and logs no address', async () => {
    const api = apiAt(server)
    await api.requestCode('outage@example.com', 'en')
    const code = smtp.lastCode('outage@example.com')
    smtp.isRefusing = true
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await expectRefusal(api.requestCode('outage@example.com', 'en'), 'mail_unavailable')
    }
    smtp.isRefusing = false
    await expect(api.verifyCode('outage@example.com', code)).resolves.toHaveProperty('token')
    await expect(api.requestCode('outage@example.com', 'en')).resolves.toBeUndefined()
    expect(server.output()).toContain('EENVELOPE')
    expect(server.output()).not.toContain('outage@')
  })
})

describe('id tokens', () => {
  const signIn = (idToken: string, nonce?: string) =>
    apiAt(server).signInWithProvider('google', idToken, nonce)
  const sha256 = (text: string) => createHash('sha256').update(text).digest('hex')

  test('any of the client ids is an audience', async () => {
    const { userId } = await signIn(google.mintIdToken())
    expect((await signIn(google.mintIdToken({ aud: 'phone-client' }))).userId).toBe(userId)
  })

  test.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.test' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['an empty subject', { sub: '' }],
  ])('a token with %s is refused', (_name, claims) =>
    expectRefusal(signIn(google.mintIdToken(claims)), 'invalid_id_token'),
  )

  test.each([
    { alg: 'none' },
    { alg: 'HS256', kid: 'test-key' },
    { alg: 'RS256', kid: 'unknown-key' },
  ])('a token under the header %j is refused', (header) => {
    const encoded = Buffer.from(JSON.stringify(header)).toString('base64url')
    return expectRefusal(
      signIn(google.mintIdToken().replace(/^[^.]+/, encoded)),
      'invalid_id_token',
    )
  })

  test('a used token is refused in another spelling of its signature too', async () => {
    const idToken = google.mintIdToken()
    // The last character of a 256-byte signature has four bits that mean nothing.
    const respelled =
      idToken.slice(0, -1) + String.fromCharCode(idToken.charCodeAt(idToken.length - 1) + 1)
    await signIn(idToken)
    await expectRefusal(signIn(respelled), 'invalid_id_token')
  })

  test('the nonce that can be read in a token does not unlock it', () =>
    expectRefusal(
      signIn(google.mintIdToken({ nonce: sha256('n') }), sha256('n')),
      'invalid_id_token',
    ))

  test("the right claims under another's signature are refused", () =>
    expectRefusal(signIn(apple.mintIdToken({ iss: google.issuer })), 'invalid_id_token'))

  test('a provider that is down is named as the fault, and is asked again', async () => {
    const signInAtApple = () => apiAt(server).signInWithProvider('apple', apple.mintIdToken())
    apple.isDown = true
    await expectRefusal(signInAtApple(), 'provider_unavailable')
    apple.isDown = false
    await expect(signInAtApple()).resolves.toHaveProperty('token')
  })

  describe("from the provider's own flows", () => {
    const redirect_uri = 'http://localhost/sign-in'

    async function authorize(parameters: Record<string, string>) {
      const query = new URLSearchParams({ client_id: google.clientId, redirect_uri, ...parameters })
      const { headers } = await fetch(`${google.issuer}/authorize?${query}`, { redirect: 'manual' })
      return new URL(headers.get('Location')!)
    }

    test('a token from the fragment signs in', async () => {
      const { hash } = await authorize({
        response_type: 'id_token',
        state: 's',
        nonce: sha256('n'),
      })
      const reply = new URLSearchParams(hash.slice(1))
      expect(reply.get('state')).toBe('s')
      await expect(signIn(reply.get('id_token')!, 'n')).resolves.toHaveProperty('token')
    })

    test('a token bought with a code and its verifier signs in', async () => {
      const code_challenge = createHash('sha256').update('verifier').digest('base64url')
      const { searchParams } = await authorize({ response_type: 'code', code_challenge })
      const code = searchParams.get('code')!
      const body = new URLSearchParams({ code, redirect_uri, code_verifier: 'verifier' })
      const reply = await fetch(`${google.issuer}/token`, { method: 'POST', body })
      await expect(signIn((await reply.json()).id_token)).resolves.toHaveProperty('token')
    })
  })
})
