import { ApiError } from '@vocab/api'
import type { LangCode } from '@vocab/core'
import { createTransport } from 'nodemailer'
import type { Logger } from 'winston'
import { describeError } from '../logger'
import type { Settings } from '../settings'
import { writeCodeMail } from './codeMail'

export type SendCode = (email: string, code: string, lang: LangCode) => Promise<void>

// The defaults are minutes long, and the app stops waiting after 15 s.
const SMTP_TIMEOUTS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
}

export function createCodeSender({ smtp, isDevelopment }: Settings, logger: Logger): SendCode {
  if (smtp) {
    // Otherwise a relay that offers no STARTTLS, or anyone who hides the offer, gets the password.
    const { username, password } = new URL(smtp.url)
    const requireTLS = Boolean(username || password)
    const transport = createTransport({ ...SMTP_TIMEOUTS, requireTLS, url: smtp.url })
    return async (email, code, lang) => {
      await transport
        .sendMail({
          from: smtp.from,
          to: { name: '', address: email },
          ...writeCodeMail(code, lang),
        })
        .catch((error: unknown) => {
          logger.error('A sign-in mail could not be sent.', describeError(error))
          throw new ApiError('mail_unavailable')
        })
    }
  }
  if (isDevelopment) return async (_email, code) => console.log(`Sign-in code: ${code}`)
  return async () => {
    logger.warn('A sign-in by e-mail was refused. Set SMTP_URL and MAIL_FROM to send codes.')
    throw new ApiError('mail_unavailable')
  }
}
