import type { PartOfSpeech } from '../../src'
import type { WordForms } from '../../src/grading/forms/inflection'
import { inflectChinese } from '../../src/grading/forms/zh'
import { testForms } from './support'

// prettier-ignore
testForms(inflectChinese, [
  ['看', 'verb', {}, '看了;看过;看着;看看;看一看;在看', '看们;看书'],
  ['休息', 'verb', {}, '休息一下;休息休息', '休了息'],
  ['见面', 'verb', { class: ['sep'] }, '见过面;见了面;见见面;见面了', '见面着'],
  ['有', 'verb', { class: ['state'] }, '没有;有了', '不有;在有'],
  ['贵', 'adjective', {}, '很贵;太贵了;不贵', '没贵;贵们'],
  ['老师', 'noun', { class: ['person'] }, '老师们', '老师过'],
  ['桌子', 'noun', {}, '桌子的', '桌子们'],
  ['漂亮', 'adjective', {}, '不漂亮;漂漂亮亮', '漂漂亮'],
  ['打电话', 'verb', { class: ['sep'] }, '打个电话', '打电话个'],
])

const formsOf = (term: string, pos: PartOfSpeech, ...classes: string[]): WordForms =>
  inflectChinese({ term, pos, traits: { class: classes } })

test('cites a word with and without its 的 or 地', () => {
  expect(formsOf('认真', 'adjective').cited).toEqual(['认真的', '认真地'])
  expect(formsOf('蓝色', 'adjective').cited).toEqual(['蓝色的'])
  expect(formsOf('慢慢地', 'adverb').cited).toEqual(['慢慢'])
  expect(formsOf('仔细', 'adverb', 'manner').cited).toEqual(['仔细地'])
  expect(formsOf('今天', 'adverb').cited).toEqual([])
})
