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

  /** Opens the app on a device that holds these records. */
  async open(tables: Tables, path = '/'): Promise<void> {
    await this.goto('/health')
    await this.page.evaluate((records) => {
      localStorage.clear()
      for (const [key, value] of records) localStorage.setItem(key, value)
    }, asRecords(tables))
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
    await expect(this.id('shown-example')).toBeVisible()
    await this.page.keyboard.press('Enter')
    await expect(this.id('shown-example')).toBeHidden()
    return word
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

  stored(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage))
  }
}
