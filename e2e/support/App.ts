import { expect, type Locator, type Page } from '@playwright/test'
import type { LangCode, Word } from '@vocab/core'
import type { Pool } from '@vocab/words'
import { asRecords, pausedSession, poolOf, type SessionSeed, type Tables } from './seeds'

/** The app in one browser tab, used as a learner uses it. */
export class App {
  pool!: Pool

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  /** Screens below the top one stay in the page, hidden. */
  id(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true })
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  get field(): Locator {
    return this.id('answer-input')
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.id(testId).click()
  }

  async goto(path = '/'): Promise<void> {
    await this.page.goto(this.url + path)
  }

  /** Leaves the app, and puts these records in the place of all that the browser holds. */
  async store(records: [string, string][]): Promise<void> {
    await this.goto('/health')
    await this.page.evaluate(async (all) => {
      localStorage.clear()
      const opening = indexedDB.open('vocab')
      opening.onupgradeneeded = () => opening.result.createObjectStore('records')
      await new Promise((resolve) => (opening.onsuccess = resolve))
      const store = opening.result.transaction('records', 'readwrite').objectStore('records')
      store.clear()
      for (const [key, value] of all) store.put(value, key)
      await new Promise((resolve) => (store.transaction.oncomplete = resolve))
      opening.result.close()
    }, records)
  }

  /** Opens the app on a device that holds these records. */
  async open(tables: Tables, path = '/'): Promise<void> {
    await this.store(asRecords(tables))
    const pair = tables.profile?.value as { nativeLang: LangCode; targetLang: LangCode } | undefined
    if (pair) this.pool = poolOf(pair.nativeLang, pair.targetLang)
    await this.goto(path)
  }

  async resume(seed: SessionSeed, more: Tables = {}): Promise<void> {
    await this.open({ ...pausedSession(seed), ...more })
    await this.tap('resume-session')
    await this.id('prompt').waitFor()
  }

  async onboard(native: LangCode, target: LangCode): Promise<void> {
    await this.goto()
    await this.tap(`native-${native}`, `target-${target}`, 'onboarding-continue', 'skip-sign-in')
    await this.id('new-session').waitFor()
    this.pool = poolOf(native, target)
  }

  async setCount(count: number): Promise<void> {
    await this.id('count-slider').press('Home')
    for (let n = 1; n < count; n += 1) await this.page.keyboard.press('ArrowUp')
    await expect(this.id('count-value')).toHaveText(String(count))
  }

  async start(count: number, reps: number): Promise<void> {
    await this.tap('new-session', `reps-${reps}`)
    await this.setCount(count)
    await this.tap('start-session')
    await this.id('prompt').waitFor()
  }

  /** The word that the screen asks for. */
  async word(): Promise<Word> {
    const prompt = await this.id('prompt').textContent()
    const [example] = await this.id('prompt-example').allTextContents()
    const fitting = this.pool.words.filter((word) => word.prompt === prompt)
    return fitting.find((word) => word.promptExample === example) ?? fitting[0]!
  }

  async answer(text: string): Promise<void> {
    await this.field.fill(text)
    await this.field.press('Enter')
  }

  /** Writes the word on screen this many times, and goes on to the next. */
  async writeWord(times = 1): Promise<Word> {
    const word = await this.word()
    for (let n = 0; n < times; n += 1) await this.answer(word.term)
    await expect(this.id('finished-word')).toBeVisible()
    await this.page.keyboard.press('Enter')
    await expect(this.id('finished-word')).toBeHidden()
    return word
  }

  /** Writes every word that is left, second looks too, up to the Summary. */
  async finishSession(): Promise<void> {
    for (;;) {
      await this.id('prompt').or(this.id('summary')).waitFor()
      if (await this.id('summary').isVisible()) return
      const [counter = '0 1'] = await this.id('rep-counter').allTextContents()
      const [done, reps] = counter.match(/\d/g)!.map(Number).sort()
      await this.writeWord(reps! - done!)
    }
  }

  /** Closes the tab for good, and opens the app in a new one. */
  async killAndReopen(): Promise<App> {
    const context = this.page.context()
    await this.page.close()
    return this.inNewTab(await context.newPage())
  }

  async inNewTab(page?: Page): Promise<App> {
    const app = new App(page ?? (await this.page.context().newPage()), this.url)
    app.pool = this.pool
    await app.goto()
    return app
  }

  /** From the next page load on. It gives the way to read how often React has committed. */
  async countRenders(): Promise<() => Promise<number>> {
    await this.page.addInitScript(() => {
      const hook = {
        supportsFiber: true,
        commits: 0,
        inject: () => 1,
        onCommitFiberRoot: () => hook.commits++,
      }
      Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook })
    })
    return () => this.page.evaluate<number>('__REACT_DEVTOOLS_GLOBAL_HOOK__.commits')
  }

  /** The records in IndexedDB, by key. */
  records(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const resultOf = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)))
      const database = await resultOf(indexedDB.open('vocab'))
      const store = database.transaction('records').objectStore('records')
      const [keys, values] = await Promise.all([
        resultOf(store.getAllKeys()),
        resultOf(store.getAll()),
      ])
      database.close()
      return Object.fromEntries(keys.map((key, at) => [key, values[at]]))
    })
  }

  /** All that the browser holds, as text. */
  async stored(): Promise<string> {
    const local = await this.page.evaluate(() => ({ ...localStorage }))
    return JSON.stringify({ ...local, ...(await this.records()) })
  }
}
