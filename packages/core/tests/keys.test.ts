import { BACKSPACE, CHECK, nextKey, pressKey, type FieldText } from '../src/keys'

const press = (keys: string[], field: FieldText = { text: '', start: 0, end: 0 }) =>
  keys.reduce(pressKey, field)

test.each([
  ['ㅎㅏㄱㄱㅛ', '학교'],
  ['ㅈㅓㄴㅎㅗㅏ', '전화'],
  ['ㅇㅣㄹㄱㅇㅓㅇㅛ', '읽어요'],
  ['ㄱㄱㅏ', 'ㄱ가'],
])('the jamo %s compose %s', (keys, text) => {
  expect(press([...keys]).text).toBe(text)
})

test('Backspace takes Hangul apart jamo by jamo', () => {
  const erased = (times: number) =>
    press(Array(times).fill(BACKSPACE), press([...'ㄱㅗㅏㄴㅎ'])).text
  expect([0, 1, 2, 3, 4, 5, 6].map(erased)).toEqual(['괂', '관', '과', '고', 'ㄱ', '', ''])
})

test('a key acts at the caret, and replaces a selection', () => {
  expect(press(['о'], { text: 'дм', start: 1, end: 1 })).toEqual({ text: 'дом', start: 2, end: 2 })
  expect(press(['ㄱ'], { text: '하교', start: 1, end: 1 }).text).toBe('학교')
  expect(press([BACKSPACE], { text: 'дверь', start: 1, end: 4 }).text).toBe('дь')
})

test('the next key leads through half a syllable, back from a slip, and on to Check', () => {
  const typed = ['', 'ㅈ', '전', '젆', '전호', '전하', '전화']
  expect(typed.map((text) => nextKey(text, '전화'))).toEqual([
    'ㅈ',
    'ㅓ',
    'ㅎ',
    'ㅗ',
    'ㅏ',
    BACKSPACE,
    CHECK,
  ])
})
