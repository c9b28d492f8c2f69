import type { Pool } from '@vocab/words'
import { impactAsync } from 'expo-haptics'
import { fireEvent, screen } from 'expo-router/testing-library'
import { AppState, TextInput } from 'react-native'
import { readFieldText } from '@/stores/fieldText'
import { open, tap, type, wait } from '../support/app'
import { disk } from '../support/faultyStorage'
import { begin, currentWord, germanPool, onboard } from '../support/learner'

jest.useFakeTimers()

let pool: Pool
const field = () => screen.getByTestId('answer-input')
const counter = () => screen.getByTestId('rep-counter')

async function answer(text: string) {
  await type('answer-input', text)
  fireEvent(field(), 'submitEditing', { nativeEvent: { text } })
  await wait()
}

async function practise(concepts: string[], reps: number) {
  pool = await germanPool()
  disk.reset()
  await onboard()
  await begin(concepts, reps)
  await open('/practice')
}

test('the field is uncontrolled, unlimited and uncorrected, and keeps the keyboard up', async () => {
  await practise(['dog'], 3)
  await type('answer-input', 'Hu')
  expect(field().props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
    spellCheck: false,
    submitBehavior: 'submit',
  })
  for (const prop of ['value', 'maxLength', 'secureTextEntry', 'keyboardType'])
    expect(field().props[prop]).toBeUndefined()
})

test('three right answers show 3 of 3 with the article, and the Summary follows by itself', async () => {
  await practise(['dog'], 3)
  expect(counter()).toHaveTextContent('0 of 3')
  for (const text of ['Hund', 'hund ', 'der Hund']) await answer(text)
  expect(counter()).toHaveTextContent('3 of 3')
  expect(screen.getAllByTestId('pip-done')).toHaveLength(3)
  expect(screen.getByText('der Hund')).toBeOnTheScreen()
  expect(impactAsync).toHaveBeenCalledWith('light')
  await wait(2000)
  expect(await screen.findByTestId('summary-correct')).toHaveTextContent('1')
})

test('a miss is named and marked, can be taken back, and help fades after a right answer', async () => {
  await practise(['dog'], 2)
  await answer('Hnud')
  expect(screen.getByText('Two letters are swapped.')).toBeOnTheScreen()
  expect(screen.getByTestId('attempt')).toHaveTextContent('Hnud')
  await tap('typo', 'reveal')
  expect(screen.getByTestId('shown-answer')).toHaveTextContent('Hund')
  await answer('Hund')
  expect(screen.queryByTestId('shown-answer')).toBeNull()
})

test('the stepper keeps the draft and the same field, and lowering it completes the word', async () => {
  await practise(['dog', 'cat'], 2)
  const input = screen.UNSAFE_getByType(TextInput)
  await answer(currentWord(pool).term)
  await type('answer-input', 'Ha')
  await tap('practice-menu', 'reps-more')
  expect([readFieldText(), counter().props.children]).toEqual(['Ha', '1 of 3'])
  await tap('reps-less', 'reps-less')
  expect(counter()).toHaveTextContent('1 of 1')
  await wait(2000)
  expect(counter()).toHaveTextContent('0 of 1')
  expect(screen.UNSAFE_getByType(TextInput)).toBe(input)
})

test('a late change event from the last attempt is dropped, but a later paste is not', async () => {
  await practise(['dog'], 3)
  await answer('Hund')
  fireEvent.changeText(field(), 'Hund')
  expect(readFieldText()).toBe('')
  await wait(500)
  fireEvent.changeText(field(), 'Hund')
  expect(readFieldText()).toBe('Hund')
})

test('a special letter goes in at the caret, and the field is released again', async () => {
  await practise(['door'], 1)
  await type('answer-input', 'Tr')
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } })
  await tap('letter-ü')
  expect([field().props.defaultValue, field().props.value]).toEqual(['Tür', undefined])
  await tap('check')
  expect(counter()).toHaveTextContent('1 of 1')
})

test('going to the background saves the draft at once', async () => {
  await practise(['house'], 1)
  await type('answer-input', 'hau')
  const [, listener] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([event]) => event === 'change')!
  listener('background')
  await wait()
  expect(disk.records.get('vocab:journal')).toContain('"draft":"hau"')
})

test('when saving fails, practice goes on and the screen says so', async () => {
  await practise(['dog'], 3)
  disk.isFull = true
  await answer('Hund')
  expect(screen.getByTestId('storage-failed')).toBeOnTheScreen()
  disk.isFull = false
  await answer('Hund')
  expect(counter()).toHaveTextContent('2 of 3')
  expect(screen.queryByTestId('storage-failed')).toBeNull()
})
