import { createLexicon, gradeAnswer } from '../src/grading'
import { wordOf } from './support'

const lexicon = createLexicon({ lang: 'ja', words: [], rivals: [] })

function grade(term: string, reading: string, typed: string) {
  const word = wordOf(term, { lang: 'ja', readings: reading === '' ? [] : [reading] })
  return gradeAnswer(typed, word, { lexicon, strict: false })
}

test.each([
  ['学校', 'がっこう', 'gakkou, gakkō, GAKKÔ, gaxtukou'],
  ['寿司', 'すし', 'sushi, susi'],
  ['地図', 'ちず', 'chizu, tizu'],
  ['新聞', 'しんぶん', 'shinbun, shimbun, sinnbunn'],
  ['金曜日', 'きんようび', "kin'yōbi, kinnyoubi, kinyoubi"],
  ['女', 'おんな', 'onna, onnna'],
  ['抹茶', 'まっちゃ', 'matcha, maccha, mattya'],
  ['続く', 'つづく', 'tsuzuku, tuduku'],
  ['大きい', 'おおきい', 'ōkii, ookii, ōkī'],
  ['気をつける', 'きをつける', 'ki o tsukeru, kiwotukeru'],
  ['こんにちは', '', 'konnichiwa, konnnitiha'],
  ['コーヒー', '', 'kōhī, ko-hi-, koohii'],
  ['パーティー', '', 'pātī, pa-thi-, pa-texi-'],
  ['フォーク', '', 'fōku, fo-ku'],
  ['Tシャツ', 'ティーシャツ', 'tīshatsu'],
])('%s (%s) may be typed as %s', (term, reading, spellings) => {
  for (const typed of spellings.split(', ')) {
    expect([typed, grade(term, reading, typed)]).toEqual([
      typed,
      { verdict: 'lenient', reason: 'romaji', expected: term },
    ])
  }
})

test.each([
  ['学校', 'がっこう', 'gakko', 'long_mark'],
  ['学校', 'がっこう', 'gakkoo', 'long_mark'],
  ['学校', 'がっこう', 'gakou', 'small_kana'],
  ['学校', 'がっこう', 'kakkou', 'distinct_letter'],
  ['病院', 'びょういん', 'biyouin', 'small_kana'],
  ['ビール', '', 'biru', 'long_mark'],
  ['ビル', '', 'bi-ru', 'long_mark'],
  ['女', 'おんな', 'ona', 'missing_letter'],
  ['母', 'はは', 'hawa', 'wrong_letter'],
])('%s (%s) typed as %s is wrong: %s', (term, reading, typed, reason) => {
  expect(grade(term, reading, typed)).toMatchObject({
    verdict: 'wrong',
    reason,
    couldBeTypo: false,
  })
})

test.each([
  ['誕生日', 'たんじょうび', 'たんじょう日', true],
  ['誕生日', 'たんじょうび', 'たん生日', true],
  ['月曜日', 'げつようび', '月よう日', true],
  ['食べ物', 'たべもの', 'たべ物', true],
  ['家族', 'かぞく', '家く', false],
  ['誕生日', 'たんじょうび', 'たんじょ日', false],
  ['月曜日', 'げつようび', '月よ日', false],
  ['学校', 'がっこう', 'が校', false],
  ['食べ物', 'たべもの', 'た物', false],
])('%s (%s) typed as %s has kana for kanji: %s', (term, reading, typed, isRight) => {
  const expected = isRight ? { reason: 'kana_for_kanji' } : { verdict: 'wrong' }
  expect(grade(term, reading, typed)).toMatchObject(expected)
})
