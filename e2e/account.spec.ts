import { startOpenIdProvider, type SmtpServer } from '../server/tests/support'
import type { App } from './support/App'
import { CLIENT_ID, PROVIDER_PORTS } from './support/builds'
import { marks, profile } from './support/seeds'
import { expect, test } from './support/test'

test.use({ build: 'sandbox' })

const LEARNER = { ...profile('en', 'de'), ...marks('de', ['de:dog'], { known: true }) }

async function signIn(app: App, smtp: SmtpServer, email: string, asTyped = (code: string) => code) {
  await app.tap('tab-settings', 'open-sign-in')
  await app.id('email-input').fill(email)
  await app.tap('submit-email')
  await app.id('code-input').waitFor()
  await app.id('code-input').fill(asTyped(smtp.lastCode(email)))
  await app.tap('submit-code')
  await expect(app.id('sign-out')).toBeVisible()
}

const userIdOf = (app: App) =>
  app.page.evaluate(() => JSON.parse(localStorage.getItem('vocab:profile')!).entries.value.userId)

test('a code comes in the learner’s language and works in Arabic digits, and sign-out keeps progress', async ({
  app,
  smtp,
}) => {
  await app.open({ ...LEARNER, ...profile('ar', 'de') })
  await signIn(app, smtp, ' Layla@Example.com ', (code) =>
    [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]).join(' '),
  )
  expect(smtp.lastMail('layla@example.com').language).toBe('ar')
  await app.tap('sign-out', 'tab-statistics')
  await expect(app.id('known-count')).toHaveText('1')
  await expect.poll(() => userIdOf(app)).toBeNull()
  expect(await app.stored()).not.toContain('vocab-token')
})

test('a refusal shows its reason and changes nothing', async ({ app, smtp }) => {
  await app.open(LEARNER, '/sign-in')
  await app.id('email-input').fill('no address')
  await app.tap('submit-email')
  await expect(app.id('sign-in-error')).toContainText('not a valid e-mail address')
  await app.id('email-input').fill('refused@example.com')
  await app.tap('submit-email')
  await app.id('code-input').waitFor()
  await app
    .id('code-input')
    .fill(smtp.lastCode('refused@example.com') === '000000' ? '111111' : '000000')
  await app.tap('submit-code')
  await expect(app.id('sign-in-error')).toContainText('wrong or has expired')
  expect(await userIdOf(app)).toBeNull()
})

test('a slow call times out with a retry', async ({ app, context }) => {
  await context.route('**/auth/code/request', () => undefined, { times: 1 })
  await app.open(LEARNER, '/sign-in')
  await app.id('email-input').fill('slow@example.com')
  await app.tap('submit-email')
  await expect(app.id('sign-in-error')).toContainText('took too long', { timeout: 25_000 })
  await app.tap('retry')
  await expect(app.id('code-input')).toBeVisible()
})

for (const name of ['google', 'apple'] as const) {
  test(`sign-in with ${name} reaches the account that has the same verified address`, async ({
    app,
    smtp,
  }) => {
    const provider = await startOpenIdProvider({ clientId: CLIENT_ID, port: PROVIDER_PORTS[name] })
    try {
      provider.user = { sub: name, email: `${name}@example.com`, email_verified: true }
      await app.open(LEARNER)
      await signIn(app, smtp, `${name}@example.com`)
      await expect.poll(() => userIdOf(app)).not.toBeNull()
      const userId = await userIdOf(app)
      await app.tap('sign-out', 'open-sign-in', `sign-in-${name}`)
      await expect(app.id('sign-out')).toBeVisible()
      await expect.poll(() => userIdOf(app)).toBe(userId)
    } finally {
      await provider.stop()
    }
  })
}

test('12. Deletion while offline', async ({ app, context, smtp }) => {
  await app.open(LEARNER)
  await signIn(app, smtp, 'leaving@example.com')
  await context.setOffline(true)
  await app.tap('delete-account')
  await expect(app.text('does not cancel a store subscription')).toBeVisible()
  await app.tap('erase-continue', 'erase-confirm')
  await expect(app.id('erase-error')).toContainText('could not be reached')
  await expect(app.id('erase-confirm')).toHaveText('Try again')
  expect(await app.stored()).toMatch(/de:dog/)

  await context.setOffline(false)
  await app.tap('erase-confirm')
  await expect(app.id('onboarding')).toBeVisible()
  await expect.poll(() => app.stored()).toBe('{}')
})

test('a deletion whose first reply was lost succeeds when it is retried', async ({
  app,
  context,
  smtp,
}) => {
  await app.open(LEARNER)
  await signIn(app, smtp, 'lost@example.com')
  await context.route('**/account', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await app.tap('delete-account', 'erase-continue', 'erase-confirm')
  await app.id('erase-error').waitFor()
  await app.tap('erase-confirm')
  await expect(app.id('onboarding')).toBeVisible()
})

test('a start with the server out of reach signs nobody out', async ({ app, context, smtp }) => {
  await app.open(LEARNER)
  await signIn(app, smtp, 'staying@example.com')
  await app.tap('open-paywall', 'buy', 'paywall-done')
  await context.route(/\/(auth|entitlement|account)/, (route) => route.abort())
  await app.page.clock.install({ time: Date.now() + 86_400_000 })
  await app.page.reload()
  await expect(app.text('Premium is active.')).toBeVisible()
  await expect(app.id('sign-out')).toBeVisible()
})

test('Premium is restored after the data was erased', async ({ app }) => {
  await app.open(LEARNER, '/settings')
  await app.tap(
    'open-paywall',
    'buy',
    'paywall-done',
    'erase-data',
    'erase-continue',
    'erase-confirm',
  )
  await app.tap('target-es', 'onboarding-continue', 'skip-sign-in', 'open-favorites', 'restore')
  await expect(app.id('premium-active')).toBeVisible()
})
