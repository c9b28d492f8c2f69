import { localDate } from '@vocab/core'
import { impactAsync } from 'expo-haptics'
import { screen } from 'expo-router/testing-library'
import { MEMORIES } from '@/stores/tables'
import { answer, look, nativeField, open, tap, type, view, wait } from '../support/app'
import { disk } from '../support/faultyStorage'
import { onboard, startStores } from '../support/learner'
import { keyboard } from '../support/phone/NativeField'
import { practise } from '../support/practice'

const TERMS: Record<string, string> = { dog: 'Hund', cat: 'Katze' }

const counter = () => view('rep-counter')
const askedTerm = () => TERMS[view('prompt').props.children]!
const blanks = () => view('given-letters').props.children.split('_').length - 1
const storedMemories = async () => (await startStores()).saved.readTable(MEMORIES.de)

async function letWordPass() {
  await wait(3000)
  await look()
}

test('three right answers show 3 of 3 with the article, and the Summary follows by itself', async () => {
  await practise(['dog'])
  expect(counter()).toHaveTextContent('0 of 3')
  for (const text of ['Hund', 'hund ', 'der Hund']) await answer(text)
  expect(counter()).toHaveTextContent('3 of 3')
  expect(screen.getAllByTestId('pip-done')).toHaveLength(3)
  expect(screen.getByText('der Hund')).toBeOnTheScreen()
  expect(impactAsync).toHaveBeenCalledWith('light')
  await letWordPass()
  expect(view('summary-correct')).toHaveTextContent('1')
})

test("a word's memory is stored by the time that its verdict shows", async () => {
  await practise(['dog'], { reps: 1 })
  await answer('Hund')
  expect(view('finished-word')).toBeOnTheScreen()
  expect(await storedMemories()).toMatchObject({
    'de:dog': { reviewedOn: localDate(new Date()), reviews: 1, misses: 0 },
  })
})

test('a miss is named, and the word comes back for a second look and tomorrow', async () => {
  await practise(['dog'], { reps: 1 })
  await answer('Hnud')
  expect(view('verdict-wrong')).toHaveTextContent(/Two letters are swapped/)
  expect(view('attempt')).toHaveTextContent('Hnud')
  await answer('Hund')
  await letWordPass()

  expect(view('second-look')).toBeOnTheScreen()
  expect(screen.queryByTestId('rep-counter')).toBeNull()
  expect(screen.queryByTestId('shown-answer')).toBeNull()
  expect(view('mark-known')).toBeDisabled()
  await answer('Hund')
  await letWordPass()
  expect(view('summary-wrong')).toHaveTextContent('1')
  expect(view('summary-tomorrow')).toHaveTextContent(/1 word comes back tomorrow/)
})

test('"It was a typo" takes the miss back, so that the word ends correct', async () => {
  await practise(['dog'], { reps: 1 })
  await answer('Hnud')
  await tap('typo')
  expect(screen.queryByTestId('verdict-wrong')).toBeNull()
  await answer('Hund')
  await letWordPass()
  expect(view('summary-correct')).toHaveTextContent('1')
  expect(view('summary-wrong')).toHaveTextContent('0')
})

test('a new word is copied, then given in fewer letters, then written from memory', async () => {
  await practise(['water'], { reps: 4, showsNewFirst: true })
  expect(view('new-tag')).toBeOnTheScreen()
  expect(view('shown-answer')).toHaveTextContent(/Wasser/)
  await answer('Wasser')
  expect(screen.queryByTestId('shown-answer')).toBeNull()
  const blanksAtFirst = blanks()
  await answer('Wasser')
  expect(blanks()).toBeGreaterThan(blanksAtFirst)
  await answer('Wasser')
  expect(screen.queryByTestId('given-letters')).toBeNull()
  expect(counter()).toHaveTextContent('3 of 4')
})

test('"I know this" asks for a new word from memory', async () => {
  await practise(['dog'], { showsNewFirst: true })
  await tap('know-this')
  expect(screen.queryByTestId('shown-answer')).toBeNull()
  expect(counter()).toHaveTextContent('0 of 3')
})

test('hints give up to half of the letters, and leave the result alone', async () => {
  await practise(['dog'], { reps: 1 })
  await tap('hint')
  expect(view('given-letters')).toHaveTextContent('H _ _ _')
  await tap('hint')
  expect(view('given-letters')).toHaveTextContent('Hu _ _')
  expect(screen.queryByTestId('hint')).toBeNull()
  await answer('Hund')
  await letWordPass()
  expect(view('summary-correct')).toHaveTextContent('1')
})

test('changing repetitions changes the help, and keeps the field, its draft and the keyboard', async () => {
  await practise(['dog', 'cat'], { reps: 2, showsNewFirst: true })
  const field = nativeField()
  await answer(askedTerm())
  await type('answer-input', 'Ha')
  expect(screen.queryByTestId('given-letters')).toBeNull()

  await tap('practice-menu', 'reps-more')
  expect(counter()).toHaveTextContent('1 of 3')
  expect(view('given-letters')).toBeOnTheScreen()
  expect([field.text, keyboard.isUp]).toEqual(['Ha', true])

  await tap('reps-less', 'reps-less')
  expect(counter()).toHaveTextContent('1 of 1')
  await letWordPass()
  expect(counter()).toHaveTextContent('0 of 1')
  expect([nativeField() === field, field.text, keyboard.isUp]).toEqual([true, '', true])
})

test('Today starts in one tap, and shows its first word before asking for it', async () => {
  await onboard()
  await open('/')
  expect(view('today-title')).toHaveTextContent('10 new words')
  await tap('start-today')
  expect(view('progress')).toHaveTextContent('1 / 10')
  expect(view('shown-answer')).toBeOnTheScreen()
  expect(keyboard.isUp).toBe(true)
})

test('when saving fails, practice goes on and the screen says so', async () => {
  await practise(['dog'])
  disk.isFull = true
  await answer('Hund')
  expect(view('storage-failed')).toBeOnTheScreen()
  disk.isFull = false
  await answer('Hund')
  expect(counter()).toHaveTextContent('2 of 3')
  expect(screen.queryByTestId('storage-failed')).toBeNull()
})
