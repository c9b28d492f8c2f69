import { chromium } from '@playwright/test'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import formatOne from '../mobile/tests/format-1.json'
import { findChromium } from '../scripts/chromium'
import { App } from './support/App'
import { DAY, pausedSession, poolOf, premium, profile } from './support/seeds'
import { expect, test } from './support/test'

test('a verdict that was shown outlives a kill of the whole browser', async ({ appUrl }) => {
  const profileDir = mkdtempSync(join(tmpdir(), 'vocab-profile-'))
  async function launch() {
    const context = await chromium.launchPersistentContext(profileDir, {
      executablePath: findChromium(),
      serviceWorkers: 'block',
    })
    return { context, app: new App(await context.newPage(), appUrl) }
  }
  try {
    const { context, app } = await launch()
    const concepts = poolOf('en', 'de')
      .words.slice(0, 9)
      .map(({ id }) => id.slice(3))
    await app.resume({ concepts, reps: 1 })
    const devTools = await context.browser()!.newBrowserCDPSession()
    const { processInfo } = await devTools.send('SystemInfo.getProcessInfo')
    for (let n = 0; n < 6; n += 1) await app.writeWord()
    await app.answer('qqq')
    await app.id('verdict-wrong').waitFor()
    const closed = context.waitForEvent('close')
    for (const { id, type } of processInfo)
      if (type === 'browser' || /storage/i.test(type)) process.kill(id, 'SIGKILL')
    await closed

    const { context: reopened, app: after } = await launch()
    await after.goto('/practice')
    await expect(after.id('progress')).toHaveText('7 / 9')
    await expect(after.id('attempt')).toHaveText('qqq')
    await reopened.close()
  } finally {
    rmSync(profileDir, { recursive: true, force: true, maxRetries: 5 })
  }
})

test('version 1.0’s data moves from localStorage once, and its session goes on', async ({
  app,
}) => {
  await app.page.addInitScript(() => {
    navigator.storage.persist = async () =>
      Boolean(Object.assign(window, { wasAskedToPersist: true }))
  })
  await app.goto('/health')
  await app.page.evaluate((records) => {
    for (const [key, record] of Object.entries(records))
      localStorage.setItem(key, JSON.stringify(record))
  }, formatOne)
  await app.goto()
  await app.tap('resume-session')
  await expect(app.field).toHaveValue('hau')
  await expect(app.id('attempt')).toHaveText('hallox')
  await app.answer('hallo')
  await app.page.reload()
  await expect(app.id('progress')).toHaveText('3 / 7')
  expect(await app.page.evaluate('[Object.keys(localStorage), window.wasAskedToPersist]')).toEqual([
    [],
    true,
  ])
})

test('data from a newer version is left untouched, and the screen says to update', async ({
  app,
}) => {
  const records: [string, string][] = [['vocab:profile', '{"version":7,"entries":{"value":{}}}']]
  await app.store(records)
  await app.goto()
  await expect(app.id('storage-newer')).toContainText('Update the app')
  expect(await app.records()).toEqual(Object.fromEntries(records))
})

async function restore(app: App, content: Buffer) {
  const file = test.info().outputPath('backup.json')
  writeFileSync(file, content)
  const choosing = app.page.waitForEvent('filechooser')
  await app.tap('restore-backup')
  await (await choosing).setFiles(file)
}

test('a backup moves a learner to a fresh browser, without Premium', async ({ app, browser }) => {
  const today = Date.parse('2027-03-10T12:00:00+01:00')
  await app.page.clock.install({ time: today - DAY })
  const streak = { value: { current: 4, best: 6, lastActiveDate: '2027-03-08' } }
  await app.resume(
    { concepts: ['dog', 'cat', 'water'], teaches: true, reps: 1 },
    { streak, ...premium(today) },
  )
  await app.tap('mark-known')
  await app.finishSession()
  await app.page.clock.setSystemTime(today)
  await app.goto()
  await expect(app.id('today-title')).toHaveText('2 reviews + 10 new')
  await app.tap('start-today')
  const prompt = await app.id('prompt').textContent()
  await app.field.fill('hau')
  const downloading = app.page.waitForEvent('download')
  await app.tap('exit-session', 'tab-settings', 'save-backup')
  const file = readFileSync(await (await downloading).path())

  const context = await browser.newContext()
  const fresh = new App(await context.newPage(), app.url)
  await fresh.page.clock.install({ time: today })
  await fresh.onboard('en', 'fr')
  await fresh.tap('tab-settings')
  await restore(fresh, file)
  await expect(fresh.id('backup-holds')).toContainText(
    /English → German\s+Words met: 2\s+Known words: 1/,
  )
  await expect(fresh.id('backup-replaces')).toContainText('English → French')
  await fresh.tap('confirm-restore')
  await expect(fresh.id('backup-done')).toBeVisible()
  await fresh.tap('tab-statistics')
  await expect(fresh.id('current-streak')).toHaveText('5')
  await expect(fresh.id('known-count')).toHaveText('1')
  await expect(fresh.id('review-chart')).toHaveAttribute('aria-label', /^Mar 10: 2;/)
  await fresh.tap('tab-home')
  await expect(fresh.id('home').getByTestId('lock')).toBeVisible()
  await fresh.tap('resume-session')
  await expect(fresh.id('prompt')).toHaveText(prompt!)
  await expect(fresh.field).toHaveValue('hau')
  await context.close()
})

test('a file that is no whole backup is refused, and so is a cancelled restore', async ({
  app,
}) => {
  const whole = readFileSync('mobile/tests/backup-1.json')
  await app.open({ ...pausedSession({ concepts: ['dog'] }), ...profile('en', 'de') }, '/settings')
  const before = await app.records()
  for (const [buffer, reason] of [
    [whole.subarray(0, 900), 'damaged'],
    [Buffer.from('term,meaning\n'), 'not a backup of this app'],
    [Buffer.from(String(whole).replace('"version": 1', '"version": 2')), 'newer version'],
    [Buffer.alloc(50_000_001), 'at most 50 MB'],
  ] as const) {
    await restore(app, buffer)
    await expect(app.id('backup-problem')).toContainText(reason)
  }
  await restore(app, whole)
  await app.tap('cancel-restore')
  expect(await app.records()).toEqual(before)
})
