import { createFakeApi, type FakeApi } from '@vocab/api/fake'
import { addressIn } from '@/services/openId'
import { retiredTokensVault, tokenVault } from '@/services/tokenVault'
import {
  completeSignOuts,
  deleteAccount,
  eraseDevice,
  signOut,
} from '@/stores/account/accountActions'
import { SENT_CODE, SIGNED_IN_AS } from '@/stores/account/accountTables'
import { addressAwaitingCode, sendCode, signInWithCode } from '@/stores/account/signInActions'
import type { Stores } from '@/stores/createStores'
import { PROFILE } from '@/stores/tables'
import { installAndOnboard, pass, relaunch } from './support/accountDevice'

let mockApi: FakeApi
jest.mock('@vocab/api/client', () => ({ createApiClient: () => mockApi }))
jest.useFakeTimers()

const ANA = 'ana@example.com'
let stores: Stores

beforeEach(async () => {
  mockApi = createFakeApi({ getToken: tokenVault.read })
  stores = await installAndOnboard()
})
afterEach(() => jest.restoreAllMocks())

const userId = () => stores.saved.readEntry(PROFILE)?.userId
const awaitingCode = () => addressAwaitingCode(stores.saved.readEntry(SENT_CODE), new Date())
const enterCode = (leaving = new AbortController()) =>
  signInWithCode(stores, { email: ANA, typedCode: mockApi.lastCode(ANA)! }, leaving.signal)

async function signIn() {
  await sendCode(stores, ANA, 'en')
  await enterCode()
  return (await tokenVault.read())!
}

async function expectEnded(token: string) {
  await tokenVault.write(token)
  await expect(mockApi.deleteAccount()).rejects.toMatchObject({ reason: 'unauthorized' })
}

test('a code can be entered after a restart, for as long as it works', async () => {
  await sendCode(stores, ANA, 'en')
  stores = await relaunch()
  await pass(9 * 60_000)
  expect(awaitingCode()).toBe(ANA)
  await pass(60_000)
  expect(awaitingCode()).toBeNull()
})

test('the address is kept from sign-in until sign-out', async () => {
  await signIn()
  stores = await relaunch()
  expect([stores.saved.readEntry(SIGNED_IN_AS)?.email, awaitingCode()]).toEqual([ANA, null])
  await signOut(stores)
  stores = await relaunch()
  expect([stores.saved.readEntry(SIGNED_IN_AS), userId()]).toEqual([undefined, null])
})

test.each([signOut, eraseDevice])(
  '%p works offline, and ends the token at a later launch',
  async (leave) => {
    const token = await signIn()
    mockApi.behaviour = 'unreachable'
    await leave(stores)
    expect(await tokenVault.read()).toBeNull()
    await completeSignOuts(await relaunch())
    mockApi.behaviour = 'succeed'
    await completeSignOuts(await relaunch())
    expect(await retiredTokensVault.read()).toBeNull()
    await expectEnded(token)
  },
)

test('a keychain with no room does not keep the learner signed in', async () => {
  const token = await signIn()
  jest.spyOn(retiredTokensVault, 'write').mockRejectedValue(new Error('Full'))
  await signOut(stores)
  await pass()
  expect(userId()).toBeNull()
  await expectEnded(token)
})

test('a reply that comes after the learner has left signs nobody in, and its token is ended', async () => {
  await sendCode(stores, ANA, 'en')
  const verifying = jest.spyOn(mockApi, 'verifyCode')
  const leaving = new AbortController()
  const signingIn = enterCode(leaving)
  leaving.abort()
  await signingIn
  stores = await relaunch()
  expect([userId(), await tokenVault.read(), awaitingCode()]).toEqual([null, null, null])
  await expectEnded((await verifying.mock.results[0]!.value).token)
})

test('a deletion that was cut short after the server did it succeeds after a restart', async () => {
  await signIn()
  jest.spyOn(stores.saved, 'replaceAll').mockRejectedValue(new Error('Killed'))
  await expect(deleteAccount(stores)).rejects.toThrow('Killed')
  stores = await relaunch()
  await deleteAccount(stores)
  expect([userId(), await tokenVault.read()]).toEqual([undefined, null])
})

test('a locked keychain is not taken for a sign-in that has ended', async () => {
  await signIn()
  jest.spyOn(tokenVault, 'read').mockRejectedValue(new Error('Locked'))
  await completeSignOuts(stores)
  await expect(deleteAccount(stores)).rejects.toThrow('Locked')
  expect(userId()).toEqual(expect.any(String))
})

test("an id token's address is read in any script, and anything else has none", () => {
  const tokenOf = (claims: object) =>
    `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.c`
  expect(addressIn(tokenOf({ email: 'иван???@почта.рф' }))).toBe('иван???@почта.рф')
  expect([tokenOf({ sub: '1' }), 'nonsense'].map(addressIn)).toEqual([null, null])
})
