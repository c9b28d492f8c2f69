import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzippedPageScriptBytes, pageScripts } from '../scripts/pageScripts'
import { startServer } from '../server/tests/support'
import { App } from './support/App'
import { BUILDS } from './support/builds'
import { profile } from './support/seeds'
import { expect, test } from './support/test'

const { dir } = BUILDS.release

test('a default build sells nothing, and a test receipt on the device gives no Premium', async ({
  app,
}) => {
  await app.open(profile('en', 'de'))
  await app.page.evaluate(() =>
    localStorage.setItem('test-store:receipt', `test:yearly:${Date.now()}`),
  )
  await app.goto('/favorites')
  await expect(app.text('Purchases are not available')).toBeVisible()
  await expect(app.page.getByTestId(/^(buy|restore|confirm-premium|billing-.*)$/)).toHaveCount(0)
  await app.tap('back')
  await expect(app.id('lock')).toHaveCount(1)
})

test('a provider that is not configured shows no button', async ({ app }) => {
  await app.open(profile('en', 'de'), '/sign-in')
  await expect(app.id('submit-email')).toBeVisible()
  await expect(app.page.getByTestId(/^sign-in-(google|apple)$/)).toHaveCount(0)
})

test('Home needs only the scripts of the page, within 370 KB gzipped', async ({ app, context }) => {
  await context.route('**/*.js', (route) =>
    pageScripts(dir).some((src) => route.request().url().endsWith(src))
      ? route.continue()
      : route.abort(),
  )
  await app.open(profile('en', 'de'))
  await expect(app.id('new-session')).toBeVisible()
  expect(gzippedPageScriptBytes(dir)).toBeLessThan(370_000)

  await app.tap('new-session')
  await app.id('dead-end').waitFor()
  await context.unroute('**/*.js')
  await app.tap('retry')
  await expect(app.id('start-session')).toBeVisible()
})

test('hashed files are served compressed and for good, and the page is not', async ({
  request,
  appUrl,
}) => {
  const headersOf = async (path: string) => (await request.get(appUrl + path)).headers()
  expect(await headersOf(pageScripts(dir)[0]!)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  })
  for (const path of ['/', '/sw.js'])
    expect((await headersOf(path))['cache-control']).toContain('no-cache')
})

test('an unknown address offers the way home', async ({ app }) => {
  await app.open(profile('en', 'de'), '/no/such/page')
  await app.tap('back-home')
  await expect(app.id('home')).toBeVisible()
})

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' })
  const isInstalled = (app: App) =>
    app.page.waitForFunction(() => navigator.serviceWorker.controller !== null)

  test('the app can be installed, works with its server gone, and updates only between visits', async ({
    page,
    context,
  }) => {
    const webDir = mkdtempSync(join(tmpdir(), 'vocab-web-'))
    cpSync(dir, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) })
    const server = await startServer({ WEB_DIR: webDir })
    try {
      const app = new App(page, server.url)
      await app.onboard('en', 'de')
      await isInstalled(app)
      const devTools = await context.newCDPSession(page)
      const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])

      await app.start(2, 1)
      await app.field.fill('hau')
      const edit = (file: string, from: RegExp, to: string) =>
        writeFileSync(
          join(webDir, file),
          readFileSync(join(webDir, file), 'utf8').replace(from, to),
        )
      edit('index.html', /<title>.*<\/title>/, '<meta name="release" content="next">$&')
      edit('sw.js', /(url:"index.html",revision:")/, '$1next')
      await page.evaluate(async () => (await navigator.serviceWorker.ready).update())
      const isWaiting = () =>
        page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)
      await expect.poll(isWaiting).toBe(true)
      await expect(app.field).toHaveValue('hau')

      await server.stop()
      let reopened = app
      await expect(async () => {
        reopened = await reopened.killAndReopen()
        await expect(reopened.page.locator('meta[name=release]')).toHaveCount(1, { timeout: 500 })
      }).toPass()
      await reopened.tap('resume-session')
      await expect(reopened.field).toHaveValue('hau')
    } finally {
      await server.stop()
      rmSync(webDir, { recursive: true })
    }
  })
})
