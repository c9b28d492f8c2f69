import { router } from 'expo-router'
import { screen } from 'expo-router/testing-library'
import { answer, happen, look, tap, view, wait } from './app'

const UNTIL_UNDO_HAS_GONE_MS = 11_000

async function visit(url: string) {
  await happen(() => router.push(url as never))
  await look()
}

/**
 * Leads a learner of German with Premium from Home through every screen and sheet but Onboarding,
 * and calls back on each with a test id from it.
 */
export async function tourEveryScreen(check: (testId: string) => unknown) {
  async function stopAt(testId: string) {
    expect(view(testId)).toBeOnTheScreen()
    await check(testId)
  }
  async function stopAfter(taps: string[], testId: string) {
    await tap(...taps)
    await stopAt(testId)
  }

  await stopAt('home')
  await stopAfter(['today-choices'], 'close-choices')
  await stopAfter(['close-choices', 'new-session'], 'setup')
  await stopAfter(['start-session'], 'confirm-replace')
  await stopAfter(['cancel-replace', 'back', 'resume-session'], 'practice')
  await answer('Hnud')
  await stopAfter(['practice-menu'], 'attempt')
  await tap('mark-known')
  await wait(UNTIL_UNDO_HAS_GONE_MS)
  await look()
  await stopAt('summary')
  await stopAfter(['back-home', 'tab-words'], 'word-pool')
  await stopAfter(['open-filters'], 'close-filters')
  await tap('close-filters', screen.getAllByTestId('word-row')[0]!)
  await stopAfter(['toggle-favorite'], 'word-detail')
  await stopAfter(['back', 'tab-statistics'], 'statistics')
  await stopAfter(['tab-settings'], 'settings')
  await stopAfter(['erase-data'], 'erase-continue')
  await tap('cancel-erase')
  for (const name of ['favorites', 'languages', 'paywall', 'sign-in']) {
    await visit(`/${name}`)
    await stopAt(name)
    await happen(() => router.back())
  }
  await visit('/nowhere')
  await stopAt('dead-end')
}
