import { test as base, expect } from '@playwright/test'
import { startServer, startSmtpServer, type SmtpServer } from '../../server/tests/support'
import { App } from './App'
import { BUILDS, CLIENT_ID, PROVIDER_ISSUERS } from './builds'

interface WorkerFixtures {
  build: keyof typeof BUILDS
  smtp: SmtpServer
  appUrl: string
}

export const test = base.extend<{ app: App; expectsCrash: boolean }, WorkerFixtures>({
  build: ['release', { scope: 'worker', option: true }],
  expectsCrash: [false, { option: true }],
  smtp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, provide) => {
      const smtp = await startSmtpServer()
      await provide(smtp)
      await smtp.stop()
    },
    { scope: 'worker' },
  ],
  appUrl: [
    async ({ build, smtp }, provide) => {
      // The server honours test receipts for both builds: the release build must refuse by itself.
      const server = await startServer({
        WEB_DIR: BUILDS[build].dir,
        SMTP_URL: smtp.url,
        BILLING_SANDBOX: 'true',
        GOOGLE_CLIENT_IDS: CLIENT_ID,
        APPLE_CLIENT_IDS: CLIENT_ID,
        ...PROVIDER_ISSUERS,
      })
      await provide(server.url)
      await server.stop()
    },
    { scope: 'worker' },
  ],
  async app({ page, context, appUrl, expectsCrash }, provide) {
    const errors: string[] = []
    context.on('weberror', (error) => errors.push(String(error.error().stack)))
    await provide(new App(page, appUrl))
    if (!expectsCrash) expect(errors).toEqual([])
  },
})

export { expect }
