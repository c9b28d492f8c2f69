import { readFileSync } from 'node:fs'
import type { LangCode } from '@vocab/core'
import { palettes } from '@vocab/theme'
import { gzippedPageScriptBytes, pageScripts } from '../scripts/pageScripts'
import { App } from './support/App'
import { BUILDS } from './support/builds'
import { offlineFiles, totalBytes } from './support/offlineCopy'
import { asRecords, pausedSession, premium, profile } from './support/seeds'
import { openSite, type Site } from './support/site'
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

test('the page is dark from its first paint, before any script or style sheet', async ({
  app,
  context,
}) => {
  await context.route('**/*.{js,css}', (route) => route.abort())
  await app.page.emulateMedia({ colorScheme: 'dark' })
  await app.goto()
  const channels = palettes.dark.page.match(/\w\w/g)!.map((hex) => parseInt(hex, 16))
  await expect(app.page.locator('html')).toHaveCSS(
    'background-color',
    `rgb(${channels.join(', ')})`,
  )
})

const offline = test.extend<{ site: Site; app: App }>({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  async site({}, provide) {
    const site = await openSite()
    await site.release('present')
    await provide(site)
    await site.remove()
  },
  app: ({ app, site }, provide) => provide(new App(app.page, site.url)),
})

/** Waits until the offline copy holds these files of languages, and no others. */
async function expectKept({ page }: App, ...chunks: string[]): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null)
  const kept = async () =>
    Object.keys(await offlineFiles(page))
      .flatMap((file) => /\/((?:words-)?[a-z]{2}|AppKeys)-\w{32}\.js$/.exec(file)?.[1] ?? [])
      .sort()
  await expect.poll(kept).toEqual(chunks.sort())
}

/** The browser's ordinary cache goes too, since it would hide a gap in the offline copy. */
async function goOffline({ page }: App, site: Site): Promise<void> {
  await site.stop()
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
}

async function waitForNextVersion({ page }: App): Promise<void> {
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()))
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)
  await expect.poll(isWaiting, { timeout: 30_000 }).toBe(true)
}

async function reopenInNextVersion(app: App): Promise<App> {
  let reopened = app
  await expect(async () => {
    reopened = await reopened.killAndReopen()
    await expect(reopened.page.locator('meta[content=next]')).toHaveCount(1, { timeout: 500 })
  }).toPass()
  return reopened
}

async function changePair(app: App, native: LangCode, target: LangCode): Promise<void> {
  await app.tap('tab-settings', 'change-languages', `native-${native}`, `target-${target}`)
  await app.tap('save-languages')
}

async function saveBackup(app: App): Promise<string> {
  const download = app.page.waitForEvent('download')
  await app.tap('tab-settings', 'save-backup')
  return readFileSync(await (await download).path(), 'utf8')
}

async function pickBackup(app: App, text: string): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser')
  await app.tap('tab-settings', 'restore-backup')
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) }
  await (await chooser).setFiles(file)
}

const withTarget = (backup: string, lang: LangCode): string =>
  backup.replace('"targetLang":"de"', `"targetLang":"${lang}"`)

