import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { LANGUAGES, type LangCode, type Word } from '../src'
import { createLexicon, givesAnswerAway, gradeAnswer, markDifference } from '../src/grading'
import { gradeCase, readCases } from '../tools/caseTable'
import { wordOf } from './support'

const CASES = readCases(readFileSync(`${__dirname}/grading.tsv`, 'utf8'))

function grade(
  word: Word,
  typed: string,
  { others = [] as Word[], rivals = [] as string[], strict = false } = {},
) {
  return gradeAnswer(typed, word, {
    lexicon: createLexicon(word.lang, [word, ...others], rivals),
    strict,
  })
}

const inLang = (lang: LangCode, term: string, more: Partial<Word> = {}) =>
  wordOf(term, { lang, ...more })
const read = (...readings: string[]) => ({ readings })

describe('the table of cases', () => {
  test('covers every language', () => {
    expect(new Set(CASES.map(({ lang }) => lang))).toEqual(new Set(LANGUAGES))
  })
  test.each(CASES)('$lang $term: $kind is $verdict', (row) => {
    expect(gradeCase(row).verdict).toBe(row.verdict)
  })
  test('reads the same from Windows, with a byte order mark and blank lines', () => {
    const table = readFileSync(`${__dirname}/grading.tsv`, 'utf8')
    expect(readCases(`\uFEFF${table.replaceAll('\n', '\r\n')}\r\n`)).toEqual(CASES)
  })
})

test.each<[LangCode, string, Partial<Word>, string, string]>([
  ['tr', 'ışık', {}, 'IŞIK', 'exact exact'],
  ['tr', 'ilkbahar', {}, 'ILKBAHAR', 'lenient capital_i'],
  ['tr', 'tatil', {}, 'tatıl', 'wrong distinct_letter'],
  ['de', 'Insel', {}, 'İnsel', 'exact exact'],
  ['fr', 'île', {}, 'İle', 'lenient accent_omitted'],
  ['en', 'milk', {}, 'mılk', 'wrong accent'],
  ['de', 'Straße', {}, 'STRAẞE', 'exact exact'],
  ['de', 'Tür', { articles: ['die'] }, '„die Tuer“', 'lenient digraph'],
  ['de', 'Hund', {}, 'Hnud', 'wrong swapped'],
  ['de', 'Hund', {}, 'Hund Hund', 'retry doubled'],
  ['de', 'Hund', {}, '?!', 'retry empty'],
  ['de', 'Hund', {}, 'x'.repeat(200), 'wrong different'],
  ['de', 'Hund', {}, 'x'.repeat(201), 'retry too_long'],
  ['en', 'a lot', {}, 'lot', 'wrong different'],
  ['en', 'office', {}, 'oﬃce', 'exact exact'],
  ['en', 'yes, please', {}, 'yes please', 'lenient punctuation'],
  ['en', 'yes, please', {}, 'yes,please', 'lenient punctuation'],
  ['en', 'ice cream', {}, 'icecream', 'wrong missing_letter'],
  ['en', '24 hours', {}, '٢٤ hours', 'exact exact'],
  ['fr', 'eau', { articles: ["l'"] }, 'L´ eau', 'exact exact'],
  ['fr', 'garçon', {}, 'garcon', 'lenient accent_omitted'],
  ['it', 'perché', {}, "perche'", 'lenient apostrophe_accent'],
  ['it', 'casa', {}, "casa'", 'wrong extra_letter'],
  ['es', 'pingüino', {}, 'pinguino', 'lenient accent_omitted'],
  ['el', 'σπίτι', { articles: ['το', 'ένα'] }, 'ΕΝΑ ΣΠΙΤΙ', 'lenient accent_omitted'],
  ['el', 'πρωτεΐνη', {}, 'πρωτεϊνη', 'lenient accent_omitted'],
  ['el', 'τι', {}, 'τι\u037E', 'exact exact'],
  ['el', 'μήλο', {}, '\u00B5ήλο', 'exact exact'],
  ['el', 'τσάι', {}, 'ΤΣΑΪ', 'exact exact'],
  ['el', 'τσάι', {}, 'τσαϊ', 'wrong accent'],
  ['el', 'και', {}, 'ΚΑΪ', 'wrong accent'],
  ['ru', 'дом', {}, 'дoм', 'retry mixed_script'],
  ['ru', 'ёлка', {}, 'ё\u0301лка', 'exact exact'],
  ['ar', 'قلم', { articles: ['ال'] }, 'ال قلم', 'wrong extra_letter'],
  ['ar', 'بيت', {}, 'بیـــت', 'exact exact'],
  ['ar', 'بيت', {}, 'بىت', 'wrong distinct_letter'],
  ['hi', 'हंस', {}, 'हँस', 'wrong vowel_sign'],
  ['hi', 'घर', {}, 'घर |', 'exact exact'],
  ['hi', 'घर', {}, 'घर:', 'exact exact'],
  ['hi', 'दुःख', {}, 'दु:ख', 'exact exact'],
  ['hi', 'शब्दशः', {}, 'शब्दश:', 'exact exact'],
  ['hi', 'शब्दशः', {}, 'शब्दश', 'wrong vowel_sign'],
  ['hi', 'आम', {}, 'अ\u093Eम', 'exact exact'],
  ['hi', 'और', {}, 'अ\u093E\u0948र', 'exact exact'],
  ['hi', 'दो', {}, 'द\u093E\u0947', 'exact exact'],
  ['hi', 'ऐसा', {}, 'ए\u0947सा', 'exact exact'],
  ['hi', 'दो', {}, 'द\u093E\u0948', 'wrong vowel_sign'],
  ['ko', '가', {}, 'ㄱㅏ', 'wrong different'],
  ['ko', '학교', {}, '학 교', 'lenient spacing'],
  ['ja', '切手', read('きって'), 'きつて', 'wrong small_kana'],
  ['ja', 'コーヒー', {}, 'コ-ヒ-', 'wrong long_mark'],
  ['ja', '猫', { accepted: ['ネコ'], ...read('ねこ') }, 'ねこ', 'lenient reading'],
  ['ja', 'パン', {}, 'ﾊﾟﾝ', 'exact exact'],
  ['ja', 'Tシャツ', {}, 'ｔしゃつ', 'lenient kana_script'],
  ['zh', '女', read('nǚ'), 'nu:', 'lenient reading'],
  ['zh', '女儿', read('nǚ ér'), "nu:3'er2", 'lenient reading'],
  ['zh', '一点儿', read('yì diǎnr'), 'yi4dian3r', 'lenient reading'],
  ['zh', '一点儿', read('yìdiǎnr'), 'yi dianr3', 'lenient reading'],
  ['zh', '西安', read("xī'ān"), 'xi1an1', 'lenient reading'],
  ['zh', '你', read('nǐ'), 'Nİ', 'lenient reading'],
  ['zh', '你', read('nǐ'), 'n\u012D', 'lenient reading'],
  ['zh', '妈', read('mā'), 'm\u0103', 'wrong tone'],
  ['zh', '妈妈', read('mā ma'), 'MA1 MA0', 'lenient reading'],
  ['zh', '妈妈', read('mā ma'), 'ma1ma1', 'wrong tone'],
  ['zh', '好', read('hǎo'), 'ハオ', 'retry script'],
])('%s %s %j typed as %s: %s', (lang, term, more, typed, expected) => {
  const { verdict, reason } = grade(inLang(lang, term, more), typed)
  expect(`${verdict} ${reason}`).toBe(expected)
})

