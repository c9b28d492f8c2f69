import { marks, poolOf, profile } from './support/seeds'
import { expect, test } from './support/test'

const FIVE = ['dog', 'cat', 'water', 'bread', 'house']

test('1. Fresh install, same language', async ({ app }) => {
  await app.goto()
  await expect(app.id('native-en')).toBeChecked()
  await app.tap('native-en', 'target-en')
  await expect(app.id('onboarding-continue')).toBeDisabled()
  await expect(app.text('Choose two different languages.')).toBeVisible()
})

test('2. Free user, locked level', async ({ app }) => {
  await app.onboard('en', 'de')
  await app.tap('new-session', 'level-B1')
  await expect(app.id('paywall')).toBeVisible()
})

test('3. Narrow pool', async ({ app }) => {
  const food = poolOf('en', 'de').words.filter(
    (w) => w.level === 'A1' && w.categoryIds.includes('food'),
  )
  const known = food.slice(7).map(({ id }) => id)
  await app.open({ ...profile('en', 'de'), ...marks('de', known, { known: true }) })
  await app.tap('new-session', 'level-A1', 'category-food')
  await app.setCount(7)
  const slider = app.id('count-slider')
  await slider.press('ArrowRight')
  await slider.click({ position: { x: (await slider.boundingBox())!.width - 1, y: 20 } })
  await expect(slider).toHaveAttribute('aria-valuemax', '7')
  await expect(slider).toHaveAttribute('aria-valuenow', '7')
  await app.tap('start-session')
  await expect(app.id('progress')).toHaveText('1 / 7')
})

test('4. Repetitions to completion', async ({ app }) => {
  await app.onboard('en', 'de')
  await app.start(1, 3)
  const { term } = await app.word()
  for (const done of [0, 1, 2]) {
    await expect(app.id('rep-counter')).toHaveText(`${done} of 3`)
    await app.answer(term)
  }
  await expect(app.id('rep-counter')).toHaveText('3 of 3')
  await app.id('second-look').waitFor()
  await app.answer(term)
  await expect(app.id('summary-correct')).toHaveText('1')
})

test('5. Lower reps mid-session', async ({ app }) => {
  await app.resume({ concepts: FIVE, reps: 3 })
  await app.answer('Hund')
  await app.answer('Hund')
  await app.tap('practice-menu', 'reps-less')
  await expect(app.id('rep-counter')).toHaveText('2 of 2')
  await expect(app.id('prompt')).toHaveText('cat')
  await expect(app.id('rep-counter')).toHaveText('0 of 2')
})

test('6. Resume a draft', async ({ app }) => {
  await app.onboard('en', 'de')
  await app.start(5, 2)
  const { prompt } = await app.word()
  await app.page.keyboard.type('hau')
  const reopened = await app.killAndReopen()
  await reopened.tap('resume-session')
  await expect(reopened.id('prompt')).toHaveText(prompt)
  await expect(reopened.field).toHaveValue('hau')
})

test('7. Undo a reset', async ({ app }) => {
  await app.resume({ concepts: FIVE, reps: 1 })
  await app.answer('falsch')
  for (let n = 0; n < 4; n += 1) await app.writeWord()
  await app.page.keyboard.type('Hau')
  await app.tap('practice-menu', 'reset-session')
  await expect(app.id('progress')).toHaveText('1 / 5')
  await expect(app.field).toHaveValue('')
  await app.tap('undo-reset')
  await expect(app.id('progress')).toHaveText('5 / 5')
  await app.page.keyboard.type('s\n')
  await app.id('second-look').waitFor()
  await app.finishSession()
  await expect(app.id('summary-correct')).toHaveText('4')
  await expect(app.id('summary-wrong')).toHaveText('1')
})

test('8. Mark known', async ({ app }) => {
  await app.onboard('en', 'de')
  await app.start(1, 1)
  const { prompt } = await app.word()
  await app.tap('mark-known', 'back-home', 'tab-statistics')
  await expect(app.id('known-count')).toHaveText('1')
  await app.tap('tab-home')
  await app.start(1, 1)
  await expect(app.id('prompt')).not.toHaveText(prompt)
})

for (const [name, lastActiveDate, before, after] of [
  ['9. Streak continues', '2027-03-09', '4-day streak', 5],
  ['10. Streak resets', '2027-03-07', 'Start a streak', 1],
] as const) {
  test(name, async ({ app }) => {
    await app.page.clock.install({ time: '2027-03-10T12:00:00+01:00' })
    await app.open({
      ...profile('en', 'de'),
      streak: { value: { current: 4, best: 4, lastActiveDate } },
    })
    await expect(app.id('streak')).toHaveText(before)
    await app.start(1, 1)
    await app.finishSession()
    await app.tap('back-home')
    await expect(app.id('streak')).toHaveText(`${after}-day streak`)
  })
}