offline.describe('the offline copy', () => {
  offline(
    'holds the app with English and German in 5 MB, from the first visit',
    async ({ app, site, context }) => {
      const requested: string[] = []
      context.on('request', (request) => requested.push(request.url()))
      await app.onboard('en', 'de')
      await expectKept(app, 'words-en', 'words-de')
      expect(totalBytes(await offlineFiles(app.page))).toBeLessThan(5e6)
      const devTools = await context.newCDPSession(app.page)
      const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors')
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])

      await goOffline(app, site)
      const reopened = await app.killAndReopen()
      await reopened.start(2, 1)
      await reopened.finishSession()
      expect(requested.filter((url) => url.includes('AppKeys'))).toEqual([])
    },
  )

  offline(
    "follows a change of pair, with its interface and the app's keys",
    async ({ app, site }) => {
      await app.open({ ...profile('en', 'de'), ...premium() })
      await expectKept(app, 'words-en', 'words-de')
      await changePair(app, 'fr', 'ru')
      await expectKept(app, 'words-fr', 'words-ru', 'fr', 'AppKeys')

      await goOffline(app, site)
      const reopened = await app.killAndReopen()
      await reopened.tap('start-today', 'script-keys')
      await expect(reopened.id('app-keys')).toBeVisible()
      await expect(reopened.page.locator('html')).toHaveAttribute('lang', /^fr/)
    },
  )

  offline('follows a restored backup', async ({ app }) => {
    await app.open(profile('en', 'de'))
    await pickBackup(app, withTarget(await saveBackup(app), 'es'))
    await app.tap('confirm-restore')
    await expectKept(app, 'words-en', 'words-es')
  })

  offline(
    'another pair, by Settings or by backup, is refused offline and changes nothing',
    async ({ app, site }) => {
      await app.open({ ...pausedSession({ concepts: ['dog'] }), ...premium() })
      await expectKept(app, 'words-en', 'words-de')
      const backup = JSON.parse(withTarget(await saveBackup(app), 'es'))
      backup.tables = { profile: backup.tables.profile }
      await goOffline(app, site)
      const reopened = await app.killAndReopen()
      const before = await reopened.stored()

      await changePair(reopened, 'fr', 'de')
      await expect(reopened.id('pair-missing')).toContainText('Not on this device yet: French.')
      await reopened.tap('back')
      await pickBackup(reopened, JSON.stringify(backup))
      await expect(reopened.id('backup-problem')).toContainText('Not on this device yet: Spanish.')
      expect(await reopened.stored()).toBe(before)
      await expectKept(reopened, 'words-en', 'words-de')
      await reopened.tap('tab-home', 'resume-session')
      await expect(reopened.id('prompt')).toHaveText('dog')
    },
  )

  offline(
    'a new version leaves an open tab alone, and takes over offline with the pair',
    async ({ app, site }) => {
      await app.open(
        pausedSession({ native: 'fr', target: 'ru', concepts: ['dog', 'cat'], reps: 1 }),
      )
      const pair = ['words-fr', 'words-ru', 'fr', 'AppKeys']
      await expectKept(app, ...pair)
      const oldScripts = Object.keys(await offlineFiles(app.page)).filter((f) => f.endsWith('.js'))
      await site.release('next')
      await waitForNextVersion(app)
      await goOffline(app, site)

      // The tab has yet to load its keys, and needs all of its files again on a reload.
      await app.tap('resume-session', 'script-keys')
      await app.writeWord()
      await app.tap('letter-к')
      await app.page.reload()
      await expect(app.field).toHaveValue('к')
      await expect(app.page.locator('meta[content=present]')).toHaveCount(1)

      const reopened = await reopenInNextVersion(app)
      await reopened.tap('resume-session')
      await expect(reopened.field).toHaveValue('к')
      await expect(reopened.id('app-keys')).toBeVisible()
      await expectKept(reopened, ...pair)
      const kept = await offlineFiles(reopened.page)
      expect(oldScripts.filter((file) => file in kept)).toEqual([])
    },
  )

  offline('a version that waits follows a change of pair', async ({ app, site }) => {
    await app.open({ ...profile('en', 'de'), ...premium() })
    await expectKept(app, 'words-en', 'words-de')
    await site.release('next', { keepsOldFiles: true })
    await waitForNextVersion(app)
    await changePair(app, 'en', 'es')
    await expectKept(app, 'words-en', 'words-en', 'words-es', 'words-es')

    await goOffline(app, site)
    const reopened = await reopenInNextVersion(app)
    await reopened.tap('start-today')
    await expect(reopened.id('prompt')).toBeVisible()
    await expectKept(reopened, 'words-en', 'words-es')
  })

  offline(
    'a lone tab moves to the new version when its own has lost a language',
    async ({ app, site }) => {
      await app.goto()
      await expectKept(app)
      await site.release('next')
      await app.tap('native-en', 'target-de', 'onboarding-continue')
      await expect(app.page.locator('meta[content=next]')).toHaveCount(1, { timeout: 30_000 })
      await app.goto()
      await expect(app.id('today')).toBeVisible()
      await expectKept(app, 'words-en', 'words-de')
    },
  )

  offline(
    'a tab does not move to the new version under the session of another',
    async ({ app, site }) => {
      await app.resume({ concepts: ['dog'] }, premium())
      await expectKept(app, 'words-en', 'words-de')
      await site.release('next')
      await waitForNextVersion(app)
      const other = await app.inNewTab()
      await changePair(other, 'en', 'es')
      await expect(other.id('pair-missing')).toBeVisible()
      await app.page.bringToFront()
      await app.writeWord(2)
      await expect(app.page.locator('meta[content=present]')).toHaveCount(1)
    },
  )

  offline(
    "takes over offline from version 1.0's, and then keeps only the pair",
    async ({ app, site }) => {
      await site.releaseFirstVersion()
      await app.goto()
      await app.page.evaluate(
        (records) => records.forEach(([key, value]) => localStorage.setItem(key, value)),
        asRecords(profile('fr', 'ru')),
      )
      await app.page.waitForFunction(() => navigator.serviceWorker.controller !== null)
      await site.release('next')
      await waitForNextVersion(app)

      await goOffline(app, site)
      const reopened = await reopenInNextVersion(app)
      await reopened.tap('start-today', 'script-keys')
      await expect(reopened.id('app-keys')).toBeVisible()
      await expectKept(reopened, 'words-fr', 'words-ru', 'fr', 'AppKeys')
    },
  )
})
