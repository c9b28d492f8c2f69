import { expect, test } from './support/test'
import { pausedSession, poolOf, profile } from './support/seeds'

for (const [target, concept, stages] of [
  ['ja', 'cat', ['n', 'ね', 'ねk', 'ねこ', '猫']],
  ['zh', 'cat', ['m', 'ma', 'mao', '猫']],
  ['ko', 'water', ['ㅁ', '무', '물']],
] as const) {
  test(`composition in ${target} is left alone, and its Enter does not submit`, async ({
    app,
    context,
  }) => {
    await app.resume({ target, concepts: [concept], reps: 3 })
    const devTools = await context.newCDPSession(app.page)
    for (const done of [0, 1]) {
      for (const text of stages) {
        await devTools.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        })
        // Long enough for the draft to be saved in mid-composition.
        await app.page.waitForTimeout(120)
        await expect(app.field).toHaveValue(text)
      }
      await devTools.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        windowsVirtualKeyCode: 229,
      })
      await devTools.send('Input.insertText', { text: stages.at(-1)! })
      await expect(app.field).toHaveValue(stages.at(-1)!)
      await expect(app.id('rep-counter')).toHaveText(`${done} of 3`)
      await app.page.keyboard.press('Enter')
      await expect(app.id('rep-counter')).toHaveText(`${done + 1} of 3`)
      await expect(app.field).toHaveValue('')
    }
  })
}

test('an input method that commits just after Check leaves the field empty', async ({
  app,
  context,
}) => {
  await app.page.clock.install()
  await app.resume({ target: 'ko', concepts: ['water'], reps: 3 })
  await app.id('check').click({ trial: true })
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 1000))
  const devTools = await context.newCDPSession(app.page)
  await devTools.send('Input.imeSetComposition', { text: '물', selectionStart: 1, selectionEnd: 1 })
  await app.id('check').dispatchEvent('click')
  await devTools.send('Input.insertText', { text: '물' })
  await app.page.clock.resume()
  await expect(app.id('rep-counter')).toHaveText('1 of 3')
  await expect(app.field).toHaveValue('')
  await app.page.reload()
  await expect(app.field).toHaveValue('')
})

test('a long word stays whole beside its correction in the least room', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 295 })
  await app.resume({ concepts: ['excuse-me'] })
  await app.answer('Entschuldigun')
  for (const id of ['shown-answer', 'verdict-wrong', 'typo']) {
    await expect(app.id(id)).toBeInViewport({ ratio: 0.9 })
  }
  expect((await app.id('shown-answer').boundingBox())!.height).toBeLessThan(30)
})

test('a dead key composes its letter', async ({ app, context }) => {
  await app.resume({ concepts: ['door'] })
  const devTools = await context.newCDPSession(app.page)
  await app.page.keyboard.type('T')
  await devTools.send('Input.imeSetComposition', { text: '¨', selectionStart: 1, selectionEnd: 1 })
  await devTools.send('Input.insertText', { text: 'ü' })
  await app.page.keyboard.type('r\n')
  await expect(app.id('verdict-exact')).toBeVisible()
})

test('200 keys with no delay run across repetitions and words, and none is lost', async ({
  app,
}) => {
  const words = poolOf('en', 'de').words.slice(0, 16)
  await app.resume({ concepts: words.map(({ id }) => id.slice(3)), reps: 2 })
  const keys = words.map(({ term }) => `${term}\n${term}\n`).join('')
  expect(keys.length).toBeGreaterThanOrEqual(200)
  await app.page.keyboard.type(keys)
  await expect(app.id('summary-correct')).toHaveText('16')
  await expect(app.id('summary-lenient')).toHaveText('0')
})

test('a key press renders no React component', async ({ app }) => {
  const commits = await app.countRenders()
  await app.resume({ concepts: ['dog'] })
  await app.page.mouse.move(0, 0)
  await app.page.waitForTimeout(1000)
  const before = await commits()
  await app.page.keyboard.type('ein Hund bellt', { delay: 60 })
  await expect.poll(() => app.stored()).toContain('ein Hund bellt')
  expect(await commits()).toBe(before)
  await app.page.keyboard.press('Enter')
  await expect.poll(commits).toBeGreaterThan(before)
})

test('focus, caret and draft outlast the menu, Reveal and a special letter', async ({ app }) => {
  await app.resume({ concepts: ['door', 'dog'] })
  await app.field.evaluate((input) =>
    input.addEventListener('blur', () => input.setAttribute('data-blurred', '')),
  )
  await app.page.keyboard.type('Tr')
  await app.page.keyboard.press('ArrowLeft')
  await app.tap('practice-menu', 'reps-more', 'reps-more', 'practice-menu', 'reveal', 'letter-ü')
  await expect(app.field).toHaveValue('Tür')
  await app.tap('check', 'skip')
  await expect(app.field).not.toHaveAttribute('data-blurred')
  await app.page.reload()
  await expect(app.id('rep-counter')).toHaveText('0 of 4')
  await app.tap('exit-session', 'tab-settings')
  await expect(app.id('default-reps-2')).toBeChecked()
})

test('a retry says why and keeps the text, and an empty Enter dismisses nothing', async ({
  app,
}) => {
  await app.resume({ target: 'ru', concepts: ['house'] })
  await app.answer('ljv')
  await expect(app.id('verdict-retry')).toContainText('add a keyboard for Russian')
  await expect(app.field).toHaveValue('ljv')
  await app.answer('дон')
  await app.page.keyboard.press('Enter')
  await expect(app.id('difference')).toHaveText(['н', 'м'])
})

