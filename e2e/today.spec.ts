import type { App } from './support/App'
import { DAY, marks, poolOf, premium, profile } from './support/seeds'
import { expect, test } from './support/test'

const FIRST_DAY = Date.parse('2027-03-01T09:00:00+01:00')

/** Plays Today as a learner who knows only what the app has shown, and forgets some of it. */
async function playToday(app: App, shown: Set<string>) {
  await expect(app.id('today-title')).toHaveText(/\d/)
  const title = (await app.id('today-title').textContent())!
  const promised = [/(\d+) review/, /(\d+) new/].map((pattern) =>
    Number(pattern.exec(title)?.[1] ?? 0),
  )
  await app.tap('start-today')
  const held = { reviews: 0, new: 0 }
  for (let turn = 0; ; turn += 1) {
    await app.id('prompt').or(app.id('summary')).waitFor()
    if (await app.id('summary').isVisible()) break
    const { id, term } = await app.word()
    const [inView] = await app.id('shown-answer').allTextContents()
    if (!(await app.id('second-look').isVisible())) held[shown.has(id) ? 'reviews' : 'new'] += 1
    if (inView === term) shown.add(id)
    expect(shown.has(id), `${term} is asked before it was shown`).toBe(true)
    if (!inView && turn % 7 === 0) await app.answer('qqq')
    await app.writeWord()
  }
  expect([held.reviews, held.new]).toEqual(promised)
  const tomorrow = await app.id('summary-tomorrow').textContent()
  await app.tap('back-home')
  await expect(app.id('today-title')).toHaveText('Done for today')
  return { ...held, tomorrow: Number(/\d+/.exec(tomorrow!)?.[0] ?? 0) }
}

test('14 days from Today alone, with a missed day, and a return after two months', async ({
  app,
}) => {
  test.setTimeout(600_000)
  await app.page.clock.install({ time: FIRST_DAY })
  const learner = profile('en', 'de')
  await app.open({
    profile: { value: { ...learner.profile.value, defaultReps: 1 } },
    goal: { value: 10 },
  })
  const shown = new Set<string>()
  let announced = { day: 0, reviews: 0 }
  for (const day of [0, 1, 2, 3, 4, 5, 7, 8, 9, 10, 11, 12, 13, 14, 75]) {
    await app.page.clock.setSystemTime(FIRST_DAY + day * DAY)
    await app.goto()
    const today = await playToday(app, shown)
    expect(today.reviews + today.new).toBeLessThanOrEqual(10)
    expect(today.new).toBeLessThanOrEqual(5)
    if (day === announced.day) expect(today.reviews).toBe(announced.reviews)
    if (day === 14) await expect(app.id('streak')).toHaveText('8-day streak')
    if (day === 75) expect(today).toMatchObject({ reviews: 10, new: 0 })
    announced = { day: day + 1, reviews: today.tomorrow }
  }
  await app.tap('tab-statistics')
  const counts = await Promise.all(
    ['learned-count', 'learning-count'].map((id) => app.id(id).textContent()),
  )
  expect(Number(counts[0]) + Number(counts[1])).toBe(shown.size)
  expect(Number(counts[0])).toBeGreaterThan(0)
})

test('the first word is four taps from a fresh install, all in view on the smallest phone', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 })
  await app.goto()
  for (const id of ['native-tr', 'native-zh', 'target-tr', 'target-zh'])
    await expect(app.id(id)).toBeInViewport({ ratio: 0.9 })
  for (const id of ['target-ja', 'onboarding-continue', 'skip-sign-in', 'start-today']) {
    await expect(app.id(id)).toBeInViewport({ ratio: 0.9 })
    await app.tap(id)
  }
  await expect(app.id('shown-answer')).toBeInViewport()
  await expect(app.field).toBeFocused()
})

