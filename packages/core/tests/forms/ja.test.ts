import type { PartOfSpeech } from '../../src'
import type { WordForms } from '../../src/grading/forms/inflection'
import { inflectJapanese } from '../../src/grading/forms/ja'
import { testForms } from './support'

// prettier-ignore
testForms(inflectJapanese, [
  ['飲む', 'verb', {}, '飲みます;飲んだ;飲まない;飲める;飲もう', '飲みた;飲むます;飲って'],
  ['泳ぐ', 'verb', {}, '泳いで;泳いでいます;泳げば', '泳いて;泳ぎた'],
  ['買う', 'verb', {}, '買わない;買った;買いたい', '買あない;買いて'],
  ['見る', 'verb', {}, '見ます;見て;見られる', '見ります;見って;見'],
  ['かえる', 'verb', { class: ['godan'] }, 'かえります;かえって', 'かえて;かえるない'],
  ['いく', 'verb', {}, 'いって;いきました', 'いいて'],
  ['持ってくる', 'verb', {}, '持ってきて;持ってこない', '持ってくります'],
  ['来る', 'verb', {}, '来ます;来い;来なかった', '来ります'],
  ['ある', 'verb', {}, 'あります;ない;あった', 'あらない'],
  ['練習する', 'verb', {}, '練習しました;練習できる', '練習すります'],
  ['寒い', 'adjective', {}, '寒かった;寒くない;寒いです', '寒いかった;寒いな;寒いだ'],
  ['頭がいい', 'adjective', {}, '頭がよかった;頭がよさそう', '頭がいかった'],
  ['きれい', 'adjective', { class: ['na'] }, 'きれいでした;きれいに', 'きれくない'],
  ['疲れた', 'adjective', {}, '疲れる;疲れています;疲れました', '疲れります'],
  ['酔った', 'adjective', { class: ['from:う'] }, '酔う;酔いました', '酔ります'],
  ['学生', 'noun', { class: ['person'] }, '学生たち;学生です', '学生な;学生する'],
])

const formsOf = (term: string, pos: PartOfSpeech, ...classes: string[]): WordForms =>
  inflectJapanese({ term, pos, traits: { class: classes } })

test('cites な, の, する and the honorific only where the word takes them', () => {
  expect(formsOf('静か', 'adjective').cited).toEqual(['静かな', '静かだ'])
  expect(formsOf('中古', 'adjective', 'no').cited).toEqual(['中古の'])
  expect(formsOf('勉強する', 'verb').cited).toEqual(['勉強', '勉強をする'])
  expect(formsOf('無駄にする', 'verb').cited).toEqual([])
  expect(formsOf('家族', 'noun', 'go').cited).toEqual(['ご家族'])
  expect(formsOf('お皿', 'noun', 'bare').cited).toEqual(['皿'])
  expect(formsOf('机', 'noun').cited).toEqual([])
})
