import type { LangCode } from '@vocab/core'
import type { App } from './App'
import { marks, pausedSession } from './seeds'

/** Walks through every screen and sheet in one interface language, and stops at each. */
export async function tour(app: App, native: LangCode, stop: (name: string) => Promise<void>) {
  const target = native === 'de' ? 'fr' : 'de'
  async function visit(name: string, landmark: string, ...taps: string[]) {
    await app.tap(...taps)
    await app.id(landmark).first().waitFor()
    await stop(name)
  }

  await app.goto()
  await app.tap(`native-${native}`)
  await app.page.locator(`html[lang^=${native}]`).waitFor()
  await visit('onboarding', 'onboarding', `target-${target}`)
  await visit('sign-in', 'email-input', 'onboarding-continue')
  await visit('first-home', 'topic-food', 'skip-sign-in')
  await visit('goal', 'close-choices', 'today-choices')

  await app.resume({
    native,
    target: native === 'ru' ? 'ko' : 'ru',
    concepts: ['understand'],
    teaches: true,
    reps: 3,
  })
  await stop('teaching')
  await visit('keys', 'app-keys', 'script-keys')
  await app.answer((await app.word()).term)
  await visit('faded', 'given-letters')

  await app.open({
    ...pausedSession({
      native,
      target,
      concepts: ['school', 'dog', 'cat'],
      reps: 1,
      modes: ['writing', 'flashcard', 'quiz'],
    }),
    ...marks(target, [`${target}:water`], { known: true, favorite: true }),
  })
  await visit('home', 'topic-food')
  await visit('setup', 'start-session', 'new-session')
  await visit('replace', 'confirm-replace', 'start-session')
  await visit('writing', 'answer-input', 'cancel-replace', 'back', 'resume-session')
  await app.answer(`${(await app.word()).term}x`)
  await visit('correction', 'typo')
  await visit('menu', 'reps-more', 'practice-menu')
  await app.tap('practice-menu')
  await app.writeWord()
  await visit('flashcard', 'knew-it', 'flip')
  await visit('quiz', 'quiz-option', 'not-yet')
  await visit('second-look', 'second-look', 'mark-known')
  await visit('summary', 'summary-tomorrow', 'skip')
  await visit('words', 'word-row', 'back-home', 'tab-words')
  await visit('filters', 'close-filters', 'open-filters')
  await visit('marking', 'select-all', 'close-filters', 'select-known')
  await app.tap('select-known')
  await app.id('word-row').first().click()
  await visit('word', 'word-detail')
  await visit('statistics', 'activity-chart', 'back', 'tab-statistics')
  await visit('settings', 'settings', 'tab-settings')
  const choosing = app.page.waitForEvent('filechooser')
  await app.tap('restore-backup')
  await (await choosing).setFiles('mobile/tests/backup-1.json')
  await visit('restore', 'confirm-restore')
  await app.tap('cancel-restore')
  await visit('erase', 'erase-continue', 'erase-data')
  await visit('paywall', 'buy', 'cancel-erase', 'open-paywall')
  await visit('languages', 'languages', 'buy', 'paywall-done', 'change-languages')
  await visit('favorites', 'remove-favorite', 'back', 'tab-home', 'open-favorites')
}
