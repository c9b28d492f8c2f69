import fc from 'fast-check'
import type { Word } from '../src'
import { createSearch } from '../src/search'
import { wordOf } from './support'

const find = (words: Word[], query: string) => createSearch(words)(query).map(({ term }) => term)

test.each<[string, Partial<Word>, string]>([
  ['schön', {}, 'SCHON'],
  ['schön', {}, 'schoen'],
  ['Straße', {}, 'strasse'],
  ['Hund', { articles: ['der'] }, 'der hund'],
  ['Hund', { prompt: 'собака' }, 'соба'],
  ['año', {}, ' ano '],
  ['ışık', {}, 'ISIK'],
  ['istasyon', {}, 'İST'],
  ['δρόμος', {}, 'ΔΡΟΜΟΣ'],
  ['μήλο', {}, '\u00B5ηλο'],
  ['आम', {}, 'अ\u093Eम|'],
  ['दुःख', {}, 'दु:ख'],
  ['مدرسة', {}, 'مَدرسه'],
  ['أخت', {}, 'اخت'],
  ['図書館', { readings: ['としょかん'] }, '書'],
  ['図書館', { readings: ['としょかん'] }, 'ﾄｼｮ'],
  ['학교', {}, '하'],
  ['绿色', { lang: 'zh', readings: ['lǜ sè'] }, 'lv4se4'],
  ['绿色', { lang: 'zh', readings: ['lǜ sè'] }, 'lu se'],
])('%s %j is found by %s', (term, more, query) => {
  expect(find([wordOf(term, more)], query)).toEqual([term])
})

test('exact matches come first, then prefixes, then parts', () => {
  const words = ['Rathaus', 'Haustür', 'Maus', 'Haus'].map((term) => wordOf(term, { prompt: '' }))
  expect(find(words, 'haus')).toEqual(['Haus', 'Haustür', 'Rathaus'])
})

test('symbols are text, never a pattern', () => {
  for (const query of ['.*', '(', '[a-z]', '\\', '%', '?', 'h'.repeat(1e6)]) {
    expect(find([wordOf('Haus')], query)).toEqual([])
  }
})

test('any word is found by its own term', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(find([wordOf(`x${text}`)], `x${text}`)).toHaveLength(1)
    }),
  )
})
