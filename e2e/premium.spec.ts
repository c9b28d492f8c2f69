import { DAY, marks, pausedSession, poolOf, premium, profile } from './support/seeds'
import { expect, test } from './support/test'

const FREE = profile('en', 'de')
const { words } = poolOf('en', 'de')
const HARD = words.find(({ level, source }) => level === 'B1' && source === 'core')!
const EXAM = words.find(({ level, source }) => level === 'A2' && source !== 'core')!

test.use({ build: 'sandbox' })

test('11. Purchase unlocks content', async ({ app }) => {
  await app.onboard('en', 'de')
  await expect(app.id('lock')).toHaveCount(1)
  await app.tap('open-favorites')
  await expect(app.text('No money is charged')).toBeVisible()
  await app.tap('plan-monthly', 'buy', 'paywall-done')
  await expect(app.id('lock')).toHaveCount(0)
  await app.tap('open-favorites')
  await expect(app.id('favorites')).toBeVisible()
  await app.tap('back', 'new-session', 'level-B1', 'category-testdaf')
  await expect(app.id('category-testdaf')).toBeChecked()
})

for (const [outcome, action, message] of [
  ['cancelled', 'buy', 'The purchase was cancelled.'],
  ['failed', 'buy', 'the card was declined'],
  ['nothing_to_restore', 'restore', 'No purchase found'],
  ['success', 'restore', 'No purchase found'],
] as const) {
  test(`${action} with the store answering ${outcome} says why and changes nothing`, async ({
    app,
  }) => {
    await app.open(FREE, '/paywall')
    await app.tap(`billing-${outcome}`, action)
    await expect(app.id('purchase-problem')).toContainText(message)
    await app.goto('/favorites')
    await expect(app.id('buy')).toBeVisible()
  })
}

test("the Paywall shows the store's prices, and the chosen one beside Buy", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 })
  await app.open(FREE, '/paywall')
  await expect(app.id('price')).toContainText('$29.99 a year')
  await expect(app.id('price')).toBeInViewport({ ratio: 1 })
  await expect(app.id('plan-monthly')).toContainText('$4.99')
  await app.tap('plan-monthly')
  await expect(app.id('price')).toContainText('$4.99 a month')
})

test('a receipt that is refused for good shows why, also after a restart, and Buy stays', async ({
  app,
}) => {
  await app.open(FREE, '/paywall')
  await app.tap('billing-refused', 'buy')
  await expect(app.id('purchase-problem')).toContainText('not valid')
  await app.page.reload()
  await expect(app.id('purchase-problem')).toContainText('not valid')
  await app.tap('buy')
  await expect(app.id('premium-active')).toBeVisible()
})

test('an old purchase that the server now refuses leads to Buy, not to "Connect"', async ({
  app,
}) => {
  const receipt = { value: { text: 'of-a-store-that-is-not-configured', verified: true } }
  await app.open({ ...FREE, ...premium(Date.now() - 8 * DAY), receipt }, '/paywall')
  await expect(app.id('purchase-problem')).toContainText('cannot verify')
  await app.tap('buy')
  await expect(app.id('premium-active')).toBeVisible()
})

test('a pending purchase says so, and gives Premium when it is approved', async ({ app }) => {
  await app.open(FREE, '/paywall')
  await app.tap('billing-pending', 'buy')
  await expect(app.id('purchase-pending')).toBeVisible()
  await expect(app.id('premium-active')).toBeVisible({ timeout: 20_000 })
})

test('a purchase that arrives at launch unlocks Home without a visit to the Paywall', async ({
  app,
}) => {
  await app.open(FREE, '/paywall')
  await app.tap('billing-interrupted', 'buy')
  await app.id('purchase-problem').waitFor()
  const reopened = await app.killAndReopen()
  await reopened.id('open-favorites').waitFor()
  await expect(reopened.id('lock')).toHaveCount(0)
})

test('slow verification shows that it is working, and a store that is down is a retry', async ({
  app,
}) => {
  await app.open(FREE, '/paywall')
  await app.page.route(
    '**/entitlement/verify',
    async (route) => {
      await app.id('verifying').waitFor()
      await route.fulfill({ status: 503, json: { reason: 'store_unavailable' } })
    },
    { times: 1 },
  )
  await app.tap('buy')
  await expect(app.id('purchase-problem')).toContainText('The store did not answer')
  await expect(app.id('buy')).toHaveCount(0)
  await app.tap('confirm-premium')
  await expect(app.id('premium-active')).toBeVisible()
})

for (const [entitlement, detail] of [
  [premium(Date.now() - DAY, Date.now() - 1000), 'Your Premium has expired'],
  [premium(Date.now() - 8 * DAY), 'Connect to confirm Premium'],
] as const) {
  test(`Settings says "${detail}"`, async ({ app }) => {
    await app.open({ ...FREE, ...entitlement }, '/settings')
    await expect(app.id('open-paywall')).toContainText(detail)
  })
}

test('a purchase made offline is kept, and confirmed quietly without a second charge', async ({
  app,
  context,
}) => {
  const receipt = () => app.page.evaluate(() => localStorage.getItem('test-store:receipt'))
  await app.open(FREE, '/paywall')
  await app.id('buy').waitFor()
  await context.setOffline(true)
  await app.tap('buy')
  await expect(app.text('You will not be charged again')).toBeVisible()
  const bought = await receipt()
  await context.setOffline(false)
  await expect(app.id('premium-active')).toBeVisible()
  expect(await receipt()).toBe(bought)
})

