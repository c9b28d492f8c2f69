import { inflectKorean } from '../../src/grading/forms/ko'
import { testForms } from './support'

// prettier-ignore
testForms(inflectKorean, [
  ['듣다', 'verb', { class: ['irregular'] }, '들어요;들었어요;들으세요;듣습니다;듣는;들을 거예요', '듣어요;듣으면;들습니다'],
  ['받다', 'verb', {}, '받아요;받으면;받고 싶어요', '발아요;받어요'],
  ['살다', 'verb', {}, '살아요;삽니다;사는;사세요;살면;산다', '살습니다;살는;살으면'],
  ['돕다', 'verb', {}, '도와요;도우면;돕는;도와주세요', '돕아요;도워요'],
  ['입다', 'verb', { class: ['regular'] }, '입어요;입은', '이워요'],
  ['모르다', 'verb', {}, '몰라요;모릅니다;몰랐어요', '모라요;모르어요'],
  ['짓다', 'verb', { class: ['irregular'] }, '지어요;지은', '짓어요;져요'],
  ['바쁘다', 'adjective', {}, '바빠요;바쁜;바빴어요', '바뻐요;바쁘는;바쁜다'],
  ['하얗다', 'adjective', { class: ['irregular'] }, '하얘요;하얀;하얗고', '하얗아요;하얗은'],
  ['되다', 'verb', {}, '돼요;됐어요;되었다;됩니다', '되요;됬어요'],
  ['적극적이다', 'adjective', {}, '적극적이에요;적극적인;적극적이었어요', '적극적여요;적극적였어요'],
  ['책', 'noun', {}, '책이;책을;책으로;책들;책이에요', '책가;책를;책로;책예요'],
  ['서울', 'noun', {}, '서울로;서울에서', '서울으로'],
])

test('cites an adjective in 적이다 without its copula', () => {
  expect(inflectKorean({ term: '적극적이다', pos: 'adjective', traits: {} }).cited).toEqual([
    '적극적',
  ])
})
