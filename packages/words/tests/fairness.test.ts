import { readFileSync } from 'node:fs'
import { LANGUAGES, quizOptions, type LangCode, type Word } from '@vocab/core'
import { formInExample, gradeAnswer } from '@vocab/core/grading'
import { romajiOf } from '../../core/src/grading/romaji'
import { draw, shuffle } from '../../core/src/random'
import { agrees, readCases } from '../../core/tools/caseTable'
import { createPoolGrader } from '../tools/poolCases'
import { bundleOf, contextOf, poolOf } from './support'

const gradeInPool = createPoolGrader(bundleOf)
const passes = ({ verdict }: { verdict: string }) => verdict === 'exact' || verdict === 'lenient'

test.each(readCases(readFileSync(`${__dirname}/forms.tsv`, 'utf8')))(
  '$word typed as $typed: $expect',
  (row) => {
    const grade = gradeInPool(row)
    expect([grade, agrees(grade, row.expect!)]).toEqual([grade, true])
  },
)

test.each([
  ['en', 'fr:water', "de l'eau", 'exact'],
  ['en', 'it:bread', 'del pane', 'exact'],
  ['en', 'ja:birthday', 'たんじょう日', 'kana_for_kanji'],
  ['en', 'ja:family', '家く', 'wrong_letter'],
  ['en', 'ja:name', '名まえ', 'kana_for_kanji'],
  ['en', 'ja:friend', 'ゆうじん', 'synonym'],
  ['en', 'ja:water', 'お水', 'cited_form'],
  ['en', 'zh:where', '哪裡', 'exact'],
  ['en', 'ko:eat', '먹어요', 'other_form'],
  ['en', 'es:tired', 'cansada', 'cited_form'],
  ['en', 'de:thank-you', 'dankeschön', 'synonym'],
  ['en', 'ar:student', 'طلاب', 'other_form'],
  ['en', 'fr:drink-verb', 'bois', 'other_form'],
  ['tr', 'en:work-verb', 'study', 'other_sense'],
  ['de', 'en:go', 'goed', 'different'],
])('from %s, %s typed as %s is %s', (native, word, typed, reason) => {
  expect(gradeInPool({ native, word, typed }).reason).toBe(reason)
})

/** One slip of each kind: a letter left out, doubled, replaced, or swapped with the next. */
function misspellingsOf({ id, term, accepted, synonyms }: Word, letters: string[]): string[] {
  const own = [...term]
  const lettersOf = (text: string) => text.toLowerCase().replaceAll(' ', '')
  const real = ['', term, ...accepted, ...synonyms].map(lettersOf)
  const [at = 0] = draw(
    [...own.keys()].filter((index) => /[\p{L}\p{M}]/u.test(own[index]!)),
    id,
  )
  const [other = ''] = draw(letters, id)
  const edited = (count: number, ...instead: string[]) =>
    [...own.slice(0, at), ...instead, ...own.slice(at + count)].join('')
  return [
    edited(1),
    edited(0, own[at]!),
    edited(1, other),
    edited(2, own[at + 1] ?? '', own[at]!),
  ].filter((typed) => !real.includes(lettersOf(typed)))
}

describe.each(LANGUAGES)('%s', (lang) => {
  const pool = poolOf(lang)
  const context = contextOf(pool)
  const sample = shuffle(pool.words, lang).slice(0, 400)

  test("the form in each word's own example is no miss", () => {
    const missed = pool.words.filter((word) => {
      const form = formInExample(word)
      return form === undefined || gradeAnswer(form, word, context).verdict === 'wrong'
    })
    expect(missed.map(({ id, example }) => `${id}: ${example}`)).toEqual([])
  })
  test('no hint is the whole answer', () => {
    const giveaways = sample.flatMap((word) =>
      word.synonyms.flatMap((synonym) => {
        const grade = gradeAnswer(synonym, word, context)
        if (grade.verdict !== 'retry' || !grade.hint || grade.hint.kind === 'length') return []
        const { text } = grade.hint
        return text === '' || passes(gradeAnswer(text, word, context))
          ? [`${word.id}: ${text}`]
          : []
      }),
    )
    expect(giveaways).toEqual([])
  })
  test('at least 97% of misspellings are misses', () => {
    const letters = [
      ...sample
        .slice(0, 40)
        .map(({ term }) => term.replace(/\P{L}/gu, ''))
        .join(''),
    ]
    const verdicts = sample
      // In a word of one or two letters, a slip is another word.
      .filter(({ term }) => term.length > (lang === 'zh' || lang === 'ja' || lang === 'ko' ? 1 : 2))
      .flatMap((word) =>
        misspellingsOf(word, letters).map((typed) => gradeAnswer(typed, word, context).verdict),
      )
    const caught = verdicts.filter((verdict) => verdict === 'wrong').length
    expect(caught / verdicts.length).toBeGreaterThanOrEqual(0.97)
  })
})

test.each<[LangCode, LangCode, string, string]>([
  ['en', 'es', 'es:sorry', 'es:excuse-me'],
  ['de', 'en', 'en:please', 'en:youre-welcome'],
])('from %s to %s, a quiz on %s never offers %s', (native, target, id, alsoRight) => {
  const { words, byId } = poolOf(target, native)
  const offered = Array.from({ length: 200 }, (_, n) => quizOptions(byId.get(id)!, words, `s${n}`)!)
  expect(byId.has(alsoRight)).toBe(true)
  expect(offered.flat().map((option) => option.id)).not.toContain(alsoRight)
})

describe('every Japanese term in romaji', () => {
  const pool = poolOf('ja')
  const context = contextOf(pool)
  const spelledOut = (word: Word) => romajiOf(word.readings[0] ?? word.term)
  const accepted = (typedOf: (word: Word) => string | null) =>
    pool.words.filter((word) => passes(gradeAnswer(typedOf(word) ?? '', word, context)))
  const changed = (from: RegExp, to: string) => (word: Word) => {
    const typed = spelledOut(word).replace(from, to)
    const isOtherReading = word.readings.some((reading) => romajiOf(reading) === typed)
    const isOtherSpelling = word.accepted.some((spelling) => romajiOf(spelling) === typed)
    // The o of the particle を is no long vowel, and speech may drop it.
    const isRight = isOtherReading || isOtherSpelling || word.term.includes('を')
    return typed === spelledOut(word) || isRight ? null : typed
  }

  test('passes, spelled out or as it is shown', () => {
    expect(accepted(spelledOut)).toHaveLength(pool.words.length)
    expect(accepted(({ romanized }) => romanized)).toHaveLength(pool.words.length)
  })
  test('is refused with a short vowel for a long one, or without its small kana', () => {
    const slips = [
      changed(/(o)u|([uoea])\2/, '$1$2'),
      changed(/([kstp])\1/, '$1'),
      changed(/([kgnhbpmr])y/, '$1iy'),
    ]
    expect(slips.flatMap(accepted).map(({ id }) => id)).toEqual([])
  })
})
