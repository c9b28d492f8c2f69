import { testReceipt, type Api, type Provider } from '../src/index'
import type { IdTokenClaims } from '../src/signInRules'

export interface ContractConditions {
  getToken: () => Promise<string | null>
  now: () => number
  sandbox: boolean
  providers: Provider[]
}

export interface ContractSubject {
  api: Api
  lastCode(email: string): string
  mintIdToken(provider: Provider, claims: IdTokenClaims, nonce?: string): string
  stop(): Promise<void>
}

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE
const ANA = 'ana@gmail.com'
const BEN = 'ben@icloud.com'

export const anotherCode = (code: string, step = 1) =>
  String((Number(code) + step) % 1_000_000).padStart(6, '0')

export const expectRefusal = (call: Promise<unknown>, reason: string) =>
  expect(call).rejects.toMatchObject({ reason })

/** What every implementation of the endpoints must do. */
export function describeContract(
  name: string,
  start: (conditions: ContractConditions) => Promise<ContractSubject>,
) {
  describe(name, () => {
    let subject: ContractSubject
    let api: Api
    let token: string | null
    let now: number

    async function startWith(conditions: Partial<ContractConditions>) {
      subject = await start({
        getToken: async () => token,
        now: () => now,
        sandbox: true,
        providers: ['google', 'apple'],
        ...conditions,
      })
      api = subject.api
    }

    async function requestCode(email: string) {
      await api.requestCode(email, 'en')
      return subject.lastCode(email)
    }

    const signInByCode = async (email: string) => api.verifyCode(email, await requestCode(email))

    const signInAt = (provider: Provider, sub: string, email?: string, email_verified?: unknown) =>
      api.signInWithProvider(
        provider,
        subject.mintIdToken(provider, { sub, email, email_verified }),
      )

    beforeEach(() => {
      token = null
      now = Date.parse('2030-01-31T12:00:00Z')
      return startWith({})
    })
    afterEach(() => subject.stop())

    describe('e-mail codes', () => {
      test('an address keeps its account, and each sign-in gets a new token', async () => {
        const first = await signInByCode(ANA)
        const second = await signInByCode(ANA)
        expect(second.userId).toBe(first.userId)
        expect(second.token).not.toBe(first.token)
        expect((await signInByCode(BEN)).userId).not.toBe(first.userId)
      })

      test('case and spaces do not make another address, but an accent does', async () => {
        const { userId } = await signInByCode(ANA)
        await api.requestCode('  Ana@Gmail. COM ', 'en')
        expect((await api.verifyCode('ANA@gmail.com', subject.lastCode(ANA))).userId).toBe(userId)
        expect((await signInByCode('aná@gmail.com')).userId).not.toBe(userId)
      })

      test.each([
        '0123456789',
        '٠١٢٣٤٥٦٧٨٩',
        '०१२३४५६७८९',
        '０１２３４５６７８９',
        '০১২৩৪৫৬৭৮৯',
        '๐๑๒๓๔๕๖๗๘๙',
      ])('a code works with spaces, in the digits %s', async (digits) => {
        const typed = (await requestCode(ANA)).replace(/\d/g, (digit) => `${digits[+digit]} `)
        await expect(api.verifyCode(ANA, typed)).resolves.toHaveProperty('token')
      })

      test('a code works once, and only for its own address', async () => {
        const code = await requestCode(ANA)
        await expectRefusal(api.verifyCode(BEN, code), 'wrong_code')
        await api.verifyCode(ANA, code)
        await expectRefusal(api.verifyCode(ANA, code), 'code_used')
      })

      test('a right code whose reply was lost is called used, even on its last try', async () => {
        const code = await requestCode(ANA)
        for (const step of [1, 2, 3, 4]) {
          await expectRefusal(api.verifyCode(ANA, anotherCode(code, step)), 'wrong_code')
        }
        const { userId } = await api.verifyCode(ANA, code)
        await expectRefusal(api.verifyCode(ANA, code), 'code_used')
        await expectRefusal(api.verifyCode(ANA, anotherCode(code)), 'wrong_code')
        expect((await signInByCode(ANA)).userId).toBe(userId)
      })

      test('an address in Persian letters is mailed as typed, and is not its Arabic twin', async () => {
        const [persian, arabic] = ['علی@example.com', 'علي@example.com']
        const { userId } = await signInByCode(persian)
        expect((await signInByCode(arabic)).userId).not.toBe(userId)
      })

      test('a sixth code is refused with the time left of the hour', async () => {
        await requestCode(ANA)
        now += 18 * MINUTE
        for (let sent = 1; sent < 5; sent += 1) await requestCode(ANA)
        await expect(api.requestCode(ANA, 'en')).rejects.toMatchObject({
          reason: 'rate_limited',
          retryAfterSeconds: 42 * 60,
        })
      })

      test('a code works for ten minutes', async () => {
        const [anasCode, bensCode] = [await requestCode(ANA), await requestCode(BEN)]
        now += 10 * MINUTE - 1
        await expect(api.verifyCode(ANA, anasCode)).resolves.toHaveProperty('token')
        now += 1
        await expectRefusal(api.verifyCode(BEN, bensCode), 'wrong_code')
      })

      test('the fifth try counts, and a malformed code is not a try', async () => {
        const code = await requestCode(ANA)
        for (const step of [1, 2, 3, 4]) {
          await expectRefusal(api.verifyCode(ANA, anotherCode(code, step)), 'wrong_code')
        }
        await expectRefusal(api.verifyCode(ANA, '12345'), 'invalid_code')
        await expect(api.verifyCode(ANA, code)).resolves.toHaveProperty('token')
      })

      test('after five wrong tries only a new code works', async () => {
        const code = await requestCode(ANA)
        for (const step of [1, 2, 3, 4, 5]) {
          await expectRefusal(api.verifyCode(ANA, anotherCode(code, step)), 'wrong_code')
        }
        await expectRefusal(api.verifyCode(ANA, code), 'too_many_tries')
        await expect(signInByCode(ANA)).resolves.toHaveProperty('token')
      })

      test('a new code ends the one before', async () => {
        const oldCode = await requestCode(ANA)
        const newCode = await requestCode(ANA)
        await expectRefusal(api.verifyCode(ANA, oldCode), 'wrong_code')
        await expect(api.verifyCode(ANA, newCode)).resolves.toHaveProperty('token')
      })

      test('an address gets five codes an hour, with or without an account', async () => {
        await signInByCode(ANA)
        await requestCode(BEN)
        for (const email of [ANA, BEN]) {
          for (let sent = 1; sent < 5; sent += 1) await requestCode(email)
          await expectRefusal(api.requestCode(email.toUpperCase(), 'en'), 'rate_limited')
        }
        await expect(api.verifyCode(BEN, subject.lastCode(BEN))).resolves.toHaveProperty('token')
        now += 60 * MINUTE
        await expect(signInByCode(ANA)).resolves.toHaveProperty('token')
      })

      test('what is not one address is refused', async () => {
        for (const email of ['', 'ana', `${ANA}, ${BEN}`, `${ANA}\r\nBcc: ${BEN}`]) {
          await expectRefusal(api.requestCode(email, 'en'), 'invalid_email')
          await expectRefusal(api.verifyCode(email, '123456'), 'invalid_email')
        }
      })
    })

    describe('social sign-in', () => {
      test('a subject keeps its account, at its own provider only', async () => {
        const { userId } = await signInAt('google', 'abc')
        expect((await signInAt('google', 'abc')).userId).toBe(userId)
        expect((await signInAt('google', 'ABC')).userId).not.toBe(userId)
        expect((await signInAt('apple', 'abc')).userId).not.toBe(userId)
      })

      test('a verified address joins accounts, whichever came first', async () => {
        const ana = await signInByCode(ANA)
        expect((await signInAt('google', '1', 'Ana@Gmail.com', true)).userId).toBe(ana.userId)
        const ben = await signInAt('apple', '2', BEN, 'true')
        expect((await signInByCode(BEN)).userId).toBe(ben.userId)
      })

      test.each([false, 'false', undefined])('email_verified: %p joins nothing', async (flag) => {
        const before = await signInAt('google', '1', ANA, flag)
        const ana = await signInByCode(ANA)
        const after = await signInAt('google', '2', ANA, flag)
        expect(new Set([before.userId, ana.userId, after.userId]).size).toBe(3)
      })

      test.each([
        ['google', 'cy@example.com', undefined, false],
        ['google', 'cy@example.com', 'other.example', false],
        ['google', 'cy@mail.example.com', 'example.com', false],
        ['google', 'cy@icloud.com', undefined, false],
        ['google', 'cy@example.com', 'Example.com', true],
        ['google', 'cy@googlemail.com', undefined, true],
        ['apple', 'cy@example.com', 'example.com', false],
        ['apple', 'cy@gmail.com', undefined, false],
        ['apple', 'cy@privaterelay.appleid.com', undefined, true],
      ] as const)('%s joins %s with hd %s: %s', async (provider, email, hd, joins) => {
        const signInAs = (sub: string) =>
          api.signInWithProvider(
            provider,
            subject.mintIdToken(provider, { sub, email, email_verified: true, hd }),
          )
        const before = await signInAs('1')
        const { userId } = await signInByCode(email)
        const after = await signInAs('2')
        expect([before.userId === userId, after.userId === userId]).toEqual([joins, joins])
      })

      test('an id token works once, even when its account is deleted', async () => {
        const idToken = subject.mintIdToken('google', { sub: '1' })
        token = (await api.signInWithProvider('google', idToken)).token
        await expectRefusal(api.signInWithProvider('google', idToken), 'invalid_id_token')
        await api.deleteAccount()
        await expectRefusal(api.signInWithProvider('google', idToken), 'invalid_id_token')
      })

      test('an id token needs the nonce that it was asked for with, and no other', async () => {
        const idToken = subject.mintIdToken('apple', { sub: '1' }, 'mine')
        for (const nonce of [undefined, '', 'another']) {
          await expectRefusal(api.signInWithProvider('apple', idToken, nonce), 'invalid_id_token')
        }
        await expect(api.signInWithProvider('apple', idToken, 'mine')).resolves.toHaveProperty(
          'token',
        )
        const withNone = subject.mintIdToken('apple', { sub: '1' })
        await expectRefusal(api.signInWithProvider('apple', withNone, 'mine'), 'invalid_id_token')
      })

      test('a verified address that only looks like another does not join it', async () => {
        const { userId } = await signInByCode(ANA)
        expect((await signInAt('google', '1', 'ａna@gmail.com', true)).userId).not.toBe(userId)
      })

      test('a subject that takes an address with an account moves neither', async () => {
        const ana = await signInAt('apple', '1', 'ana@icloud.com', true)
        const ben = await signInByCode(BEN)
        expect((await signInAt('apple', '1', BEN, true)).userId).toBe(ana.userId)
        expect((await signInByCode(BEN)).userId).toBe(ben.userId)
      })

      test("nonsense and another provider's token are refused", async () => {
        await expectRefusal(api.signInWithProvider('google', 'nonsense'), 'invalid_id_token')
        const applesToken = subject.mintIdToken('apple', { sub: '1' })
        await expectRefusal(api.signInWithProvider('google', applesToken), 'invalid_id_token')
      })

      test('a provider that is not configured is refused', async () => {
        await subject.stop()
        await startWith({ providers: ['google'] })
        await expectRefusal(signInAt('apple', '1'), 'provider_unavailable')
      })
    })

    describe('tokens', () => {
      test("sign-out ends that token and not another device's, and can be repeated", async () => {
        const [first, second] = [await signInByCode(ANA), await signInByCode(ANA)]
        token = second.token
        await api.signOut(first.token)
        await api.signOut(first.token)
        token = first.token
        await expectRefusal(api.deleteAccount(), 'unauthorized')
        expect((await signInByCode(ANA)).userId).toBe(first.userId)
        token = second.token
        await expect(api.deleteAccount()).resolves.toBeUndefined()
      })

      test('a token ends after a year in which no request carried it', async () => {
        const [idle, used] = [await signInByCode(ANA), await signInByCode(BEN)]
        const carry = (carried: string) => {
          token = carried
          return api.verifyEntitlement(testReceipt('monthly', new Date(now)))
        }
        now += 364 * DAY
        await carry(used.token)
        now += DAY
        await carry(idle.token)
        await expectRefusal(api.deleteAccount(), 'unauthorized')
        now += 363 * DAY
        token = used.token
        await expect(api.deleteAccount()).resolves.toBeUndefined()
        expect((await signInByCode(ANA)).userId).toBe(idle.userId)
      })
    })

    describe('deletion', () => {
      test('it ends every way into the account, and no other account', async () => {
        const ana = await signInByCode(ANA)
        const ben = await signInByCode(BEN)
        token = (await signInAt('google', '1', ANA, true)).token
        const openCode = await requestCode(ANA)
        await api.deleteAccount()
        await expectRefusal(api.verifyCode(ANA, openCode), 'wrong_code')
        expect((await signInByCode(ANA)).userId).not.toBe(ana.userId)
        expect((await signInAt('google', '1')).userId).not.toBe(ana.userId)
        expect((await signInByCode(BEN)).userId).toBe(ben.userId)
      })

      test('a retry succeeds, another device must sign in again, and the next account stays', async () => {
        const oldTokens = [(await signInByCode(ANA)).token, (await signInByCode(ANA)).token]
        token = oldTokens[0]!
        await api.deleteAccount()
        const { userId } = await signInByCode(ANA)
        await expect(api.deleteAccount()).resolves.toBeUndefined()
        token = oldTokens[1]!
        await expectRefusal(api.deleteAccount(), 'unauthorized')
        expect((await signInByCode(ANA)).userId).toBe(userId)
      })

      test('it needs a token that was issued', async () => {
        const ana = await signInByCode(ANA)
        for (token of [null, 'made-up', `x${ana.token}`, `${ana.token}0`]) {
          await expectRefusal(api.deleteAccount(), 'unauthorized')
        }
        expect((await signInByCode(ANA)).userId).toBe(ana.userId)
      })
    })

    describe('entitlements', () => {
      test.each([
        ['monthly', '2030-02-28T12:00:00.000Z'],
        ['yearly', '2031-01-31T12:00:00.000Z'],
      ] as const)('a %s plan holds until %s', async (plan, expiresAt) => {
        const receipt = testReceipt(plan, new Date(now))
        now = Date.parse(expiresAt) - 1
        expect(await api.verifyEntitlement(receipt)).toEqual({ premium: true, plan, expiresAt })
        now += 1
        expect(await api.verifyEntitlement(receipt)).toEqual({ premium: false, plan, expiresAt })
      })

      test('what cannot be verified is refused with a reason', async () => {
        const fromTheFuture = testReceipt('yearly', new Date(now + 25 * 60 * MINUTE))
        for (const receipt of [
          'test:weekly:1',
          'test:monthly:',
          'test:monthly:-1',
          fromTheFuture,
        ]) {
          await expectRefusal(api.verifyEntitlement(receipt), 'invalid_receipt')
        }
        await expectRefusal(api.verifyEntitlement('a-store-receipt'), 'receipt_unsupported')
      })

      test('a test receipt is refused outside the sandbox', async () => {
        await subject.stop()
        await startWith({ sandbox: false })
        const receipt = testReceipt('monthly', new Date(now))
        await expectRefusal(api.verifyEntitlement(receipt), 'receipt_unsupported')
      })
    })

    test('a stale token blocks neither buying nor signing in', async () => {
      token = 'stale'
      const receipt = testReceipt('monthly', new Date(now))
      await expect(api.verifyEntitlement(receipt)).resolves.toMatchObject({ premium: true })
      await expect(signInByCode(ANA)).resolves.toHaveProperty('token')
      await expect(signInAt('apple', '1')).resolves.toHaveProperty('token')
    })
  })
}
