import { readFileSync } from 'node:fs'
import { isUnlocked, LANGUAGES, withMainArticle, type Word } from '@vocab/core'
import { gradeAnswer } from '@vocab/core/grading'
import { shuffle } from '../../core/src/random'
import { cellProblems } from '../tools/cellProblems'
import { conceptProblems } from '../tools/conceptProblems'
import { EXAMS, startLevelOf } from '../tools/exams'
import { readCells, readConcepts, SECTIONS } from '../tools/source'
import { contextOf, poolOf } from './support'

const concepts = readConcepts()
const ids = new Set(concepts.map(({ id }) => id))

describe('concepts', () => {
  test('are well-formed, and at least 4,500', () => {
    expect(conceptProblems(concepts)).toEqual([])
    expect(concepts.length).toBeGreaterThanOrEqual(4500)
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
  const pool = poolOf(lang)
  const context = contextOf(pool)
  const failing = (formsOf: (word: Word) => string[], verdicts: string[], words = pool.words) =>
    words.flatMap((word) =>
      formsOf(word)
        .filter((form) => !verdicts.includes(gradeAnswer(form, word, context).verdict))
        .map((form) => `${word.id}: ${form}`),
    )

  test('has a well-formed cell for every concept', () => {
    expect(SECTIONS.flatMap((section) => cellProblems(lang, section, concepts))).toEqual([])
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
    const alternatives = (word: Word) => [
      ...word.synonyms,
      ...context.lexicon.otherSensesOf(word).map(({ term }) => term),
    ]
    expect(
      failing(
        alternatives,
        ['exact', 'lenient', 'retry'],
        shuffle(pool.words, lang).slice(0, 1000),
      ),
    ).toEqual([])
  })
  test('has at least 1,900 free words', () => {
    expect(pool.words.filter((word) => isUnlocked(word, false)).length).toBeGreaterThanOrEqual(1900)
  })
  test('no exam list raises a level', () => {
    const cells = readCells(lang)
    const raised = concepts.filter(
      ({ id, level }) =>
        !cells.get(id)?.fields.level && (pool.byId.get(`${lang}:${id}`)?.level ?? level) > level,
    )
    expect(raised).toEqual([])
  })
  test("teaches its own words, and no other language's", () => {
    const own = concepts.filter(({ owner }) => owner === lang).map(({ id }) => `${lang}:${id}`)
    const taught = pool.words.filter(({ isOwnWord }) => isOwnWord).map(({ id }) => id)
    expect(taught.sort()).toEqual(own.sort())
  })
  test.each(EXAMS[lang])('$name has 36 exam words of its own', ({ id }) => {
    const own = pool.words.filter(({ source }) => source === `exam:${id}`)
    expect(own.length).toBeGreaterThanOrEqual(36)
  })
  test.each(EXAMS[lang].flatMap(({ routes }) => routes))(
    '$name has 100 words, and opens at its level with an exam word',
    (route) => {
      const { id, bands } = route
      const order = pool.routeOrder(id)!
      const members = pool.words.filter(({ categoryIds }) => categoryIds.includes(id))
      expect(order.map((word) => word.id).sort()).toEqual(members.map((word) => word.id).sort())
      expect(order.length).toBeGreaterThanOrEqual(100)
      const opening = order.slice(0, 20)
      expect(
        opening.filter(
          ({ level, source }) => source === 'core' && level < startLevelOf(lang, route),
        ),
      ).toEqual([])
      expect(opening.some(({ source }) => source !== 'core')).toBe(true)
      const { coverage } = pool.categories.find((category) => category.id === id)!
      expect(coverage !== undefined && coverage.taught <= coverage.listed).toBe(bands !== undefined)
    },
  )
})
