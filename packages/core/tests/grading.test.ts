import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { LANGUAGES, type LangCode, type Word } from '../src'
import { createLexicon, gradeAnswer, markDifference, promptExampleOf } from '../src/grading'
import { gradeCase, readCases } from '../tools/caseTable'
import { wordOf } from './support'

const CASES = readCases(readFileSync(`${__dirname}/grading.tsv`, 'utf8'))

function grade(
  word: Word,
  typed: string,
  {
    others = [] as Word[],
    rivals = [] as string[],
    strict = false,
    askForArticle = false,
    askedBySound = false,
  } = {},
) {
  return gradeAnswer(typed, word, {
    lexicon: createLexicon({ lang: word.lang, words: [word, ...others], rivals }),
    strict,
    askForArticle,
    askedBySound,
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
  test('a word with the same prompt is another sense, in its lenient forms and behind any article', () => {
    const others = [wordOf('Böschung', { prompt: 'Bank', promptSynonyms: 'embankment' })]
    expect(grade(wordOf('Bank', { prompt: 'bank' }), 'der Boeschung', { others })).toEqual({
      verdict: 'retry',
      reason: 'other_sense',
      meaning: 'embankment',
      hint: { kind: 'start', text: 'Ba' },
    })
  })
  test('so is a word whose own prompt has this one as a synonym', () => {
    const others = [inLang('en', 'study', { prompt: 'okumak', promptSynonyms: 'çalışmak' })]
    expect(grade(inLang('en', 'work', { prompt: 'çalışmak' }), 'study', { others })).toMatchObject({
      reason: 'other_sense',
      meaning: 'okumak',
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

test.each<[string, string, string]>([
  ['Hotel', 'The hotels are full.', 'The ___ are full.'],
  ['café', 'Das Cafe neben dem Café.', 'Das ___ neben dem ___.'],
  ['水', '我喝水。', '我喝___。'],
  ['taxi', 'これはTaxiです。', 'これは___です。'],
  ['hot dog', 'Ich esse einen Hot Dog.', 'Ich esse einen ___.'],
  ['in', 'It is in the bin.', 'It is ___ the bin.'],
  ['Hund', 'The dog barks.', 'The dog barks.'],
])('for %s, the example "%s" is shown as "%s"', (term, promptExample, shown) => {
  expect(promptExampleOf(wordOf(term, { promptExample }))).toBe(shown)
})

describe('other forms', () => {
  const doctor = wordOf('Arzt', { articles: ['der', 'ein'], inflection: 'g:m|pl:Ärzte|fem:Ärztin' })
  const teacher = wordOf('Lehrer', { articles: ['der', 'ein'], inflection: 'g:m|pl:Lehrer' })

  test.each<[Word, string, string]>([
    [doctor, 'die Ärztin', 'exact cited_form'],
    [doctor, 'Aerztin', 'lenient digraph'],
    [doctor, 'der Ärztin', 'retry other_form'],
    [doctor, 'die Aerzte', 'retry other_form'],
    [doctor, 'den Arzt', 'retry other_form'],
    [doctor, 'die Arzt', 'wrong article'],
    [teacher, 'die Lehrer', 'retry other_form'],
    [teacher, 'das Lehrer', 'wrong article'],
    [inLang('ja', '水', { ...read('みず'), inflection: 'cite:お水' }), 'omizu', 'lenient romaji'],
    [
      inLang('zh', '红', { ...read('hóng'), inflection: 'cite:红的' }),
      'hong2de',
      'lenient reading',
    ],
  ])('case %#', (word, typed, expected) => {
    const { verdict, reason } = grade(word, typed)
    expect(`${verdict} ${reason}`).toBe(expected)
  })
  test('a rival comes before a form, unless the form is spelled exactly', () => {
    const dad = inLang('es', 'papá', { inflection: 'pl:papás' })
    const rivals = ['papas', 'papás']
    expect(grade(dad, 'papas', { rivals }).reason).toBe('rival')
    expect(grade(dad, 'papás', { rivals }).reason).toBe('other_form')
  })
})

test.each<[LangCode, string, Partial<Word>, string, object]>([
  ['fr', 'mère', { synonyms: ['maman'] }, 'la maman', { kind: 'start', text: 'mè' }],
  ['de', 'danke', { synonyms: ['danke schön'] }, 'danke schön', { kind: 'length', letters: 5 }],
  ['de', 'guten Tag', { synonyms: ['guten'] }, 'guten', { kind: 'start', text: 'guten T' }],
  ['ja', '水', { ...read('みず'), synonyms: ['お冷'] }, 'お冷', { kind: 'sound', text: 'み' }],
  ['ja', '目', { ...read('め'), synonyms: ['瞳'] }, '瞳', { kind: 'length', letters: 1 }],
  ['zh', '狗', { ...read('gǒu'), synonyms: ['犬'] }, '犬', { kind: 'sound', text: 'g' }],
  [
    'ja',
    '友達',
    { ...read('ともだち'), synonyms: ['友人'], inflection: 'synread:友人=ゆうじん' },
    'yūjin',
    { kind: 'sound', text: 't' },
  ],
])('in %s, the hint for %s %j after %s', (lang, term, more, typed, hint) => {
  expect(grade(inLang(lang, term, more), typed)).toEqual({
    verdict: 'retry',
    reason: 'synonym',
    hint,
  })
})

test('where the article is asked for, a right bare noun gets a retry', () => {
  const door = wordOf('Tür', { articles: ['die', 'eine'] })
  const reasonOf = (word: Word, typed: string) => grade(word, typed, { askForArticle: true }).reason
  expect(
    ['Tür', 'Tuer', 'eine Tür', 'der Tür', 'Tor'].map((typed) => reasonOf(door, typed)),
  ).toEqual(['article_wanted', 'article_wanted', 'exact', 'article', 'wrong_letter'])
  expect(reasonOf(wordOf('schnell'), 'schnell')).toBe('exact')
  expect(reasonOf(inLang('en', 'door', { articles: ['the'] }), 'door')).toBe('exact')
})

describe('in dictation', () => {
  const others = [
    inLang('ja', '箸', read('はし')),
    inLang('zh', '是', read('shì')),
    inLang('fr', 'cent'),
    inLang('el', 'τείχος'),
  ]
  const rivals = ['ou', 'papa', 'como']

  test.each<[LangCode, string, Partial<Word>, string, boolean]>([
    ['en', 'two', {}, 'too', true],
    ['en', 'two', {}, 'tu', false],
    ['fr', 'où', {}, 'ou', true],
    ['fr', 'sans', {}, 'cent', true],
    ['es', 'cómo', {}, 'como', true],
    ['es', 'papá', {}, 'papa', false],
    ['de', 'Meer', {}, 'mehr', true],
    ['el', 'τοίχος', {}, 'τείχος', true],
    ['ru', 'кот', {}, 'код', true],
    ['ja', '橋', read('はし'), '箸', true],
    ['zh', '室', read('shì'), '是', true],
    ['zh', '十', read('shí'), '是', false],
  ])('%s %s %j and %s sound alike: %s', (lang, term, more, typed, isAlike) => {
    const word = inLang(lang, term, more)
    const heard = grade(word, typed, { others, rivals, askedBySound: true })
    expect(heard).toMatchObject(isAlike ? { reason: 'homophone' } : { verdict: 'wrong' })
    expect(grade(word, typed, { others, rivals }).verdict).toBe('wrong')
  })
})

test.each<[string, boolean]>([
  ['Köter', true],
  ['Hunt', false],
  ['Katze', false],
  ['die Hund', false],
])('for Hund, %s could be a synonym that the pool lacks: %s', (typed, couldBeSynonym) => {
  const graded = grade(wordOf('Hund', { articles: ['der'] }), typed, { others: [wordOf('Katze')] })
  expect(graded).toMatchObject({ verdict: 'wrong', couldBeSynonym })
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
