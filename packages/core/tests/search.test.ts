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
  ['학교', { romanized: 'hakgyo' }, 'hakg'],
  ['молоко', { lang: 'ru', romanized: 'malakó' }, 'malako'],
  ['молоко', { lang: 'ru', romanized: 'malakó' }, 'moloko'],
  ['عين', { romanized: 'ʿayn' }, 'ayn'],
  ['学校', { lang: 'ja', romanized: 'gakkō' }, 'gakkou'],
  ['地図', { lang: 'ja', romanized: 'chizu' }, 'tizu'],
  ['essen', { prompt: 'eat' }, 'to eat'],
  ['绿色', { lang: 'zh', readings: ['lǜ sè'] }, 'lv4se4'],
  ['绿色', { lang: 'zh', readings: ['lǜ sè'] }, 'lu se'],
])('%s %j is found by %s', (term, more, query) => {
  expect(find([wordOf(term, more)], query)).toEqual([term])
})

test('exact matches come first, then prefixes, then parts', () => {
  const words = ['Rathaus', 'Haustür', 'Maus', 'Haus'].map((term) => wordOf(term, { prompt: '' }))
  expect(find(words, 'haus')).toEqual(['Haus', 'Haustür', 'Rathaus'])
})

test.each<[string, Word[]]>([
  ['avô', [wordOf('avó'), wordOf('avô')]],
  ['schon', [wordOf('schön'), wordOf('schon')]],
  ...['mài', 'mai4'].map((query): [string, Word[]] => [
    query,
    [
      wordOf('买', { lang: 'zh', readings: ['mǎi'] }),
      wordOf('卖', { lang: 'zh', readings: ['mài'] }),
    ],
  ]),
])('%s puts the word that is spelled just so first', (query, words) => {
  expect(createSearch(words)(query)).toEqual([words[1], words[0]])
})

test('a kana is not found by the one without its dakuten', () => {
  expect(find([wordOf('すし'), wordOf('すじ')], 'すし')).toEqual(['すし'])
})

test('an article alone finds no noun', () => {
  expect(find([wordOf('Hund', { articles: ['der'] })], 'der ')).toEqual([])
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
