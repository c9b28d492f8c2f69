import type { Locator } from '@playwright/test'
import type { App } from './support/App'
import { marks, pausedSession, premium, profile, type Tables } from './support/seeds'
import { expect, test } from './support/test'

test.use({ build: 'sandbox', hasTouch: true, contextOptions: { reducedMotion: 'reduce' } })

const THREE = ['dog', 'cat', 'water']
const GAPS_MS = [60, 150, 250]
const MARKED = marks('de', ['de:dog', 'de:cat', 'de:water'], { known: true, favorite: true })
const inMode = (mode: 'writing' | 'flashcard' | 'quiz', teaches = false) =>
  pausedSession({ concepts: THREE, modes: [mode], teaches })

/** The page's clock stands still between the taps, so that a busy machine cannot stretch the gap. */
async function stopClock({ page }: App) {
  await page.locator('html[data-held=""]').waitFor()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000))
}

async function centreOf(control: Locator) {
  await control.evaluate((node) => node.scrollIntoView({ block: 'center' }))
  const { x, y, width, height } = (await control.boundingBox())!
  return [x + width / 2, y + height / 2] as const
}

async function twice({ page }: App, press: () => Promise<unknown>, gapMs: number) {
  await press()
  // In real time, for the save and the render.
  await page.waitForTimeout(150)
  await page.clock.runFor(gapMs)
  await press()
  await page.clock.resume()
}

const WAYS = {
  async mouse(app: App, control: Locator, gapMs: number) {
    const point = await centreOf(control)
    await twice(app, () => app.page.mouse.click(...point), gapMs)
  },
  async touch(app: App, control: Locator, gapMs: number) {
    const point = await centreOf(control)
    await twice(app, () => app.page.touchscreen.tap(...point), gapMs)
  },
  async 'held Enter'(app: App, control: Locator) {
    await control.focus()
    // Longer than any hold, since a key repeats for as long as it is down.
    await twice(app, () => app.page.keyboard.down('Enter'), 900)
    await app.page.keyboard.up('Enter')
  },
}

test.beforeEach(({ page }) => page.clock.install())

const SCENES: Record<string, [tables: Tables, path: string, ...taps: string[]]> = {
  onboarding: [{}, '/', 'target-de'],
  'sign-in': [profile('en', 'de'), '/sign-in'],
  home: [profile('en', 'de'), '/'],
  'home with a paused session': [inMode('writing'), '/'],
  'goal sheet': [profile('en', 'de'), '/', 'today-choices'],
  setup: [inMode('writing'), '/setup'],
  'replace sheet': [inMode('writing'), '/setup', 'start-session'],
  teaching: [inMode('writing', true), '/practice'],
  'writing with the menu and Undo': [inMode('writing'), '/practice', 'mark-known', 'practice-menu'],
  flashcard: [inMode('flashcard'), '/practice'],
  'flipped flashcard': [inMode('flashcard'), '/practice', 'flip'],
  quiz: [inMode('quiz'), '/practice'],
  summary: [pausedSession({ concepts: ['dog'] }), '/practice', 'skip', 'skip'],
  words: [profile('en', 'de'), '/words'],
  'words being marked': [profile('en', 'de'), '/words', 'select-known', 'select-all'],
  word: [profile('en', 'de'), '/word/de:dog'],
  statistics: [{ ...profile('en', 'de'), ...MARKED }, '/statistics'],
  favorites: [{ ...profile('en', 'de'), ...MARKED, ...premium() }, '/favorites'],
  settings: [profile('en', 'de'), '/settings'],
  'erase sheet': [profile('en', 'de'), '/settings', 'erase-data'],
  'last erase sheet': [profile('en', 'de'), '/settings', 'erase-data', 'erase-continue'],
  paywall: [profile('en', 'de'), '/paywall'],
  languages: [{ ...profile('en', 'de'), ...premium() }, '/languages'],
}

/** Notes each button that a click reaches. A key or a radio button may take both of two taps. */
function notePresses() {
  const pressed: Element[] = []
  Object.assign(window, { pressed })
  const note = ({ target }: Event) => {
    const button = (target as Element).closest('button')
    const isRepeatable =
      button === pressed[0] && button?.matches('.instant, [role=radio], [role=tab]')
    if (button && !isRepeatable) pressed.push(button)
  }
  addEventListener('click', note, true)
}

/** One button of each kind: the rows of a list, or the chips of a group, are all alike. */
function kindsOfButton() {
  const top = document.querySelector('[role=dialog]') ?? document
  const kinds = new Map<string, string>()
  for (const button of top.querySelectorAll<HTMLElement>('button:not([aria-disabled=true])')) {
    const id = button.dataset.testid ?? ''
    const kind = id.replace(
      /(native|target|level|category|topic|letter|goal|count|reps|mode|billing|tab|plan)-.*/,
      '$1',
    )
    const key = `${kind} ${button.role}`
    if (id && button.checkVisibility() && !kinds.has(key)) kinds.set(key, id)
  }
  return [...kinds.values()]
}

