import { marks, messagesOf, pausedSession, poolOf, premium, profile } from './support/seeds'
import { expect, test } from './support/test'

for (const [native, target] of [
  ['en', 'de'],
  ['tr', 'ja'],
  ['ar', 'ru'],
] as const) {
  test(`a session from ${native} to ${target} works with the network cut after Home`, async ({
    app,
    context,
  }) => {
    const fetched: string[] = []
    context.on('requestfinished', (request) =>
      fetched.push(/words-(\w+)-/.exec(request.url())?.[1] ?? ''),
    )
    await app.open(profile(native, target))
    await expect.poll(() => fetched.filter(Boolean).sort()).toEqual([native, target].sort())
    await context.setOffline(true)
    await app.start(3, 2)
    await app.writeWord(2)
    await app.tap('practice-menu', 'reps-less')
    await app.finishSession()
    await expect(app.text(messagesOf(native)['summary.title']!)).toBeVisible()
    await expect(app.id('summary-correct')).toHaveText('3')
  })
}

test('a paused session is replaced only after a confirmation', async ({ app }) => {
  await app.open(pausedSession({ concepts: ['dog', 'cat'] }))
  await app.tap('new-session', 'start-session', 'cancel-replace', 'back')
  await expect(app.id('today-title')).toContainText('Word 1 of 2')
  await app.tap('new-session', 'start-session', 'confirm-replace')
  await expect(app.id('progress')).toHaveText('1 / 20')
})

test('no words match until known ones are included, and Setup remembers', async ({ app }) => {
  const clothes = poolOf('en', 'de').words.filter((word) => word.categoryIds.includes('clothes'))
  await app.open({
    ...profile('en', 'de'),
    ...marks(
      'de',
      clothes.map(({ id }) => id),
      { known: true },
    ),
  })
  await app.tap('new-session', 'category-clothes')
  await expect(app.text('No words match these filters')).toBeVisible()
  await expect(app.id('start-session')).toBeDisabled()
  await app.tap('include-known', 'reps-4', 'start-session', 'exit-session', 'new-session')
  for (const id of ['category-clothes', 'include-known', 'reps-4'])
    await expect(app.id(id)).toBeChecked()
})

test('the Summary lists misses beside what was typed, survives a restart and repeats them', async ({
  app,
}) => {
  await app.resume({ concepts: ['dog', 'door', 'cat', 'water'], reps: 1 })
  await app.answer('<b>Hunt</b>')
  await app.writeWord()
  await app.answer('Tuer')
  await app.id('finished-word').waitFor()
  await app.page.keyboard.press('Enter')
  await app.tap('reveal')
  await app.writeWord()
  await app.tap('skip')
  await expect(app.text('This is the last word')).toBeVisible()
  await app.tap('skip')
  await app.id('second-look').waitFor()
  await app.finishSession()

  const reopened = await app.killAndReopen()
  await reopened.tap('last-summary')
  for (const name of ['correct', 'wrong', 'revealed', 'skipped', 'lenient']) {
    await expect(reopened.id(`summary-${name}`)).toHaveText('1')
  }
  await expect(reopened.id('missed-word').first()).toContainText(/der Hund.*You typed:<b>Hunt<\/b>/)
  await expect(reopened.id('forgiven-word')).toContainText(/die Tür.*You typed:Tuer/)
  await reopened.tap('repeat-missed')
  await expect(reopened.id('progress')).toHaveText('1 / 3')
  await expect(reopened.id('rep-counter')).toHaveText('0 of 1')
})

test('Mark known shrinks the total and can be undone, on the last word too', async ({ app }) => {
  await app.resume({ concepts: ['dog', 'cat'] })
  await app.field.fill('Hu')
  await app.tap('mark-known')
  await expect(app.id('progress')).toHaveText('1 / 1')
  await app.tap('undo-known')
  await expect(app.field).toHaveValue('Hu')
  await app.tap('mark-known', 'mark-known')
  await expect(app.id('summary-known')).toHaveText('2')
  await app.tap('undo-known')
  await expect(app.id('prompt')).toHaveText('cat')
  await app.tap('exit-session', 'tab-statistics')
  await expect(app.id('known-count')).toHaveText('1')
})

test('a mixed session resumes in each mode, where each takes Reset with Undo and Favorite', async ({
  app,
}) => {
  await app.resume(
    { concepts: ['dog', 'cat', 'water'], reps: 1, modes: ['flashcard', 'quiz', 'writing'] },
    premium(),
  )
  async function interrupt() {
    await app.tap('favorite', 'practice-menu', 'reset-session', 'undo-reset')
    await app.goto()
    await app.tap('resume-session')
    await expect(app.id('favorite')).toBeChecked()
  }

  await app.tap('flip')
  await interrupt()
  await expect(app.id('shown-answer')).toHaveText('Hund')
  await app.tap('knew-it')

  await expect(app.id('quiz-option')).toHaveCount(4)
  const options = await app.id('quiz-option').allTextContents()
  await interrupt()
  await expect(app.id('quiz-option')).toHaveText(options)
  await app
    .id('quiz-option')
    .filter({ hasNotText: /^Katze$/ })
    .first()
    .click()
  await expect(app.id('shown-answer')).toHaveText('Katze')
  await app.tap('next')

  await app.field.fill('Was')
  await interrupt()
  await expect(app.field).toHaveValue('Was')
  await app.writeWord()
  await expect(app.id('summary-correct')).toHaveText('2')
  await expect(app.id('summary-wrong')).toHaveText('1')
})

for (const mode of ['flashcard', 'quiz'] as const) {
  test(`Reveal, Skip and Mark known work in ${mode} mode`, async ({ app }) => {
    await app.resume({ concepts: ['dog', 'cat', 'water'], modes: [mode] })
    await app.tap('skip', 'mark-known', 'reveal')
    await expect(app.id('shown-answer')).toHaveText('Wasser')
    if (mode === 'quiz')
      await app
        .id('quiz-option')
        .filter({ hasText: /Wasser$/ })
        .click()
    await app.tap('next', 'skip')
    for (const name of ['revealed', 'skipped', 'known'])
      await expect(app.id(`summary-${name}`)).toHaveText('1')
  })
}