test('a wrong article and a slip in kana are marked where they stand', async ({ app }) => {
  await app.resume({ concepts: ['dog'] })
  await app.answer('das Hund')
  await expect(app.id('difference')).toHaveText(['as', 'er'])
  await expect(app.id('shown-answer')).toHaveText('Hund')
  await app.resume({ target: 'ja', concepts: ['school'] })
  await app.answer('がつこう')
  await expect(app.id('shown-reading').getByTestId('difference')).toHaveText('っ')
})

test('strict spelling turns a forgiven answer into a miss', async ({ app }) => {
  await app.resume({ concepts: ['door'], reps: 3 })
  await app.answer('Tuer')
  await expect(app.id('verdict-lenient')).toBeVisible()
  await app.tap('exit-session', 'tab-settings', 'strict-spelling', 'tab-home', 'resume-session')
  await app.answer('Tuer')
  await expect(app.id('verdict-wrong')).toContainText('Strict spelling')
})

test('an Arabic word is typed right to left and drawn whole, with its wrong letter named', async ({
  app,
}) => {
  await app.resume({ target: 'ar', concepts: ['school'] })
  await expect(app.field).toHaveAttribute('dir', 'rtl')
  await app.answer('مدرسه')
  await expect(app.id('shown-answer')).toHaveText('مدرسة')
  await expect(app.id('difference')).toHaveCount(0)
  await expect(app.id('named-letters')).toHaveText('Write \u2068ة\u2069, not \u2068ه\u2069.')
})

test('a pasted megabyte is refused and costs nothing', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.resume({ concepts: ['dog'] })
  await app.page.keyboard.type('Hu')
  await app.page.evaluate(() => navigator.clipboard.writeText('x'.repeat(1e6)))
  await app.page.keyboard.press('ControlOrMeta+V')
  await expect(app.id('verdict-retry')).toContainText('at most 200 characters')
  await app.page.keyboard.type('nd\n')
  await expect(app.id('rep-counter')).toHaveText('1 of 2')
  expect(await app.stored()).not.toContain('xxx')
})

test('a megabyte pasted into search is refused, and the search goes on', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.open(profile('en', 'de'), '/words')
  await app.id('search').fill('Hu')
  await app.page.evaluate(() => navigator.clipboard.writeText('x'.repeat(1e6)))
  await app.page.keyboard.press('ControlOrMeta+V')
  await expect(app.id('too-long')).toContainText('at most 200 characters')
  await app.page.keyboard.type('nd')
  await expect(app.id('word-term').first()).toHaveText('Hund')
})

test('a whole mixed session needs no pointer', async ({ app }) => {
  const { keyboard } = app.page
  const pressEnter = () =>
    app.page
      .locator('html[data-held=""]')
      .waitFor()
      .then(() => keyboard.press('Enter'))
  async function pressByTab(testId: string) {
    const target = app.id(testId)
    for (
      let n = 0;
      n < 60 && !(await target.evaluate((node) => node === document.activeElement));
      n += 1
    ) {
      await keyboard.press('Tab')
    }
    await pressEnter()
  }
  await app.open(
    pausedSession({ concepts: ['dog', 'cat', 'water'], modes: ['writing', 'flashcard', 'quiz'] }),
  )
  for (const testId of ['resume-session', 'practice-menu', 'reps-less', 'reveal'])
    await pressByTab(testId)
  await expect(app.field).toBeFocused()
  await keyboard.type('Hund\n\n')
  for (const control of ['flip', 'knew-it']) {
    await expect(app.id(control)).toBeFocused()
    await pressEnter()
  }
  await expect(app.id('quiz-options')).toBeFocused()
  await keyboard.press('Enter')
  await expect(app.id('next')).toBeHidden()
  await keyboard.press('Tab')
  await pressEnter()
  await expect(app.id('next')).toBeFocused()
  await pressEnter()
  await expect(app.id('second-look')).toBeVisible()
  await keyboard.type('Hund\n\n')
  await pressByTab('back-home')
  await expect(app.id('last-summary')).toBeVisible()
})

for (const [phone, width, height] of [
  ['320×568', 320, 568 - 20 - 253],
  ['375×667', 375, 667 - 20 - 260],
  ['390×844', 390, 844 - 47 - 336],
  ['430×932', 430, 932 - 59 - 300],
] as const) {
  test(`the prompt, a correction and the controls fit above the keyboard on ${phone}`, async ({
    app,
  }) => {
    await app.page.setViewportSize({ width, height })
    await app.resume({ target: 'fr', concepts: ['school'] })
    await app.answer('écolle')
    const controls = ['prompt', 'rep-counter', 'answer-input', 'check', 'reveal']
    for (const id of [...controls, 'attempt', 'shown-answer', 'verdict-wrong', 'typo']) {
      await expect(app.id(id)).toBeInViewport({ ratio: 0.95 })
    }
    await expect(app.id('reveal')).toHaveText('Reveal')
    await app.tap('practice-menu')
    for (const id of controls) await expect(app.id(id)).toBeInViewport({ ratio: 0.95 })
    await app.tap('reset-session')
    await app.answer('écolle')
    for (const id of ['undo-reset', 'shown-answer', 'verdict-wrong']) {
      await expect(app.id(id)).toBeInViewport({ ratio: 0.95 })
    }
  })
}