for (const [name, [tables, path, ...taps]] of Object.entries(SCENES)) {
  test(`a double tap or a held Enter presses each button once: ${name}`, async ({ app }) => {
    test.slow()
    // A file picker would wait for a file.
    app.page.on('filechooser', () => undefined)
    async function openScene() {
      await app.open(tables, path)
      await app.page.locator('button').first().waitFor()
      if (path === '/' && tables.profile) await app.id('topic-food').waitFor()
      await app.tap(...taps)
      await stopClock(app)
    }
    await openScene()
    const testIds = await app.page.evaluate(kindsOfButton)
    await app.page.clock.resume()
    expect(testIds.length).toBeGreaterThan(1)

    const faults: string[] = []
    for (const [n, testId] of testIds.entries()) {
      for (const [m, [way, pressTwice]] of Object.entries(WAYS).entries()) {
        await openScene()
        await app.page.evaluate(notePresses)
        await pressTwice(app, app.id(testId).first(), GAPS_MS[(n + m) % GAPS_MS.length]!)
        const count = await app.page.evaluate('pressed.length')
        if (count !== 1) faults.push(`${testId} by ${way}: ${count} presses`)
      }
    }
    expect(faults).toEqual([])
  })
}

for (const [way, pressTwice] of Object.entries(WAYS)) {
  test(`by ${way}, nothing unseen is graded, marked, skipped or discarded`, async ({ app }) => {
    async function slip(tables: Tables, path: string, control: () => Locator) {
      await app.open(tables, path)
      await control().waitFor()
      await stopClock(app)
      await pressTwice(app, control(), 150)
    }

    await slip(inMode('flashcard'), '/practice', () => app.id('flip'))
    await expect(app.id('knew-it')).toBeVisible()
    await slip(inMode('writing'), '/practice', () => app.id('mark-known'))
    await expect(app.id('progress')).toHaveText('1 / 2')
    await slip(inMode('writing'), '/practice', () => app.id('skip'))
    await expect(app.id('prompt')).toHaveText('cat')
    await slip({ ...profile('en', 'de'), ...MARKED }, '/statistics', () =>
      app.id('unmark-known').first(),
    )
    await expect(app.id('known-count')).toHaveText('2')
    await slip(inMode('writing'), '/setup', () => app.id('start-session'))
    await expect(app.id('confirm-replace')).toBeVisible()
    await expect(app.id('confirm-replace')).not.toBeFocused()

    await app.page.setViewportSize({ width: 390, height: 520 })
    await slip(inMode('writing'), '/practice', () =>
      app.page.getByRole('button', { name: 'Repetitions: 0 of 2' }),
    )
    await expect(app.id('reps-value')).toHaveText('2×')
    await expect(app.id('undo-reset')).toHaveCount(0)
  })
}

test('a double tap on Check leaves the finished word in view', async ({ app }) => {
  await app.resume({ concepts: THREE, reps: 1 })
  await app.field.fill('Hund')
  await stopClock(app)
  await WAYS.touch(app, app.id('check'), 250)
  await expect(app.id('finished-word')).toBeVisible({ timeout: 500 })
})

test('a tap on a quiz’s Next just after it has advanced does nothing', async ({ app }) => {
  await app.open(inMode('quiz'), '/practice')
  await app.id('quiz-option').first().waitFor()
  await stopClock(app)
  await app
    .id('quiz-option')
    .filter({ hasText: /^Hund$/ })
    .dispatchEvent('click')
  await app.id('next').waitFor()
  const { x, y, width } = (await app.id('next').boundingBox())!
  await app.page.clock.runFor(1500)
  await expect(app.id('prompt')).toHaveText('cat')
  await app.page.clock.runFor(550)
  await app.page.touchscreen.tap(x + width - 20, y + 20)
  await app.page.clock.resume()
  await app.tap('skip')
  await expect(app.id('progress')).toHaveText('2 / 3')
})

test('steppers, letter keys and different chips take presses as fast as they come', async ({
  app,
}) => {
  const clickAll = async (...testIds: string[]) => {
    for (const id of testIds) await app.page.mouse.click(...(await centreOf(app.id(id))))
  }
  await app.resume({ concepts: THREE })
  await app.tap('practice-menu')
  await stopClock(app)
  await clickAll('reps-more', 'reps-more', 'letter-ä', 'letter-ä')
  await expect(app.id('reps-value')).toHaveText('4×')
  await expect(app.field).toHaveValue('ää')
  await app.page.clock.resume()
  await app.tap('exit-session', 'new-session')
  await stopClock(app)
  await clickAll('level-A1', 'level-A2')
  for (const id of ['level-A1', 'level-A2']) await expect(app.id(id)).toBeChecked()
})