describe('other words', () => {
  const dad = inLang('es', 'papá', { articles: ['el'], prompt: 'dad' })
  const potato = inLang('es', 'papa', { prompt: 'potato' })

  test('a pool word that leniency would let through is wrong, also behind an article', () => {
    for (const typed of ['papa', 'el papa']) {
      expect(grade(dad, typed, { others: [potato] })).toMatchObject({
        reason: 'rival',
        meaning: 'potato',
      })
    }
  })
  test('a reading, a synonym, е for ё and a missing nukta have no rivals', () => {
    const rivals = ['はし', 'solo', 'все', 'जरा']
    const verdicts = [
      grade(inLang('ja', '橋', read('はし')), 'はし', { rivals }),
      grade(inLang('es', 'sólo', { synonyms: ['solo'] }), 'solo', { rivals }),
      grade(inLang('ru', 'всё'), 'все', { rivals }),
      grade(inLang('hi', 'ज\u093Cरा'), 'जरा', { rivals }),
    ].map(({ verdict }) => verdict)
    expect(verdicts).toEqual(['lenient', 'lenient', 'lenient', 'lenient'])
  })
  test('a capital I is tried before rivals', () => {
    expect(grade(inLang('tr', 'sinir'), 'SINIR', { rivals: ['sınır'] }).verdict).toBe('lenient')
  })
  test('a word with the same prompt is a synonym in its lenient forms and behind any article', () => {
    const others = [wordOf('Gefährt', { prompt: 'Car' })]
    expect(grade(wordOf('Auto', { prompt: 'car' }), 'der Gefaehrt', { others })).toEqual({
      verdict: 'retry',
      reason: 'synonym',
      hint: 'A',
    })
  })
  test('a mix-up says what the other word means, and is no typo', () => {
    expect(
      grade(wordOf('Hund'), 'die Hand', { others: [wordOf('Hand', { prompt: 'hand' })] }),
    ).toMatchObject({
      reason: 'other_word',
      meaning: 'hand',
      couldBeTypo: false,
    })
  })
})

