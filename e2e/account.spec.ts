import { startOpenIdProvider, type OpenIdProvider, type SmtpServer } from '../server/tests/support'
import { apiAt } from '../server/tests/support/apiAt'
import type { App } from './support/App'
import { CLIENT_ID, PROVIDER_PORTS } from './support/builds'
import { marks, profile } from './support/seeds'
import { expect, test } from './support/test'

test.use({ build: 'sandbox' })

const LEARNER = { ...profile('en', 'de'), ...marks('de', ['de:dog'], { known: true }) }

const tokenOf = (app: App) => app.page.evaluate(() => localStorage.getItem('vocab-token'))
const mailsTo = (smtp: SmtpServer, email: string) => smtp.mails.filter(({ to }) => to === email)
const wrongCodeFor = (code: string) => (code === '000000' ? '111111' : '000000')

async function submit(app: App, field: 'email' | 'code', text: string) {
  await app.id(`${field}-input`).fill(text)
  await app.tap(`submit-${field}`)
}

async function askForCode(app: App, email: string) {
  await app.tap('tab-settings', 'open-sign-in')
  await submit(app, 'email', email)
  await app.id('code-input').waitFor()
}

/** Gives the user id that the server answered with. */
async function finishSignIn(app: App, finish: () => Promise<void>): Promise<string> {
  const reply = app.page.waitForResponse(/auth\/(code\/verify|social)/)
  await finish()
  await expect(app.id('sign-out')).toBeVisible()
  return (await (await reply).json()).userId
}

async function signIn(app: App, smtp: SmtpServer, email: string, asTyped = (code: string) => code) {
  await askForCode(app, email)
  return finishSignIn(app, () => submit(app, 'code', asTyped(smtp.lastCode(email))))
}

async function signInElsewhere(app: App, smtp: SmtpServer, email: string) {
  await apiAt(app).requestCode(email, 'en')
  return apiAt(app).verifyCode(email, smtp.lastCode(email))
}

const loseNextReplyOf = (app: App, url: string) =>
  app.page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 })

async function expectProgressKept(app: App) {
  await app.goto('/statistics')
  await expect(app.id('known-count')).toHaveText('1')
}

