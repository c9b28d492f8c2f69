import { LANGUAGES } from '@vocab/core'
import { CATALOGUES, english } from '@/i18n/catalogues'
import { createTranslator } from '@/i18n/translator'

const PLURAL = /_(zero|one|two|few|many|other)$/
const placeholdersOf = (text: string) => (text.match(/{{.*?}}/g) ?? []).sort()
const translatorFor = async (lang: keyof typeof CATALOGUES) =>
  createTranslator(lang, (await CATALOGUES[lang]()).default)

describe.each(LANGUAGES)('%s', (lang) => {
  test('has every message, in each plural form of the language', async () => {
    const { pluralCategories } = new Intl.PluralRules(lang).resolvedOptions()
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL, `_${category}`))
        : key,
    )
    expect(Object.keys((await CATALOGUES[lang]()).default).sort()).toEqual(
      [...new Set(wanted)].sort(),
    )
  })
  test('has the same placeholders, and no empty message', async () => {
    const broken = Object.entries((await CATALOGUES[lang]()).default).filter(([key, text]) => {
      const source = (english as Record<string, string>)[key.replace(PLURAL, '_other')] ?? ''
      // Arabic says "none", "one" and "two" with the noun's own form.
      const countsInWords = lang === 'ar' && /_(zero|one|two)$/.test(key)
      return (
        text.trim() === '' ||
        (!countsInWords && `${placeholdersOf(text)}` !== `${placeholdersOf(source)}`)
      )
    })
    expect(broken).toEqual([])
  })
})

test('plurals, numbers and dates follow the language', async () => {
  const russian = await translatorFor('ru')
  expect([1, 3, 5].map((count) => russian.t('common.words', { count }))).toEqual([
    '1 слово',
    '3 слова',
    '5 слов',
  ])
  const german = await translatorFor('de')
  expect([german.t('common.words', { count: 3200 }), german.date('2027-03-01')]).toEqual([
    '3.200 Wörter',
    '1. März',
  ])
})

test('inserted text stays text, and keeps its own direction', async () => {
  const { t } = await translatorFor('en')
  expect(t('fault.meaning', { meaning: '<b>$t(tab.home){{x}}' })).toContain(
    '“<b>$t(tab.home){{x}}”',
  )
  expect(t('fault.meaning', { meaning: 'قلم' })).toContain('\u2068قلم\u2069')
})
