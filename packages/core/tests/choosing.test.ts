import fc from 'fast-check'
import { availableWords, quizOptions, type Word } from '../src'
import { wordOf } from './support'

const termsOf = (words: readonly Word[]) => words.map(({ term }) => term).join(' ')
const letters = [...'abcdefgh'].map((term) => wordOf(term))

test('filters are OR within a group and AND between, over open words that are not known', () => {
  const words = [
    wordOf('a', { categoryIds: ['food'] }),
    wordOf('b', { level: 'A2', categoryIds: ['home'] }),
    wordOf('c', { level: 'B1', categoryIds: ['food'] }),
    wordOf('d'),
  ]
  const marks = { 'de:d': { known: true, favorite: false, updatedAt: '' } }
  const find = (choices: object, premium = false) =>
    termsOf(
      availableWords(
        words,
        { levels: [], categoryIds: [], includeKnown: false, ...choices },
        { marks, premium },
      ),
    )
  expect(find({})).toBe('a b')
  expect(find({ includeKnown: true }, true)).toBe('a b c d')
  expect(find({ levels: ['A2', 'B1'], categoryIds: ['food', 'home'] }, true)).toBe('b c')
  expect(find({ levels: ['A2'], categoryIds: ['food'] })).toBe('')
})

describe('quiz options', () => {
  const answer = wordOf('answer', { synonyms: ['twin'] })
  const unfit = [
    wordOf('twin'),
    wordOf('same prompt', { prompt: answer.prompt }),
    wordOf('answer', { id: 'de:homonym', prompt: 'other' }),
    wordOf('harder', { level: 'B1' }),
    wordOf('locked', { source: 'exam:x' }),
  ]
  test('are the answer and three fit words, the same for the same session', () => {
    fc.assert(
      fc.property(fc.string(), (sessionId) => {
        const pool = [answer, ...unfit, ...letters]
        const options = quizOptions(answer, pool, sessionId)!
        expect(options.filter((option) => !letters.includes(option))).toEqual([answer])
        expect(new Set(options).size).toBe(4)
        expect(quizOptions(answer, pool, sessionId)).toEqual(options)
      }),
    )
  })
  test('put the answer in every place about equally often', () => {
    const places = Array.from({ length: 400 }, (_, n) =>
      quizOptions(answer, letters, `s${n}`)!.indexOf(answer),
    )
    for (const place of [0, 1, 2, 3])
      expect(places.filter((p) => p === place).length).toBeGreaterThan(70)
  })
  test('need four candidates, the answer among them', () => {
    expect(quizOptions(answer, [answer, ...unfit, ...letters.slice(0, 3)], 's')).toHaveLength(4)
    expect(quizOptions(answer, [answer, ...unfit, ...letters.slice(0, 2)], 's')).toBeNull()
  })
})