test.describe('signing in with a code', () => {
  test('a code comes in the learner’s language, and sign-out ends the token and keeps progress', async ({
    app,
    smtp,
  }) => {
    await app.open({ ...LEARNER, ...profile('ar', 'de') })
    await signIn(app, smtp, ' Layla@Example.com ', (code) =>
      [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]).join(' '),
    )
    expect(smtp.lastMail('layla@example.com').language).toBe('ar')
    const token = await tokenOf(app)
    await Promise.all([app.page.waitForResponse('**/auth/sign-out'), app.tap('sign-out')])
    await expect(app.id('open-sign-in')).toBeVisible()
    expect(await tokenOf(app)).toBeNull()
    await expect(apiAt(app, token).deleteAccount()).rejects.toThrow('unauthorized')
    await expectProgressKept(app)
  })

  test('a Persian address is mailed as typed and shown in Settings, and Thai digits work', async ({
    app,
    smtp,
  }) => {
    await app.open(LEARNER)
    await signIn(app, smtp, 'علی@example.com', (code) =>
      code.replace(/\d/g, (digit) => '๐๑๒๓๔๕๖๗๘๙'[+digit]!),
    )
    await app.page.reload()
    await expect(app.id('sign-out')).toContainText('علی@example.com')
  })

  test('a refusal shows its reason and changes nothing', async ({ app, smtp }) => {
    await app.open(LEARNER, '/sign-in')
    await submit(app, 'email', 'no address')
    await expect(app.id('sign-in-error')).toContainText('not a valid e-mail address')
    await submit(app, 'email', 'refused@example.com')
    await app.id('code-input').waitFor()
    await submit(app, 'code', wrongCodeFor(smtp.lastCode('refused@example.com')))
    await expect(app.id('sign-in-error')).toContainText('wrong or has expired')
    expect(await tokenOf(app)).toBeNull()
  })

  test('a slow call shows that it is working, and times out with a retry', async ({
    app,
    context,
  }) => {
    await context.route('**/auth/code/request', () => undefined, { times: 1 })
    await app.open(LEARNER, '/sign-in')
    await submit(app, 'email', 'slow@example.com')
    await expect(app.id('submit-email')).toHaveText('Sending…')
    await expect(app.id('sign-in-error')).toContainText('took too long', { timeout: 25_000 })
    await app.tap('retry')
    await expect(app.id('code-input')).toBeVisible()
  })

  test('Try again sends the address and the code as they have been corrected', async ({
    app,
    context,
    smtp,
  }) => {
    async function correctAfterFailing(field: 'email' | 'code', mistyped: string, right: string) {
      await context.setOffline(true)
      await submit(app, field, mistyped)
      await app.id('retry').waitFor()
      await context.setOffline(false)
      await app.id(`${field}-input`).fill(right)
      await app.tap('retry')
    }
    await app.open(LEARNER, '/settings')
    await app.tap('open-sign-in')
    await correctAfterFailing('email', 'mistyped@example.com', 'corrected@example.com')
    await app.id('code-input').waitFor()
    expect(mailsTo(smtp, 'mistyped@example.com')).toEqual([])
    const code = smtp.lastCode('corrected@example.com')
    await correctAfterFailing('code', wrongCodeFor(code), code)
    await expect(app.id('sign-out')).toContainText('corrected@example.com')
  })

  test('when the right code’s reply is lost, the retry says to ask for a new one', async ({
    app,
    smtp,
  }) => {
    await app.open(LEARNER)
    await askForCode(app, 'unheard@example.com')
    await loseNextReplyOf(app, '**/auth/code/verify')
    await submit(app, 'code', smtp.lastCode('unheard@example.com'))
    await app.tap('retry')
    await expect(app.id('sign-in-error')).toContainText('Ask for a new code')
    await app.page.reload()
    await app.tap('resend-code')
    await app.id('code-resent').waitFor()
    await submit(app, 'code', smtp.lastCode('unheard@example.com'))
    await expect.poll(() => tokenOf(app)).not.toBeNull()
  })

  test('the code can still be entered after the app was closed', async ({ app, smtp }) => {
    await app.open(LEARNER)
    await askForCode(app, 'reading@example.com')
    const reopened = await app.killAndReopen()
    await reopened.tap('tab-settings')
    await expect(reopened.id('open-sign-in')).toContainText('reading@example.com')
    // Looking at the address again does not end the code either.
    await reopened.tap('open-sign-in', 'other-email', 'submit-email')
    await submit(reopened, 'code', smtp.lastCode('reading@example.com'))
    await expect(reopened.id('sign-out')).toBeVisible()
    expect(mailsTo(smtp, 'reading@example.com')).toHaveLength(1)
  })

  test('a new code is one mail, a confirmation and an empty field', async ({ app, smtp }) => {
    await app.open(LEARNER)
    await askForCode(app, 'again@example.com')
    await app.id('code-input').fill('12')
    await app.id('resend-code').dblclick()
    await expect(app.id('code-resent')).toContainText('again@example.com')
    await expect(app.id('resend-code')).toBeDisabled()
    await expect(app.id('code-input')).toHaveValue('')
    await submit(app, 'code', smtp.lastCode('again@example.com'))
    await expect(app.id('sign-out')).toBeVisible()
    expect(mailsTo(smtp, 'again@example.com')).toHaveLength(2)
  })

  test('a sixth code within the hour names the real wait', async ({ app }) => {
    for (let sent = 0; sent < 5; sent += 1) await apiAt(app).requestCode('eager@example.com', 'en')
    await app.open(LEARNER, '/sign-in')
    await submit(app, 'email', 'eager@example.com')
    await expect(app.id('sign-in-error')).toContainText(/Try again in (59|60) minutes/)
  })

  for (const leave of ['Continue without account', 'Back']) {
    test(`${leave} while a code is being checked leaves the learner signed out`, async ({
      app,
      smtp,
    }) => {
      const email = `undecided${leave.length}@example.com`
      await app.open(LEARNER)
      await askForCode(app, email)
      await app.page.route('**/auth/code/verify', async (route) => {
        await app.id('settings').waitFor()
        await route.continue()
      })
      await submit(app, 'code', smtp.lastCode(email))
      await expect(app.id('submit-code')).toHaveText('Signing in…')
      const tokenEnded = app.page.waitForResponse('**/auth/sign-out')
      await (leave === 'Back' ? app.page.goBack() : app.tap('skip-sign-in'))
      await tokenEnded
      await app.page.reload()
      await expect(app.id('open-sign-in')).toBeVisible()
      expect(await tokenOf(app)).toBeNull()
    })
  }

  test('a pasted megabyte never enters either field', async ({ app, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    async function expectPasteRefused(field: string, typed: string) {
      await app.id(field).fill(typed)
      await app.page.evaluate(() => navigator.clipboard.writeText('é1'.repeat(500_000)))
      await app.id(field).press('ControlOrMeta+v')
      await expect(app.id('too-long')).toBeVisible()
      await expect(app.id(field)).toHaveValue(typed)
    }
    await app.open(LEARNER, '/sign-in')
    await expectPasteRefused('email-input', 'pasting@example.com')
    await app.tap('submit-email')
    await expectPasteRefused('code-input', '12')
  })

  test('on a small phone, both ways on and what an account is not for are in view', async ({
    app,
  }) => {
    await app.page.setViewportSize({ width: 320, height: 568 })
    await app.open(LEARNER, '/sign-in')
    const ways = [app.id('skip-sign-in'), app.id('submit-email')]
    for (const part of [...ways, app.text('does not back up your progress')]) {
      await expect(part).toBeInViewport({ ratio: 1 })
    }
    const fills = ways.map((way) =>
      way.evaluate((button) => getComputedStyle(button).backgroundColor),
    )
    expect(await fills[0]).toBe(await fills[1])
  })
})

