import { keysFor } from '@vocab/core/keys'
import type { App } from './support/App'
import { poolOf } from './support/seeds'
import { expect, test } from './support/test'

test.use({ viewport: { width: 320, height: 548 } })

const markedKey = ({ page }: App) => page.locator('[data-next]')

for (const [target, wrong] of [
  ['ru', 'школо'],
  ['el', 'σχολίο'],
  ['ar', 'مدرسه'],
  ['hi', 'स्कुल'],
  ['ko', '학고'],
] as const) {
  test(`a beginner writes ${target} by the marked keys, with a correction in view at 320×568`, async ({
    app,
  }) => {
    await app.resume({ target, concepts: ['school'], teaches: true, reps: 2 })
    await app.tap('script-keys')
    await expect(app.field).toHaveAttribute('inputmode', 'none')
    await app.answer(wrong)
    for (const id of [
      'prompt',
      'answer-input',
      'attempt',
      'shown-answer',
      'verdict-wrong',
      'reveal',
      'app-keys',
    ]) {
      await expect(app.id(id)).toBeInViewport({ ratio: 0.95 })
    }
    const presses = keysFor((await app.word()).term).length + 1
    for (let n = 0; n < presses; n += 1) await markedKey(app).click()
    await expect(app.id('rep-counter')).toHaveText('1 of 2')
    await expect(markedKey(app)).toHaveCount(0)
    await expect(app.field).toBeFocused()
  })
}

test('half a syllable is saved, a held Backspace repeats, and the choice of keys is kept', async ({
  app,
}) => {
  await app.resume({ target: 'ko', concepts: ['school'] })
  await app.tap('script-keys', 'letter-ㅎ', 'letter-ㅏ', 'letter-ㄱ', 'letter-ㄱ')
  await app.page.reload()
  await expect(app.field).toHaveValue('학ㄱ')
  await app.tap('letter-ㅛ', 'key-backspace', 'key-backspace', 'key-backspace')
  await expect(app.field).toHaveValue('하')
  await app.id('key-backspace').hover()
  await app.page.mouse.down()
  await expect(app.field).toHaveValue('')
  await app.page.mouse.up()

  await app.tap('system-keyboard')
  await app.page.reload()
  await app.answer('hakgyo')
  await expect(app.id('verdict-retry')).toContainText('Use the app’s keys')
  await expect(app.id('script-keys')).toHaveText(/keys/)
  await expect(app.field).not.toHaveAttribute('inputmode')
  await app.tap('script-keys')
  await expect(app.field).toHaveValue('')
  await expect(app.id('verdict-retry')).toBeHidden()
})

test('200 fast presses lose none, and render no React component between answers', async ({
  app,
}) => {
  const commits = await app.countRenders()
  const words = poolOf('en', 'ko').words.slice(0, 20)
  await app.resume(
    { target: 'ko', concepts: words.map(({ id }) => id.slice(3)) },
    { keys: { ko: true } },
  )
  await app.id('check').click({ trial: true })
  await app.page.waitForTimeout(1000)
  const places = await app.page
    .locator('button.key')
    .evaluateAll((keys) =>
      keys.map(
        (key) =>
          [
            key.dataset.testid,
            key.getBoundingClientRect().x + 9,
            key.getBoundingClientRect().y + 9,
          ] as const,
      ),
    )
  async function press(testId: string) {
    const [, x, y] = places.find(([id]) => id === testId)!
    await app.page.mouse.click(x, y)
  }
  const keysOf = (term: string) =>
    keysFor(term).map((key) => (key === ' ' ? 'key-space' : `letter-${key}`))

  const before = await commits()
  for (const id of ['letter-ㅁ', 'letter-ㅜ', 'key-backspace', 'key-backspace']) await press(id)
  expect(await commits()).toBe(before)

  const presses = words.flatMap(({ term }) => [...keysOf(term), 'check', ...keysOf(term), 'check'])
  expect(presses.length).toBeGreaterThanOrEqual(200)
  for (const id of presses) await press(id)
  await expect(app.id('summary-correct')).toHaveText('20')
})

test('Japanese takes romaji and shows the kana, and the romanisation can be hidden', async ({
  app,
}) => {
  await app.resume({ target: 'ja', concepts: ['school'], reps: 3 })
  await app.answer('gakko')
  await expect(app.id('verdict-wrong')).toBeVisible()
  await app.answer('gakkou')
  await expect(app.id('shown-reading')).toHaveText('がっこう')
  await expect(app.id('shown-romanization')).toHaveText('gakkō')
  await expect(app.id('shown-answer')).toBeHidden()
  await app.tap(
    'exit-session',
    'tab-settings',
    'show-romanization',
    'tab-home',
    'resume-session',
    'reveal',
  )
  await expect(app.id('shown-reading')).toBeVisible()
  await expect(app.id('shown-romanization')).toHaveCount(0)
})
