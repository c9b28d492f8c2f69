import type { App } from './support/App'
import { profile } from './support/seeds'
import { expect, test } from './support/test'

test('a reload at each state of a word comes back to that state', async ({ app }) => {
  await app.resume({ concepts: ['dog', 'cat'], reps: 2 })
  const reload = () => app.page.reload()

  await app.field.fill('Hu')
  await reload()
  await expect(app.field).toHaveValue('Hu')

  await app.answer('Hunt')
  await reload()
  await expect(app.id('attempt')).toHaveText('Hunt')
  await expect(app.id('typo')).toBeVisible()

  await app.answer('Hund')
  await reload()
  await expect(app.id('rep-counter')).toHaveText('1 of 2')
  await expect(app.id('shown-answer')).toBeHidden()

  await app.answer('Hund')
  await reload()
  await expect(app.id('prompt')).toHaveText('cat')

  await app.tap('reveal')
  await reload()
  await expect(app.id('shown-answer')).toHaveText('Katze')

  await app.tap('practice-menu', 'reset-session')
  await reload()
  await app.tap('undo-reset')
  await app.answer('Katze')
  await app.answer('Katze')
  await reload()
  await app.id('second-look').waitFor()
  await app.finishSession()
  await reload()
  await expect(app.id('summary-wrong')).toHaveText('1')
  await expect(app.id('summary-revealed')).toHaveText('1')
})

test('Undo is offered for 10 seconds, by stored time', async ({ app }) => {
  await app.page.clock.install()
  await app.resume({ concepts: ['dog', 'cat'] })
  await app.tap('practice-menu', 'reset-session')
  await app.page.clock.fastForward(5000)
  await expect(app.id('undo-reset')).toBeVisible()
  await app.page.clock.fastForward(5000)
  await expect(app.id('undo-reset')).toBeHidden({ timeout: 1000 })
  await app.page.reload()
  await expect(app.field).toBeVisible()
  await expect(app.id('undo-reset')).toHaveCount(0)
})

test('the browser’s Back saves the draft', async ({ app }) => {
  await app.resume({ concepts: ['house'] })
  await app.page.keyboard.type('hau')
  await app.page.goBack()
  await app.tap('resume-session')
  await expect(app.field).toHaveValue('hau')
})

test('a second tab follows newer progress', async ({ app }) => {
  await app.resume({ concepts: ['dog', 'cat', 'water'], reps: 1 })
  const second = await app.inNewTab()
  await second.tap('resume-session')
  await second.writeWord()
  await expect(app.id('prompt')).toHaveText('cat')
})

test('a second tab that slept never overwrites newer progress', async ({ app }) => {
  await app.page.addInitScript(
    () => void (BroadcastChannel.prototype.addEventListener = () => undefined),
  )
  await app.resume({ concepts: ['dog', 'cat', 'water'], reps: 1 })
  const second = await app.inNewTab()
  await second.tap('resume-session')
  await second.writeWord()
  await second.writeWord()
  await app.answer('falsch')
  await expect(app.id('storage-other_tab')).toBeVisible()
  await expect(app.id('progress')).toHaveText('3 / 3')
  expect(await app.stored()).not.toContain('falsch')
})

test('with storage full, practice goes on and is saved once there is room', async ({ app }) => {
  await app.resume({ concepts: ['dog', 'cat'], reps: 1 })
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype
    Object.assign(window, { makeRoom: () => (IDBObjectStore.prototype.put = put) })
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError')
    }
  })
  await app.writeWord()
  await expect(app.id('storage-failed')).toBeVisible()
  await app.page.evaluate('makeRoom() && 0')
  await app.page.getByRole('button', { name: 'Try again' }).click()
  await expect(app.id('storage-failed')).toBeHidden()
  await app.page.reload()
  await expect(app.id('prompt')).toHaveText('cat')
})

test('a damaged record is reported, and the session is intact', async ({ app }) => {
  await app.resume({ concepts: ['dog'] }, { streak: { value: 'broken' } })
  await expect(app.id('storage-damaged')).toBeVisible()
  await expect(app.id('prompt')).toHaveText('dog')
})

test.describe(() => {
  test.use({ expectsCrash: true })
  test('a screen that throws shows a way back, with the session intact', async ({ app }) => {
    await app.resume({ concepts: ['dog'] })
    await app.answer('Hund')
    await app.field.fill('Hu')
    await app.page.evaluate(() => {
      const { pow } = Math
      Object.assign(window, { mend: () => (Math.pow = pow) })
      Math.pow = () => {
        throw new Error('A fault while drawing')
      }
    })
    await app.tap('practice-menu')
    await expect(app.text('Something went wrong')).toBeVisible()
    await app.page.evaluate('mend()')
    await app.tap('back-home', 'resume-session')
    await expect(app.id('rep-counter')).toHaveText('1 of 2')
    await expect(app.field).toHaveValue('Hu')
  })
})

test.describe('the streak', () => {
  const streak = (lastActiveDate: string) => ({
    ...profile('en', 'de'),
    streak: { value: { current: 4, best: 4, lastActiveDate } },
  })
  async function finishSession(app: App, expected: number) {
    await app.start(1, 1)
    await app.finishSession()
    await app.tap('back-home')
    await expect(app.id('streak')).toHaveText(`${expected}-day streak`)
  }

  test('grows on both sides of midnight, and lapses at the midnight after a missed day', async ({
    app,
  }) => {
    await app.page.clock.install({ time: '2027-03-10T23:50:00+01:00' })
    await app.open(streak('2027-03-09'))
    await finishSession(app, 5)
    await app.page.clock.fastForward('15:00')
    await finishSession(app, 6)
    await app.page.clock.fastForward('24:00:00')
    await expect(app.id('today')).toHaveText('Today 0 / 10')
    await expect(app.id('streak')).toHaveText('6-day streak')
    await app.page.clock.fastForward('24:00:00')
    await expect(app.id('streak')).toHaveText('Start a streak')
  })

  test('holds across the 25-hour day, and restarts when the clock was far wrong', async ({
    app,
  }) => {
    await app.page.clock.install({ time: '2027-10-31T23:30:00+01:00' })
    await app.open(streak('2027-10-30'))
    await finishSession(app, 5)
    await app.page.clock.setSystemTime('2027-06-01T12:00:00+02:00')
    await finishSession(app, 1)
  })

  test.describe(() => {
    test.use({ timezoneId: 'Pacific/Honolulu' })
    test('survives a flight west into yesterday', async ({ app }) => {
      await app.page.clock.install({ time: '2027-03-09T20:00:00-10:00' })
      await app.open(streak('2027-03-10'))
      await finishSession(app, 4)
      await app.page.clock.setSystemTime('2027-03-11T09:00:00-10:00')
      await finishSession(app, 5)
    })
  })
})