test.each<[LangCode, string, string, boolean]>([
  ['de', 'Hund', 'Hunt', true],
  ['de', 'Hund', 'Hnud', true],
  ['de', 'Hund', 'Hont', false],
  ['de', 'Tag', 'Tak', false],
  ['de', 'schön', 'schon', false],
  ['de', 'schön', 'scoen', false],
  ['es', 'mañana', 'manana', false],
  ['hi', 'अस्पताल', 'अस्पतल', false],
  ['ja', 'ありがとう', 'ありかとう', false],
  ['ko', '안녕하세요', '안녕하새요', false],
])('in %s, %s typed as %s could be a typo: %s', (lang, term, typed, couldBeTypo) => {
  expect(grade(inLang(lang, term), typed)).toMatchObject({ verdict: 'wrong', couldBeTypo })
})

test('differences are marked by whole grapheme, and letter case is none', () => {
  expect(markDifference('दीन', 'दिन', 'hi').expected).toEqual([
    { text: 'दि', differs: true },
    { text: 'न', differs: false },
  ])
  expect(markDifference('hunt', 'Hund', 'de').typed).toEqual([
    { text: 'hun', differs: false },
    { text: 't', differs: true },
  ])
})

test('an example that spells the answer out gives it away', () => {
  const shows = (term: string, promptExample: string) =>
    givesAnswerAway(wordOf(term, { promptExample }))
  expect([
    shows('Hotel', 'The hotels are full.'),
    shows('水', '我喝水。'),
    shows('in', 'It is in there.'),
  ]).toEqual([true, true, true])
  expect([shows('Hund', 'The dog barks.'), shows('an', 'I can swim.')]).toEqual([false, false])
})

describe('for any case', () => {
  const anyRow = fc.constantFrom(...CASES)
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    anyRow.map((row) => row.typed!),
  )

  test('no string crashes the grader, and NFD is graded as NFC', () => {
    fc.assert(
      fc.property(anyRow, anyText, (row, typed) => {
        const inForm = (form: string) => gradeCase({ ...row, typed: typed.normalize(form) })
        expect(inForm('NFD')).toEqual(inForm('NFC'))
      }),
      { numRuns: 3000 },
    )
  })
  test('whatever is shown as the right form passes when typed back', () => {
    fc.assert(
      fc.property(anyRow, anyText, (row, typed) => {
        const graded = gradeCase({ ...row, typed })
        const shown = 'expected' in graded ? graded.expected : row.term
        expect(['exact', 'lenient']).toContain(gradeCase({ ...row, typed: shown }).verdict)
      }),
      { numRuns: 3000 },
    )
  })
  test('outer spaces and invisible characters change no verdict', () => {
    const noise = fc.string({
      unit: fc.constantFrom(' ', '\u00A0', '\u3000', '\t', '\u200B', '\u200F', '\uFEFF'),
    })
    fc.assert(
      fc.property(anyRow, noise, noise, (row, before, after) => {
        expect(gradeCase({ ...row, typed: before + row.typed + after }).verdict).toBe(row.verdict)
      }),
    )
  })
  test("a Turkish keyboard's capital of i changes no verdict, in any language", () => {
    for (const row of CASES) {
      const typed = row.typed!.normalize('NFC').replaceAll('i', 'İ')
      expect([typed, gradeCase({ ...row, typed }).verdict]).toEqual([typed, row.verdict])
    }
  })
  test('the marked segments put together are the two texts', () => {
    fc.assert(
      fc.property(anyRow, anyText, (row, typed) => {
        const difference = markDifference(typed, row.term!, row.lang as LangCode)
        const whole = [difference.typed, difference.expected].map((runs) =>
          runs.map((run) => run.text).join(''),
        )
        expect(whole).toEqual([typed.trim(), row.term])
      }),
    )
  })
})

test('strict spelling turns lenient into wrong, and nothing else', () => {
  const word = wordOf('Tür', { synonyms: ['Pforte'] })
  const verdicts = ['TÜR', 'Tuer', 'Pforte'].map(
    (typed) => grade(word, typed, { strict: true }).reason,
  )
  expect(verdicts).toEqual(['exact', 'strict', 'synonym'])
})
