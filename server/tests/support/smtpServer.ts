import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export interface ReceivedMail {
  to: string
  from: string
  language: string
  subject: string
  text: string
  html: string
}

export interface SmtpServer {
  /** For SMTP_URL. */
  url: string
  readonly mails: readonly ReceivedMail[]
  readonly logins: { password?: string | null; isEncrypted: boolean }[]
  /** While true, every recipient is refused in words that quote the address, as relays do. */
  isRefusing: boolean
  /** A mail is here before the server answers the request for it. Throws when there is none. */
  lastMail(address: string): ReceivedMail
  lastCode(address: string): string
  stop(): Promise<void>
}

export interface SmtpOptions {
  /** When it is set, mail is taken only after a login with it. */
  password?: string
  /** With none, STARTTLS is not offered. `secure` is TLS from the first byte. */
  tls?: { cert: string; key: string; secure: boolean }
}

export async function startSmtpServer({ password, tls }: SmtpOptions = {}): Promise<SmtpServer> {
  const logins: SmtpServer['logins'] = []
  const mails: ReceivedMail[] = []
  const server = new SMTPServer({
    ...tls,
    disabledCommands: [...(password ? [] : ['AUTH']), ...(tls ? [] : ['STARTTLS'])],
    allowInsecureAuth: true,
    onAuth(login, { secure }, reply) {
      logins.push({ password: login.password, isEncrypted: secure })
      reply(login.password === password ? null : new Error('Wrong password'), {
        user: login.username,
      })
    },
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, reply) =>
      reply(smtp.isRefusing ? new Error(`No mail for ${address}`) : null),
    onData(stream, { envelope }, reply) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) {
          mails.push({
            to: address,
            from: envelope.mailFrom ? envelope.mailFrom.address : '',
            language: String(mail.headers.get('content-language')),
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || '',
          })
        }
        reply(null)
      }, reply)
    },
  })
  // A sender that is killed resets its connection, which is no fault of the test.
  server.on('error', () => undefined)
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const smtp: SmtpServer = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    logins,
    isRefusing: false,
    lastMail(address) {
      const mail = mails.filter(({ to }) => to === address.trim().toLowerCase()).pop()
      if (!mail) throw new Error(`No mail was sent to ${address}.`)
      return mail
    },
    lastCode(address) {
      const code = /^\d{6}$/m.exec(smtp.lastMail(address).text)?.[0]
      if (!code) throw new Error(`The last mail to ${address} holds no code.`)
      return code
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  }
  return smtp
}
