import type { PartOfSpeech } from '../../src'
import type { WordForms } from '../../src/grading/forms/inflection'
import { inflectChinese } from '../../src/grading/forms/zh'

const formsOf = (term: string, pos: PartOfSpeech, ...classes: string[]): WordForms =>
  inflectChinese({ term, pos, traits: { class: classes } })

describe('Chinese forms', () => {
  test.each<[string, PartOfSpeech, string[], string, string]>([
    ['看', 'verb', [], '看了 看过 看着 看看 看一看 在看', '看们 看书'],
    ['休息', 'verb', [], '休息一下 休息休息', '休了息'],
    ['见面', 'verb', ['sep'], '见过面 见了面 见见面 见面了', '见面着'],
    ['有', 'verb', ['state'], '没有 有了', '不有 在有'],
    ['贵', 'adjective', [], '很贵 太贵了', '不贵 贵们'],
    ['老师', 'noun', ['person'], '老师们', '老师过'],
    ['桌子', 'noun', [], '桌子的', '桌子们'],
  ])('%s', (term, pos, classes, real, unreal) => {
    const { cited, other } = formsOf(term, pos, ...classes)
    expect(other).toEqual(expect.arrayContaining(real.split(' ')))
    expect(unreal.split(' ').filter((form) => [...cited, ...other].includes(form))).toEqual([])
  })

  test('cites a word with and without its 的 or 地', () => {
    expect(formsOf('认真', 'adjective').cited).toEqual(['认真的', '认真地'])
    expect(formsOf('蓝色', 'adjective').cited).toEqual(['蓝色的'])
    expect(formsOf('慢慢地', 'adverb').cited).toEqual(['慢慢'])
    expect(formsOf('仔细', 'adverb', 'manner').cited).toEqual(['仔细地'])
    expect(formsOf('今天', 'adverb').cited).toEqual([])
  })
})
