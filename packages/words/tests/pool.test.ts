import { readFileSync } from 'node:fs'
import { LANGUAGES, LEVELS, PARTS_OF_SPEECH, TOPICS, withMainArticle } from '@vocab/core'
import { createLexicon, gradeAnswer } from '@vocab/core/grading'
import { joinPair } from '../src/bundle'
import { cellProblems } from '../tools/cellProblems'
import { compile } from '../tools/compile'
import { EXAM_GROUPS, EXAMS } from '../tools/exams'
import { readConcepts, SECTIONS } from '../tools/source'

const concepts = readConcepts()
const ids = new Set(concepts.map(({ id }) => id))

describe('concepts', () => {
  test('have unique slugs, a part of speech, a level and known topics', () => {
    expect(ids.size).toBe(concepts.length)
    const malformed = concepts.filter(({ id, pos, level, topics, section }) => {
      const known: readonly string[] = section === 'exam' ? EXAM_GROUPS : TOPICS
      const hasParts = PARTS_OF_SPEECH.includes(pos) && LEVELS.includes(level)
      return !(
        /^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) &&
        hasParts &&
        topics.every((t) => known.includes(t))
      )
    })
    expect(malformed).toEqual([])
  })
  test('keep every id that was ever released, since marks are stored by id', () => {
    const released = readFileSync(`${__dirname}/released-ids.txt`, 'utf8').trim().split('\n')
    expect([...ids].sort()).toEqual(released)
  })
  test.each(Object.entries({ A1: 600, A2: 600, B1: 600, B2: 500, C1: 400, C2: 300, exam: 200 }))(
    '%s has at least %i',
    (name, least) =>
      expect(concepts.filter(({ section }) => section === name).length).toBeGreaterThanOrEqual(
        least,
      ),
  )
})

describe.each(LANGUAGES)('%s', (lang) => {
  const pool = joinPair(compile(lang === 'en' ? 'tr' : 'en'), compile(lang))
  const context = { lexicon: createLexicon(lang, pool.words, pool.rivals), strict: false }
  const failing = (formsOf: (word: (typeof pool.words)[0]) => string[], verdicts: string[]) =>
    pool.words.flatMap((word) =>
      formsOf(word)
        .filter((form) => !verdicts.includes(gradeAnswer(form, word, context).verdict))
        .map((form) => `${word.id}: ${form}`),
    )

  test('has a well-formed cell for every concept', () => {
    expect(SECTIONS.flatMap((section) => cellProblems(lang, section))).toEqual([])
  })
  test('every term, spelling and article form is exact, and every reading passes', () => {
    expect(
      failing((word) => [word.term, withMainArticle(word), ...word.accepted], ['exact']),
    ).toEqual([])
    expect(failing((word) => [...word.readings], ['exact', 'lenient'])).toEqual([])
  })
  test('every term passes in capitals, also from a Turkish keyboard, unless they spell a rival', () => {
    const refused = pool.words.flatMap((word) =>
      [lang, 'tr']
        .map((locale) => word.term.toLocaleUpperCase(locale))
        .filter((typed) => {
          const { verdict, reason } = gradeAnswer(typed, word, context)
          return verdict !== 'exact' && verdict !== 'lenient' && reason !== 'rival'
        }),
    )
    expect(refused).toEqual([])
  })
  test('no synonym, and no word with the same prompt, is marked wrong', () => {
    const alternatives = (word: (typeof pool.words)[0]) => [
      ...word.synonyms,
      ...context.lexicon.sharingPromptWith(word).map(({ term }) => term),
    ]
    expect(failing(alternatives, ['exact', 'lenient', 'retry'])).toEqual([])
  })
  test('every route has 100 words, some of them exam words, and every exam 40 of its own', () => {
    for (const exam of EXAMS[lang]) {
      expect(
        pool.words.filter(({ source }) => source === `exam:${exam.id}`).length,
      ).toBeGreaterThanOrEqual(40)
      for (const route of exam.routes) {
        const words = pool.words.filter(({ categoryIds }) => categoryIds.includes(route.id))
        const examWords = words.filter(({ source }) => source !== 'core')
        expect([route.id, words.length >= 100, examWords.length > 0]).toEqual([
          route.id,
          true,
          true,
        ])
      }
    }
  })
})