test('offline, Premium holds on day 7 and asks to connect on day 8', async ({ app, context }) => {
  const verifiedAt = Date.now()
  await context.route('**/entitlement/verify', (route) => route.abort())
  await app.page.clock.install({ time: verifiedAt + 6.9 * DAY })
  await app.open({
    ...FREE,
    ...premium(verifiedAt),
    receipt: { value: { text: `test:yearly:${verifiedAt}`, verified: true } },
  })
  await app.tap('open-favorites')
  await app.id('favorites').waitFor()
  await app.page.clock.fastForward(0.2 * DAY)
  await expect(app.id('favorites')).toBeVisible()
  await app.tap('back', 'open-favorites')
  await expect(app.text('Connect to confirm Premium')).toBeVisible()
  await expect(app.id('buy')).toHaveCount(0)
  await context.unroute('**/entitlement/verify')
  await app.tap('confirm-premium')
  await expect(app.id('premium-active')).toBeVisible()
})

for (const path of ['/favorites', '/languages', `/word/${HARD.id}`, `/word/${EXAM.id}`]) {
  test(`a free learner's link to ${path} opens the Paywall`, async ({ app }) => {
    await app.open(FREE, path)
    await expect(app.id('paywall')).toBeVisible()
    await app.tap('back')
    await expect(app.id('home')).toBeVisible()
  })
}

test('after expiry, Resume offers to renew or to go on with the free words', async ({ app }) => {
  const expired = premium(Date.now() - DAY, Date.now() - 1000)
  await app.open(
    { ...pausedSession({ concepts: [HARD.id.slice(3), 'dog'] }), ...expired },
    '/practice',
  )
  await app.tap('renew')
  await expect(app.text('Your Premium has expired')).toBeVisible()
  await app.tap('back')
  await expect(app.id('locked-session')).toContainText('1 word leaves the session')
  await app.tap('free-words-only')
  await expect(app.id('prompt')).toHaveText('dog')
  await expect(app.id('progress')).toHaveText('1 / 1')
})

test('after expiry, a session with no free word left waits, and earns nothing', async ({ app }) => {
  await app.resume({ concepts: ['dog', HARD.id.slice(3)], reps: 1 }, premium())
  await app.writeWord()
  await app.tap('exit-session')
  await app.page.clock.install({ time: Date.now() + 400 * DAY })
  await app.goto('/practice')
  await expect(app.id('renew')).toBeVisible()
  await expect(app.id('free-words-only')).toHaveCount(0)
  await app.tap('back')
  await expect(app.id('today-title')).toHaveText('Word 2 of 2')
  await expect(app.id('streak')).toHaveText('Start a streak')
})

test('a locked pool entry shows its term and a lock, but not its meaning', async ({ app }) => {
  await app.open(FREE, '/words')
  await app.tap('open-filters', 'pool-level-B1', 'close-filters')
  const row = app.id('word-row').filter({ hasText: HARD.term }).first()
  await expect(row).toHaveText(new RegExp(`^${HARD.term}.?PremiumB1Core$`))
  await row.click()
  await expect(app.id('paywall')).toBeVisible()
})

test('the pool scrolls to its last word, and a new search starts from the top', async ({ app }) => {
  await app.open(FREE, '/words')
  await app.id('word-row').first().hover()
  await expect(async () => {
    await app.page.mouse.wheel(0, 1e6)
    await expect(app.id('word-term').getByText(words.at(-1)!.term, { exact: true })).toBeInViewport(
      { timeout: 500 },
    )
  }).toPass()
  expect(await app.id('word-row').count()).toBeLessThan(60)
  await app.id('search').fill('ja')
  await expect(app.id('word-term').getByText('ja', { exact: true }).first()).toBeInViewport()
})

test('a list on a hidden screen draws no more rows, and keeps its place', async ({ app }) => {
  await app.open(FREE, '/words')
  await app.id('word-row').first().hover()
  await app.page.mouse.wheel(0, 3000)
  const term = app.id('word-term').getByText(words[42]!.term, { exact: true })
  await term.click()
  await app.tap('toggle-known', 'back', 'tab-settings', 'open-paywall', 'back', 'tab-words')
  await expect(term).toBeInViewport()
  expect(await app.page.getByTestId('word-row').count()).toBeLessThan(60)
})

test('a word found in the pool becomes a favorite, and is practised', async ({ app }) => {
  await app.open({ ...profile('en', 'zh'), ...premium() }, '/words')
  await app.id('search').fill('xue2 xiao')
  await app.id('word-row').filter({ hasText: '学校' }).click()
  await expect(app.id('translation')).toHaveText('school')
  await app.tap('toggle-favorite', 'back', 'tab-home', 'open-favorites', 'practise-favorites')
  await expect(app.id('prompt')).toHaveText('school')
})

test('changing the pair asks about a paused session, and keeps marks per language', async ({
  app,
}) => {
  await app.open({
    ...pausedSession({ concepts: ['cat'] }),
    ...premium(),
    ...marks('de', ['de:dog'], { known: true }),
  })
  await app.tap(
    'tab-settings',
    'change-languages',
    'target-fr',
    'save-languages',
    'confirm-replace',
    'tab-statistics',
  )
  await expect(app.id('known-count')).toHaveText('0')
  await app.tap(
    'tab-settings',
    'change-languages',
    'native-ar',
    'target-de',
    'save-languages',
    'tab-statistics',
  )
  await expect(app.id('known-count')).toHaveText('1')
  await expect(app.page.locator('html')).toHaveAttribute('dir', 'rtl')
})