test('a word is taught, faded and looked at again, while repetitions change under the same field', async ({
  app,
}) => {
  await app.resume({ concepts: ['school'], teaches: true, reps: 2 })
  await app.field.evaluate((input) =>
    input.addEventListener('blur', () => input.setAttribute('data-blurred', '')),
  )
  async function changeReps(draft: string, ...steps: string[]) {
    await app.page.keyboard.type(draft)
    await app.tap('practice-menu', ...steps, 'practice-menu')
    await expect(app.field).toHaveValue(draft)
  }
  await expect(app.id('shown-grammar')).toHaveText('plural Schulen')
  await changeReps('Sch', 'reps-more', 'reps-more')
  await app.page.keyboard.type('ule\n')
  await expect(app.id('given-letters')).toHaveText(/^Sc(\s_){4}$/)
  await changeReps('S', 'reps-less', 'reps-less')
  await expect(app.id('given-letters')).toBeHidden()
  await app.tap('hint')
  await expect(app.id('given-letters')).toHaveText(/^S(\s_){5}$/)
  await app.page.keyboard.type('chule\n')
  await expect(app.id('second-look')).toBeVisible()
  await changeReps('Schu', 'reps-less')
  await expect(app.field).not.toHaveAttribute('data-blurred')
  await app.page.keyboard.type('le\n')
  await expect(app.id('new-word')).toContainText('die Schule')
  await expect(app.id('summary-correct')).toHaveText('1')
  await app.goto('/word/de:school')
  await expect(app.id('word-returns')).toHaveText('It comes back tomorrow.')
})

test('"I know this" asks from memory, and the article can be asked for', async ({ app }) => {
  await app.resume({ concepts: ['school'], teaches: true, reps: 1 }, { article: { de: true } })
  await app.tap('know-this')
  await expect(app.id('shown-answer')).toBeHidden()
  await app.answer('Schule')
  await expect(app.id('verdict-retry')).toHaveText('Right word. Now add its article.')
  await app.answer('die Schule')
  await app.id('summary').waitFor()
  await app.goto('/word/de:school')
  await expect(app.id('word-stage')).toHaveText('Learned')
})

test('the goal and the source of new words shape Today', async ({ app }) => {
  await app.open({ ...profile('de', 'en'), ...premium() })
  await app.tap('today-choices', 'goal-10', 'source-category-ielts', 'close-choices', 'start-today')
  await expect(app.id('progress')).toHaveText('1 / 5')
  const firstOfRoute = poolOf('de', 'en').routeOrder('ielts')!.slice(0, 5)
  expect(firstOfRoute.map(({ term }) => term)).toContain(await app.id('shown-answer').textContent())
})

test('many words are marked known at once, with Undo, and leave the paused session', async ({
  app,
}) => {
  const firstLevel = poolOf('en', 'de').words.filter(({ level }) => level === 'A1')
  await app.resume(
    { concepts: ['dog', 'stumble'] },
    { ...premium(), ...marks('de', ['de:cat'], { known: true }) },
  )
  await app.tap('exit-session', 'tab-words', 'open-filters', 'pool-level-A1', 'close-filters')
  await app.tap('select-known', 'select-all', 'mark-selected')
  await expect(app.text(`${firstLevel.length - 1} words marked as known`)).toBeVisible()
  await app.tap('undo-known', 'tab-statistics')
  await expect(app.id('known-count')).toHaveText('1')
  await app.tap('tab-words', 'select-known', 'select-all', 'mark-selected', 'tab-home')
  await expect(app.id('level-progress-A1')).toContainText('New 0')
  await app.tap('resume-session')
  await expect(app.id('prompt')).toHaveText('stumble')
})

test('undoing Mark known on the last word takes back the day, and Home counts every word', async ({
  app,
}) => {
  await app.resume({ concepts: ['dog', 'cat'], reps: 1 })
  await app.writeWord()
  await app.tap('mark-known')
  await app.id('summary').waitFor()
  await app.tap('undo-known', 'exit-session')
  await expect(app.id('streak')).toHaveText('Start a streak')
  await app.tap('resume-session', 'mark-known', 'back-home')
  await expect(app.id('last-summary')).toContainText('2 words')
})
