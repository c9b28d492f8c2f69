import { quizOptions, type Word } from '../src'
import { wordOf } from './support'

const fillers = ['aaaaa', 'bbbbb', 'ccccc'].map((term) => wordOf(term))

function distractorsOf(word: Word, others: Word[]) {
  const pool = [word, ...others, ...fillers]
  const options = Array.from({ length: 30 }, (_, n) => quizOptions(word, pool, `s${n}`)!).flat()
  return [...new Set(options)]
    .filter((option) => option !== word)
    .map(({ term }) => term)
    .sort()
}

test('no distractor translates the prompt, by the synonyms and senses of either language', () => {
  const word = wordOf('right', { prompt: 'sorry', promptSynonyms: 'pardon', synonyms: ['alike'] })
  const unfit = [
    wordOf('lists', { synonyms: ['right'] }),
    wordOf('share', { synonyms: ['alike'] }),
    wordOf('named', { prompt: 'pardon' }),
    wordOf('means', { prompt: 'excuse me', promptSynonyms: 'oops|Sorry' }),
    wordOf('sense', { prompt: 'sorry', level: 'C1', synonyms: ['third'] }),
    wordOf('sense', { id: 'de:namesake', prompt: 'unrelated' }),
    wordOf('third'),
  ]
  expect(distractorsOf(word, unfit)).toEqual(['aaaaa', 'bbbbb', 'ccccc'])
})

test('no option stands out by its length', () => {
  const unfit = ['x', 'a very long phrase indeed'].map((term) => wordOf(term))
  expect(distractorsOf(wordOf('right'), unfit)).toEqual(['aaaaa', 'bbbbb', 'ccccc'])
})
