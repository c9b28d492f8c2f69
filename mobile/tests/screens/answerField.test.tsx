import { act, screen } from 'expo-router/testing-library'
import { answer, happen, look, nativeField, open, tap, type, view, wait } from '../support/app'
import { onboard, startStores } from '../support/learner'
import { keyboard } from '../support/phone/NativeField'
import { system } from '../support/phone/system'
import { practise } from '../support/practice'

const MEGABYTE = 'a'.repeat(1_000_000)
const counter = () => view('rep-counter')
const pressEnter = () => happen(() => nativeField().pressEnter())

test('the field is unlimited and uncorrected, and nothing is written to it between keys', async () => {
  await practise(['dog'])
  const commands = jest.spyOn(nativeField(), 'receiveCommand')
  await type('answer-input', 'Hu')
  await look()
  const { props } = view('answer-input')
  expect(props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none', spellCheck: false })
  for (const name of ['value', 'maxLength', 'secureTextEntry', 'keyboardType'])
    expect(props[name]).toBeUndefined()
  expect(commands).not.toHaveBeenCalled()
})

test('a right or wrong answer empties the field, and the keyboard stays up', async () => {
  await practise(['dog'])
  for (const text of ['Hund', 'Hnud']) {
    await answer(text)
    expect([nativeField().text, keyboard.isUp]).toEqual(['', true])
  }
  await pressEnter()
  expect(counter()).toHaveTextContent('1 of 3')
})

test('a retry leaves the text for editing', async () => {
  await practise(['dog'])
  await answer('собака')
  expect(view('verdict-retry')).toBeOnTheScreen()
  expect(nativeField().text).toBe('собака')
})

test('an attempt that the keyboard reports once more is dropped, but a later paste is not', async () => {
  await practise(['dog'])
  await type('answer-input', 'Hund')
  await pressEnter()
  await happen(() => nativeField().edit('Hund'))
  expect(nativeField().text).toBe('')
  await pressEnter()
  expect(counter()).toHaveTextContent('1 of 3')

  await wait(500)
  await happen(() => nativeField().edit('Hund'))
  await tap('check')
  expect(counter()).toHaveTextContent('2 of 3')
})

test('a key that lands before the field is emptied begins the next answer', async () => {
  await practise(['dog'])
  await type('answer-input', 'Hund')
  await act(async () => nativeField().pressEnter())
  expect(nativeField().text).toBe('Hund')
  await type('answer-input', 'H')
  expect(nativeField().text).toBe('H')
  await answer('und')
  expect(counter()).toHaveTextContent('2 of 3')
})

test('a special letter goes in at the caret, and typing goes on behind it', async () => {
  await practise(['door'])
  await type('answer-input', 'T')
  await tap('letter-ö')
  await happen(() => nativeField().select(1, 2))
  await tap('letter-ü')
  await type('answer-input', 'r')
  expect([nativeField().text, view('answer-input').props.value]).toEqual(['Tür', undefined])
  await tap('check')
  expect(counter()).toHaveTextContent('1 of 3')
  expect([nativeField().text, keyboard.isUp]).toEqual(['', true])
})

test('going to the background saves the draft at once, and a new start shows it', async () => {
  await practise(['house'])
  await type('answer-input', 'hau')
  await happen(() => system.setAppState('background'))
  expect((await startStores()).practice.latest().fieldText).toBe('hau')
  screen.unmount()
  await open('/practice')
  expect(nativeField().text).toBe('hau')
})

test('a megabyte pasted as an answer is refused, and the draft comes back', async () => {
  await practise(['dog'])
  await type('answer-input', 'Hu')
  await happen(() => nativeField().edit(MEGABYTE))
  expect(view('verdict-retry')).toHaveTextContent(/too long/)
  expect(nativeField().text.slice(0, 10)).toBe('Hu')
})

test('a megabyte pasted into search is refused each time, and searching goes on', async () => {
  await onboard()
  await open('/words')
  for (let paste = 0; paste < 2; paste += 1) {
    await happen(() => nativeField('search').edit(MEGABYTE))
    expect(view('too-long')).toBeOnTheScreen()
    expect(nativeField('search').text.length).toBe(0)
  }
  await type('search', 'KASE')
  expect(screen.queryByTestId('too-long')).toBeNull()
  expect(screen.getAllByTestId('word-term')[0]).toHaveTextContent('Käse')
})
