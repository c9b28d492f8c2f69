import { LANGUAGES } from '@vocab/core'
import { source as axeSource } from 'axe-core'
import type { App } from './support/App'
import { profile } from './support/seeds'
import { expect, test } from './support/test'
import { tour } from './support/tour'

test.use({
  build: 'sandbox',
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
})

/** Text that is cut off or broken inside a word, anything that scrolls sideways, and small targets. */
function findLayoutFaults(): string[] {
  const faults: string[] = []
  // The app's keys are as narrow as a system keyboard's.
  const isShown = (node: Element) =>
    node.checkVisibility({ opacityProperty: true }) && !node.closest('[aria-hidden=true], .key')
  for (const node of [...document.querySelectorAll<HTMLElement>('body *')].filter(isShown)) {
    const name = node.dataset.testid ?? node.textContent.slice(0, 40)
    const { width, height } = node.getBoundingClientRect()
    const scrolls = /auto|scroll/.test(
      getComputedStyle(node).overflowX + getComputedStyle(node).overflowY,
    )
    if (scrolls && node.scrollWidth > node.clientWidth + 1) faults.push(`scrolls sideways: ${name}`)
    if (
      node.matches(
        'input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]',
      )
    ) {
      if (Math.min(width, height) < 43.5) faults.push(`under 44 px: ${name}`)
    }
    const box = (
      node.closest('[role=button], [role=checkbox], [role=radio], [role=tab]') ?? document.body
    ).getBoundingClientRect()
    for (const text of [...node.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of text.textContent!.matchAll(/[^\s\-–/\u2E80-\uFFEF]+/g)) {
        const range = new Range()
        range.setStart(text, index)
        range.setEnd(text, index + word.length)
        const rects = [...range.getClientRects()]
        if (rects.some(({ left, right }) => left < box.left - 1 || right > box.right + 1))
          faults.push(`cut off: ${word}`)
        const isBroken = rects.some(({ top }) => Math.abs(top - rects[0]!.top) > 8)
        if (isBroken) faults.push(`broken across lines: ${word}`)
      }
    }
  }
  return faults
}

async function faultsOnTour(
  app: App,
  lang: (typeof LANGUAGES)[number],
  find: () => Promise<string[]>,
) {
  const faults: string[] = []
  await tour(app, lang, async (screen) => {
    await app.page.waitForTimeout(100)
    faults.push(...(await find()).map((fault) => `${screen}: ${fault}`))
  })
  return faults
}

for (const lang of LANGUAGES) {
  test(`every screen fits 320 px in ${lang}`, async ({ app }) => {
    expect(await faultsOnTour(app, lang, () => app.page.evaluate(findLayoutFaults))).toEqual([])
  })
}

for (const [lang, width, height] of [
  ['en', 390, 844],
  ['de', 320, 568],
  ['ar', 320, 568],
] as const) {
  test(`every screen takes text at 200% in ${lang}, at ${width} px`, async ({ app }) => {
    await app.page.setViewportSize({ width, height })
    await app.page.addInitScript(() =>
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = '200%'),
      ),
    )
    const faults = await faultsOnTour(app, lang, () => app.page.evaluate(findLayoutFaults))
    // In so little room the special letters keep to one row, which is meant to scroll.
    expect(faults.filter((fault) => !/scrolls sideways: (éè|äö)/.test(fault))).toEqual([])
  })
}

for (const [lang, colorScheme] of [
  ['en', 'light'],
  ['en', 'dark'],
  ['ar', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`axe finds nothing on any screen in ${lang}, ${colorScheme}`, async ({ app }) => {
    await app.page.emulateMedia({ colorScheme })
    await app.page.addInitScript(axeSource)
    const runAxe = () =>
      app.page.evaluate<string[]>(
        'axe.run().then(({ violations }) => violations.flatMap((v) => v.nodes.map((n) => `${v.id} ${n.html.slice(0, 160)}`)))',
      )
    expect(await faultsOnTour(app, lang, runAxe)).toEqual([])
  })
}

test('Arabic mirrors at once: the back arrow, the slider, progress and the chart', async ({
  app,
}) => {
  const xOf = async (testId: string) => (await app.id(testId).boundingBox())!.x
  await app.goto()
  await app.tap('native-ar', 'target-de')
  await expect(app.id('onboarding-continue')).toHaveText(/\p{Script=Arabic}/u)
  await app.tap('onboarding-continue', 'skip-sign-in', 'tab-statistics')
  expect(await xOf('tab-home')).toBeGreaterThan(await xOf('tab-settings'))
  expect((await app.id('activity-chart').locator('> *').last().boundingBox())!.x).toBeLessThan(60)

  await app.tap('tab-home', 'new-session')
  expect(await xOf('back')).toBeGreaterThan(160)
  await expect(app.id('back').locator('[aria-hidden]')).toHaveCSS(
    'transform',
    'matrix(-1, 0, 0, 1, 0, 0)',
  )
  await app
    .id('count-slider')
    .click({ position: { x: (await app.id('count-slider').boundingBox())!.width - 2, y: 22 } })
  await expect(app.id('count-value')).toHaveText('1')
  const thumb = await app.id('count-slider').locator('> *').nth(1).boundingBox()
  expect(thumb!.x).toBeGreaterThan(240)
  await app.id('count-slider').press('ArrowLeft')
  await app.tap('start-session', 'skip', 'skip', 'skip')
  await expect(app.id('progress')).toHaveText('2 / 2')
  const bar = app.page.getByRole('progressbar').filter({ visible: true })
  const [track, fill] = [await bar.boundingBox(), await bar.locator('> *').first().boundingBox()]
  expect(fill!.x).toBeCloseTo(track!.x + track!.width / 2, 0)
  await expect(app.field).toHaveAttribute('dir', 'ltr')
})

test('a button centres what it is told to centre', async ({ app }) => {
  await app.open(profile('en', 'de'), '/settings')
  for (const id of ['tab-home', 'default-reps-2', 'strict-spelling']) {
    await expect(app.id(id)).toHaveCSS('align-items', 'center')
  }
})

test('Chinese and Japanese text each carry their own language tag', async ({ app }) => {
  await app.open(profile('zh', 'ja'), '/word/ja:water')
  const langOf = (id: string) =>
    app.id(id).evaluate((node) => node.closest('[lang]')?.getAttribute('lang'))
  expect([await langOf('translation'), await langOf('shown-answer')]).toEqual(['zh-Hans', 'ja'])
})

test('the verdict and the count are in live regions, and Space works a chip', async ({ app }) => {
  await app.open(profile('en', 'de'), '/setup')
  await app.id('level-A2').click({ trial: true })
  await app.id('level-A2').press('Space')
  await expect(app.id('level-A2')).toBeChecked()
  await app.tap('start-session')
  await app.answer((await app.word()).term)
  for (const id of ['rep-counter', 'verdict-exact'])
    await expect(app.page.locator('[aria-live]').getByTestId(id)).toBeVisible()
})
