import { createTranslator } from '@/i18n/translator'

const CATALOGUE = { 'common.fraction': '{{done}} / {{total}}' }
const ARABIC_DIGIT = /[\u0660-\u0669]/

// As on iOS, where Intl takes a locale's own digits whatever its `-u-nu-` asks for.
beforeAll(() => {
  for (const name of ['NumberFormat', 'DateTimeFormat'] as const) {
    const Format = Intl[name]
    jest
      .spyOn(Intl, name)
      .mockImplementation(
        (locale, options) => new Format(locale, { ...options, numberingSystem: 'arab' } as never),
      )
  }
})

test('Arabic has Western digits even where Intl ignores the wish for them', () => {
  expect(new Intl.NumberFormat('ar-u-nu-latn').format(1234)).toMatch(ARABIC_DIGIT)
  const { t, number, date } = createTranslator('ar', CATALOGUE)
  expect(number(1234)).toBe('1,234')
  expect(t('common.fraction', { done: 12, total: 4500 })).toBe('12 / 4,500')
  expect(date('2027-01-16', true)).toMatch(/^16 \D+ 2027$/)
})
