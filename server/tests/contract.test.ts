import { createHash } from 'node:crypto'
import { createApiClient } from '@vocab/api/client'
import { describeContract } from '../../packages/api/tests/contract'
import { listen } from '../src/listen'
import { readSettings } from '../src/settings'
import { startOpenIdProvider, startSmtpServer } from './support'
import type { OpenIdProvider, SmtpServer } from './support'
import { createTestDatabase } from './support/testDatabase'

const clock = { now: Date.now }
const sha256 = (text: string) => createHash('sha256').update(text).digest('hex')

let smtp: SmtpServer
let issuers: { google: OpenIdProvider; apple: OpenIdProvider }

beforeAll(async () => {
  smtp = await startSmtpServer()
  const now = () => clock.now()
  issuers = {
    google: await startOpenIdProvider({ now }),
    apple: await startOpenIdProvider({ now }),
  }
})
afterAll(() => Promise.all([smtp.stop(), issuers.google.stop(), issuers.apple.stop()]))

describeContract('the server', async ({ getToken, now, sandbox, providers }) => {
  clock.now = now
  const database = await createTestDatabase()
  const env = {
    ...database.env,
    PORT: '0',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'no-reply@vocab.test',
    BILLING_SANDBOX: String(sandbox),
    GOOGLE_ISSUER: issuers.google.issuer,
    APPLE_ISSUER: issuers.apple.issuer,
    ...Object.fromEntries(
      providers.map((name) => [`${name.toUpperCase()}_CLIENT_IDS`, issuers[name].clientId]),
    ),
  }
  const server = await listen(readSettings(env, 'no-web-app'), now)
  return {
    api: createApiClient({ baseUrl: server.url, getToken }),
    lastCode: smtp.lastCode,
    mintIdToken: (provider, claims, nonce) =>
      issuers[provider].mintIdToken({ ...claims, nonce: nonce && sha256(nonce) }),
    stop: () => server.close().then(database.remove),
  }
})