for (const [name, email, cancellation] of [
  ['google', 'learner@gmail.com', 'access_denied'],
  ['apple', 'learner@icloud.com', 'user_cancelled_authorize'],
] as const) {
  // One test for each, since a provider has one port.
  test(`${name}: cancelling is no error, a fault is, and a retry reaches the address’s account`, async ({
    app,
    smtp,
  }) => {
    const provider = await startOpenIdProvider({ clientId: CLIENT_ID, port: PROVIDER_PORTS[name] })
    async function answerWith(user: OpenIdProvider['user']) {
      provider.user = user
      await Promise.all([app.page.waitForEvent('popup'), app.tap(`sign-in-${name}`)])
      await expect(app.id(`sign-in-${name}`)).toBeEnabled()
    }
    try {
      await app.open(LEARNER)
      const userId = await signIn(app, smtp, email)
      await app.tap('sign-out', 'open-sign-in')
      await answerWith('server_error')
      await expect(app.id('sign-in-error')).toContainText('could not be confirmed')
      await answerWith(cancellation)
      await expect(app.id('sign-in-error')).toHaveCount(0)

      // The lost reply has used its id token, so the retry has to fetch another.
      await loseNextReplyOf(app, '**/auth/social')
      await answerWith({ sub: name, email, email_verified: true })
      expect(await finishSignIn(app, () => app.tap('retry'))).toBe(userId)
      await expect(app.id('sign-out')).toContainText(email)
    } finally {
      await provider.stop()
    }
  })
}

for (const answer of [
  '#state=phone-1&id_token=a.b.c',
  '?error=user_cancelled_authorize&state=phone-1',
]) {
  test(`the page that returns from Apple to a phone has a link with ${answer}`, async ({ app }) => {
    await app.goto(`/auth-callback${answer}`)
    await expect(app.id('return-to-app')).toHaveAttribute(
      'href',
      `vocabularypractice://auth-callback${answer}`,
    )
  })
}

test.describe('deleting the account', () => {
  const confirmDeletion = (app: App) => app.tap('delete-account', 'erase-continue', 'erase-confirm')

  test('12. Deletion while offline', async ({ app, context, smtp }) => {
    await app.open(LEARNER)
    await signIn(app, smtp, 'leaving@example.com')
    await context.setOffline(true)
    await app.tap('delete-account')
    await expect(app.text('does not cancel a store subscription')).toBeVisible()
    await app.tap('erase-continue', 'erase-confirm')
    await expect(app.id('erase-error')).toContainText('could not be reached')
    await expect(app.id('erase-confirm')).toHaveText('Try again')

    await context.setOffline(false)
    const otherTab = await app.inNewTab()
    await expectProgressKept(otherTab)
    await otherTab.page.close()
    await app.tap('erase-confirm')
    await expect(app.id('onboarding')).toBeVisible()
    await expect.poll(() => tokenOf(app)).toBeNull()
    expect(await app.stored()).not.toMatch(/de:dog|leaving@/)
  })

  test('a deletion whose reply was lost succeeds when it is retried after a restart', async ({
    app,
    smtp,
  }) => {
    await app.open(LEARNER)
    await signIn(app, smtp, 'lost@example.com')
    await loseNextReplyOf(app, '**/account')
    await confirmDeletion(app)
    await app.id('erase-error').waitFor()
    await app.page.reload()
    await confirmDeletion(app)
    await expect(app.id('onboarding')).toBeVisible()
  })

  test('after another device deleted it and signed up again, this one must sign in again', async ({
    app,
    smtp,
  }) => {
    const email = 'twice@example.com'
    await app.open(LEARNER)
    await signIn(app, smtp, email)
    await apiAt(app, (await signInElsewhere(app, smtp, email)).token).deleteAccount()
    const { userId } = await signInElsewhere(app, smtp, email)

    await confirmDeletion(app)
    await expect(app.id('sign-in-ended')).toContainText('Nothing was deleted')
    await app.tap('sign-in-again')
    await submit(app, 'email', email)
    await app.id('code-input').waitFor()
    expect(await finishSignIn(app, () => submit(app, 'code', smtp.lastCode(email)))).toBe(userId)
    await confirmDeletion(app)
    await expect(app.id('onboarding')).toBeVisible()
    expect((await signInElsewhere(app, smtp, email)).userId).not.toBe(userId)
  })

  test('with a token that the server does not know, the device can still be erased', async ({
    app,
    smtp,
  }) => {
    await app.open(LEARNER)
    await signIn(app, smtp, 'unknown@example.com')
    await app.page.evaluate(() => localStorage.setItem('vocab-token', 'of-another-server'))
    await confirmDeletion(app)
    await app.id('sign-in-ended').waitFor()
    await expect(app.id('erase-confirm')).toHaveCount(0)
    await app.tap('erase-device-only')
    await expect(app.id('onboarding')).toBeVisible()
  })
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
