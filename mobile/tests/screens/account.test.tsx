import { createHash } from 'node:crypto'
import { createFakeApi, type FakeApi } from '@vocab/api/fake'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { openAuthSessionAsync } from 'expo-web-browser'
import { tokenVault } from '@/services/tokenVault'
import { installAndOnboard, pass } from '../support/accountDevice'

let mockApi: FakeApi
jest.mock('@vocab/api/client', () => ({ createApiClient: () => mockApi }))
jest.mock('@/services/appSettings', () => ({
  apiUrl: () => 'https://api.test',
  buildSettings: () => ({
    billing: 'test',
    providers: { apple: { issuer: 'https://apple.test', clientIds: { ios: 'id', android: 'id' } } },
  }),
}))
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto')
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name: string, text: string) =>
      createHash(name).update(text).digest('hex'),
  }
})
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }))
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: () => 'vocabularypractice://auth-callback',
  fetchDiscoveryAsync: async () => ({ authorizationEndpoint: 'https://apple.test/authorize' }),
}))
jest.useFakeTimers()

// Longer than presses are held after a change.
const settle = () => act(() => pass(1000))
const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen()

async function open(initialUrl: string) {
  renderRouter('./mobile/app', { initialUrl })
  for (let turn = 0; turn < 3; turn += 1) await settle()
}

async function tap(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(await screen.findByTestId(testId))
    await settle()
    await settle()
  }
}

const fill = (testId: string, text: string) =>
  fireEvent.changeText(screen.getByTestId(testId), text)

/** Gives the parameters that Apple was asked with. */
async function appleAnswers(answer: string) {
  let asked = new URLSearchParams()
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    asked = new URL(url).searchParams
    return {
      type: 'success',
      url: `vocabularypractice://auth-callback#state=${asked.get('state')}&${answer}`,
    }
  })
  await tap('sign-in-apple')
  return asked
}

beforeEach(async () => {
  mockApi = createFakeApi({ getToken: tokenVault.read })
  await installAndOnboard()
  await pass()
})

test('a huge paste is refused, a retry takes the corrected address, and Settings shows it', async () => {
  await open('/settings')
  await tap('open-sign-in')
  fill('email-input', 'a'.repeat(1_000_000))
  shows(/too long/)

  mockApi.behaviour = 'unreachable'
  fill('email-input', 'anna@example.com')
  await tap('submit-email')
  mockApi.behaviour = 'succeed'
  fill('email-input', 'ana@example.com')
  await tap('retry')
  expect(mockApi.sentCodes).toMatchObject([{ email: 'ana@example.com' }])

  fill('code-input', mockApi.lastCode('ana@example.com')!)
  await tap('submit-code')
  shows('Signed in as ana@example.com')
})

test("Apple's Cancel is no error, and Apple sees only the hash of the nonce", async () => {
  const signingIn = jest
    .spyOn(mockApi, 'signInWithProvider')
    .mockResolvedValue({ userId: 'u', token: 't' })
  await open('/settings')
  await tap('open-sign-in')
  const cancelled = await appleAnswers('error=user_cancelled_authorize')
  expect(cancelled.get('redirect_uri')).toBe('https://api.test/auth-callback')
  expect(screen.queryByTestId('sign-in-error')).toBeNull()

  const asked = await appleAnswers('id_token=e30.e30.signature')
  const [[, , nonce]] = signingIn.mock.calls
  expect(asked.get('nonce')).toBe(createHash('sha256').update(nonce!).digest('hex'))
  shows('Signed in with Apple')
})

test('the Paywall shows prices, a refusal with Buy, its progress, and then Premium', async () => {
  await open('/paywall')
  shows('$4.99 a month')
  await tap('billing-refused', 'buy')
  shows('The receipt is not valid.')

  const { verifyEntitlement } = mockApi
  mockApi.verifyEntitlement = (receipt) =>
    new Promise((resolve) => setTimeout(resolve, 2500)).then(() => verifyEntitlement(receipt))
  await tap('billing-success', 'buy')
  shows(/Confirming your purchase/)
  await settle()
  shows(/Premium is active until/)
})
