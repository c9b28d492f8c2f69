import { expectRefusal } from '../../packages/api/tests/contract'
import { startServer, startSmtpServer } from './support'
import { apiAt } from './support/apiAt'
import { createLocalhostTls } from './support/certificates'
import { writeSettingFiles } from './support/settingFiles'
import type { SmtpOptions } from './support/smtpServer'

const ANA = 'ana@example.com'
const PASSWORD = 'p@ss/word'
const { authority, cert, key } = createLocalhostTls()
const trusted = writeSettingFiles({ NODE_EXTRA_CA_CERTS: authority })
const running: { stop(): Promise<unknown> }[] = []

afterEach(() => Promise.all(running.splice(0).map((service) => service.stop())))
afterAll(trusted.remove)

async function startWithRelay(tls: SmtpOptions['tls'], env: Record<string, string>, query = '') {
  const smtp = await startSmtpServer({ password: PASSWORD, tls })
  const login = `mailer:${encodeURIComponent(PASSWORD)}`
  const SMTP_URL = `${tls?.secure ? 'smtps' : 'smtp'}://${login}@localhost:${new URL(smtp.url).port}${query}`
  const server = await startServer({ ...env, SMTP_URL })
  running.push(smtp, server)
  return { smtp, api: apiAt(server) }
}

test.each([false, true])(
  'a code is mailed with a password, over TLS (secure: %s)',
  async (secure) => {
    const { smtp, api } = await startWithRelay({ cert, key, secure }, trusted.env)
    await api.requestCode(ANA, 'en')
    expect(smtp.logins).toEqual([{ password: PASSWORD, isEncrypted: true }])
    await expect(api.verifyCode(ANA, smtp.lastCode(ANA))).resolves.toHaveProperty('token')
  },
)

test.each(['', '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true'])(
  'a relay without STARTTLS never gets the password, with the options %j',
  async (query) => {
    const { smtp, api } = await startWithRelay(undefined, trusted.env, query)
    await expectRefusal(api.requestCode(ANA, 'en'), 'mail_unavailable')
    expect(smtp.logins).toEqual([])
  },
)

test('a relay with an unknown certificate never gets the password', async () => {
  const { smtp, api } = await startWithRelay({ cert, key, secure: false }, {})
  await expectRefusal(api.requestCode(ANA, 'en'), 'mail_unavailable')
  expect(smtp.logins).toEqual([])
})
