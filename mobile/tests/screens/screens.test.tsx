import { createFakeApi } from '@vocab/api/fake'
import { screen } from 'expo-router/testing-library'
import { tokenVault } from '@/services/tokenVault'
import { setMark } from '@/stores/marksStore'
import { readProfile } from '@/stores/profileStore'
import { open, grantPremium, tap, type, wait } from '../support/app'
import { disk } from '../support/faultyStorage'
import { begin, onboard } from '../support/learner'

let mockApi: ReturnType<typeof createFakeApi>
jest.mock('@vocab/api/client', () => ({ createApiClient: () => mockApi }))
jest.mock('@/services/appSettings', () => ({
  apiUrl: () => 'https://api.test',
  buildSettings: () => ({ billing: 'test' }),
}))
jest.useFakeTimers()

const DOG = { id: 'de:dog', lang: 'de' } as const
const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen()

beforeEach(async () => {
  mockApi = createFakeApi({ getToken: tokenVault.read, sandbox: true })
  disk.reset()
  await onboard()
})

test('Onboarding blocks one language twice, then leads through Sign-in to Home', async () => {
  await wait()
  disk.reset()
  await open('/')
  await tap('native-en', 'target-en')
  expect(screen.getByTestId('onboarding-continue')).toBeDisabled()
  await tap('target-ja', 'onboarding-continue', 'skip-sign-in')
  shows('English → Japanese')
})

test('Home resumes a paused session', async () => {
  await begin(['dog'])
  await open('/')
  await tap('resume-session')
  expect(screen.getByTestId('prompt')).toHaveTextContent('dog')
})

test('Setup needs a mode, and starts 20 words at the default repetitions', async () => {
  await open('/setup')
  await tap('mode-writing')
  expect(screen.getByTestId('start-session')).toBeDisabled()
  await tap('mode-writing', 'start-session')
  shows('1 / 20')
  shows('0 of 2')
})

test('a flashcard that is not known yet is on the Summary, and can be repeated', async () => {
  await begin(['dog'], 2, ['flashcard'])
  await open('/practice')
  await tap('flip', 'not-yet')
  expect(await screen.findByTestId('missed-word')).toHaveTextContent(/der Hund/)
  await tap('repeat-missed')
  expect(await screen.findByTestId('flip')).toBeOnTheScreen()
})

test('a quiz has four options', async () => {
  await begin(['dog'], 2, ['quiz'])
  await open('/practice')
  expect(screen.getAllByTestId('quiz-option')).toHaveLength(4)
  shows('Hund')
})

test('the word pool searches, and says when nothing matches', async () => {
  await open('/words')
  await type('search', 'KASE')
  expect(screen.getAllByTestId('word-term')[0]).toHaveTextContent('Käse')
  await type('search', '.*')
  shows('No words found')
})

test('Word detail marks a word known', async () => {
  await open('/word/de:dog')
  await tap('toggle-known')
  expect(screen.getByTestId('toggle-known')).toBeChecked()
})

test('Statistics unmarks a known word', async () => {
  await setMark(DOG, { known: true })
  await open('/statistics')
  expect(screen.getByTestId('known-count')).toHaveTextContent('1')
  await tap('unmark-known')
  expect(screen.getByTestId('known-count')).toHaveTextContent('0')
})

test('Favorites removes a word', async () => {
  await Promise.all([grantPremium(), setMark(DOG, { favorite: true })])
  await open('/favorites')
  await tap('remove-favorite')
  shows('No favorites yet')
})

test('Settings changes the default repetitions and, with Premium, the languages', async () => {
  await grantPremium()
  await open('/settings')
  await tap('default-reps-4', 'change-languages', 'target-ko', 'save-languages')
  expect(readProfile()).toMatchObject({ defaultReps: 4, targetLang: 'ko' })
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
  expect(await screen.findByTestId('onboarding')).toBeOnTheScreen()
  expect([await tokenVault.read(), disk.records.size]).toEqual([null, 0])
})
