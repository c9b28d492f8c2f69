import fc from 'fast-check'
import { PLANS, cleanCode, cleanEmail, testReceipt } from '../src/index'
import { planExpiry, verifyTestReceipt } from '../src/receipts'

fc.configureGlobal({ seed: 1, numRuns: 500 })

describe('cleanEmail', () => {
  test.each([
    [' Ana.Lee+words@Example.COM\n', 'ana.lee+words@example.com'],
    ['ana @ example. com', 'ana@example.com'],
    ['İlker@example.com', 'ilker@example.com'],
    ['ｙｕｋｉ＠ｅｘａｍｐｌｅ。ｊｐ', 'yuki@example.jp'],
    ['\u200fomar٧@example.com\u200e', 'omar7@example.com'],
    ['o’neil@example.ie', "o'neil@example.ie"],
    ['Иван@почта.рф', 'иван@почта.рф'],
  ])('%j is %s', (typed, email) => expect(cleanEmail(typed)).toBe(email))

  test.each([
    'علی@example.com',
    'کیان@مثال.ایران',
    'علی۷@example.com',
    'علی\u200cرضا@example.com',
    'مُحَمَّد@example.com',
    'राम१@डाटामेल.भारत',
    'µ@example.com',
  ])('%j is kept as typed', (typed) => expect(cleanEmail(typed)).toBe(typed))

  test.each([
    'ana@example',
    '@example.com',
    'ana lee@example.com',
    'ana..lee@example.com',
    'ana@ben@example.com',
    'Ana <ana@example.com>',
    'ana,ben@example.com',
    'ana@-example.com',
    'ana@example-.com',
    'ana@127.0.0.1',
    `${'a'.repeat(65)}@example.com`,
    `ana@${'example.'.repeat(32)}com`,
  ])('%j is not an address', (typed) => expect(cleanEmail(typed)).toBeNull())

  test('case and outer spaces never matter', () => {
    fc.assert(
      fc.property(fc.emailAddress(), (email) => {
        const cleaned = cleanEmail(email)
        expect(cleaned).not.toBeNull()
        expect(cleanEmail(` ${email.toUpperCase()}\t`)).toBe(cleaned)
      }),
    )
  })

  test('cleaning twice changes nothing, so the form and the server agree', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 3 }), (mailbox) => {
        const cleaned = cleanEmail(`a${mailbox}@example.com`)
        fc.pre(cleaned !== null)
        expect(cleanEmail(cleaned)).toBe(cleaned)
      }),
    )
  })
})

describe('cleanCode', () => {
  test('six digits survive any mix of scripts and separators', () => {
    const typedDigit = fc.record({
      value: fc.nat(9),
      zero: fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10, 0x1d7d8),
      gap: fc.constantFrom('', ' ', '-', '\u00a0', '\u3000', '\u200f', '\n'),
    })
    fc.assert(
      fc.property(fc.array(typedDigit, { minLength: 6, maxLength: 6 }), (digits) => {
        const typed = digits.map(({ value, zero, gap }) => String.fromCodePoint(zero + value) + gap)
        expect(cleanCode(typed.join(''))).toBe(digits.map(({ value }) => value).join(''))
      }),
    )
  })

  test('every numbering system that Intl knows is read', () => {
    const typedCodes = Intl.supportedValuesOf('numberingSystem')
      .map((numberingSystem) =>
        (904_817).toLocaleString('en', { numberingSystem, useGrouping: false }),
      )
      .filter((typed) => /^\p{Nd}+$/u.test(typed))
    expect(typedCodes.length).toBeGreaterThan(50)
    expect(new Set(typedCodes.map(cleanCode))).toEqual(new Set(['904817']))
  })

  test.each(['', '12345', '1234567', '12345a', '1e1000', '123.456'])('%j is not a code', (typed) =>
    expect(cleanCode(typed)).toBeNull(),
  )
})

describe('plans', () => {
  const plans = fc.constantFrom(...PLANS)
  const dates = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  const monthOf = (date: Date) => date.getUTCFullYear() * 12 + date.getUTCMonth()

  test.each([
    ['monthly', '2028-01-31', '2028-02-29'],
    ['monthly', '2027-12-31', '2028-01-31'],
    ['yearly', '2028-02-29', '2029-02-28'],
  ] as const)('a %s plan from %s ends on %s', (plan, start, end) =>
    expect(planExpiry(plan, new Date(start))).toEqual(new Date(end)),
  )

  test('a plan ends in the right month, on the same day or on the last', () => {
    fc.assert(
      fc.property(plans, dates, (plan, start) => {
        const end = planExpiry(plan, start)
        const lastDay = new Date(Date.UTC(end.getUTCFullYear(), end.getUTCMonth() + 1, 0))
        expect(monthOf(end) - monthOf(start)).toBe(plan === 'monthly' ? 1 : 12)
        expect(end.getUTCDate()).toBe(Math.min(start.getUTCDate(), lastDay.getUTCDate()))
      }),
    )
  })

  test('a new test receipt gives its plan in the sandbox, and nothing outside it', () => {
    fc.assert(
      fc.property(plans, dates, (plan, start) => {
        const verify = (sandbox: boolean) =>
          verifyTestReceipt(testReceipt(plan, start), { sandbox, now: start.getTime() })
        expect(verify(true)).toMatchObject({ premium: true, plan })
        expect(() => verify(false)).toThrow('receipt_unsupported')
      }),
    )
  })
})
