import { createFakeApi } from '@vocab/api/fake'
import { screen, within } from 'expo-router/testing-library'
import { tokenVault } from '@/services/tokenVault'
import type { Stores } from '@/stores/createStores'
import { setFavorite, setKnown } from '@/stores/marks'
import { PROFILE } from '@/stores/tables'
import {
  grantPremium,
  happen,
  look,
  nativeField,
  open,
  tap,
  type,
  view,
  wait,
} from '../support/app'
import { disk } from '../support/faultyStorage'
import { begin, onboard, startStores } from '../support/learner'

let mockApi: ReturnType<typeof createFakeApi>
jest.mock('@vocab/api/client', () => ({ createApiClient: () => mockApi }))
jest.mock('@/services/appSettings', () => ({
  apiUrl: () => 'https://api.test',
  buildSettings: () => ({ billing: 'test' }),
}))

let stores: Stores
const DOG = { id: 'de:dog', lang: 'de' } as const
const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen()

beforeEach(async () => {
  mockApi = createFakeApi({ getToken: tokenVault.read, sandbox: true })
  stores = await onboard()
})

test('Onboarding blocks one language twice, then leads through Sign-in to Home', async () => {
  await wait()
  disk.reset()
  await open('/')
  await tap('native-en', 'target-en')
  expect(view('onboarding-continue')).toBeDisabled()
  await tap('target-ja', 'onboarding-continue', 'skip-sign-in')
  shows('English → Japanese')
})

test('Home resumes a paused session', async () => {
  await begin(stores, ['dog'])
  await open('/')
  await tap('resume-session')
  expect(view('prompt')).toHaveTextContent('dog')
})

test('Setup needs a mode, and starts 20 words at the default repetitions', async () => {
  await open('/setup')
  await tap('mode-writing')
  expect(view('start-session')).toBeDisabled()
  await tap('mode-writing', 'start-session')
  shows('1 / 20')
  shows('0 of 2')
})

test('a flashcard that is not known yet is on the Summary, and can be repeated', async () => {
  await begin(stores, ['dog'], 2, ['flashcard'])
  await open('/practice')
  await tap('flip', 'not-yet')
  expect(view('missed-word')).toHaveTextContent(/der Hund/)
  await tap('repeat-missed')
  expect(view('flip')).toBeOnTheScreen()
})

test('a right quiz answer counts as correct, and moves on by itself', async () => {
  await begin(stores, ['dog'], 2, ['quiz'])
  await open('/practice')
  expect(screen.getAllByTestId('quiz-option')).toHaveLength(4)
  await tap(screen.getByText('Hund'))
  await wait(2000)
  await look()
  expect(view('summary-correct')).toHaveTextContent('1')
  expect(view('summary-wrong')).toHaveTextContent('0')
})

test('a wrong quiz answer waits for Next, and is listed beside what was chosen', async () => {
  await begin(stores, ['dog'], 2, ['quiz'])
  await open('/practice')
  await tap(screen.getAllByTestId('quiz-option').find((one) => !within(one).queryByText('Hund'))!)
  await wait(5000)
  shows('Not quite')
  await tap('next')
  expect(view('summary-wrong')).toHaveTextContent('1')
  expect(view('missed-word')).toHaveTextContent(/der Hund.*You chose/)
})

test('a search result opens on the first tap, with the keyboard up', async () => {
  await open('/words')
  await happen(() => nativeField('search').focus())
  await type('search', 'KASE')
  await look()
  await tap(screen.getAllByTestId('word-row')[0]!)
  expect(view('word-detail')).toHaveTextContent(/Käse/)
})

test('the word pool says when nothing matches', async () => {
  await open('/words')
  await type('search', '.*')
  shows('No words found')
})

test('Word detail marks a word known', async () => {
  await open('/word/de:dog')
  await tap('toggle-known')
  expect(view('toggle-known')).toBeChecked()
})

test('Statistics unmarks a known word', async () => {
  await setKnown(stores, [DOG.id], true)
  await open('/statistics')
  expect(view('known-count')).toHaveTextContent('1')
  await tap('unmark-known')
  expect(view('known-count')).toHaveTextContent('0')
})

test('Favorites removes a word', async () => {
  await Promise.all([grantPremium(stores), setFavorite(stores, DOG, true)])
  await open('/favorites')
  await tap('remove-favorite')
  shows('No favorites yet')
})

test('Settings changes the default repetitions and, with Premium, the languages', async () => {
  await grantPremium(stores)
  await open('/settings')
  await tap('default-reps-4', 'change-languages', 'target-ko', 'save-languages')
  expect((await startStores()).saved.readEntry(PROFILE)).toMatchObject({
    defaultReps: 4,
    targetLang: 'ko',
  })
})

test('the Paywall keeps a purchase that could not be verified, and confirms it later', async () => {
  await open('/paywall')
  mockApi.behaviour = 'unreachable'
  await tap('buy')
  expect(screen.queryByTestId('buy')).toBeNull()
  mockApi.behaviour = 'succeed'
  await tap('confirm-premium')
  shows(/Premium is active until/)
})

test('Sign-in keeps the token in the keychain, and deletion leaves nothing', async () => {
  await open('/settings')
  await tap('open-sign-in')
  await type('email-input', ' Ana@Example.com ')
  await tap('submit-email')
  await type('code-input', mockApi.lastCode('ana@example.com')!)
  await tap('submit-code')
  expect([...disk.records.values()].join()).not.toContain(await tokenVault.read())

  await tap('delete-account', 'erase-continue', 'erase-confirm')
  expect(view('onboarding')).toBeOnTheScreen()
  expect([await tokenVault.read(), disk.records.size]).toEqual([null, 0])
})
