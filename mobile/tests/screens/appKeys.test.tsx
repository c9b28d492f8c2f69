import { fireEvent, screen, within } from 'expo-router/testing-library'
import { Platform, StyleSheet } from 'react-native'
import { put } from '@/services/storage/table'
import { USES_APP_KEYS } from '@/stores/tables'
import { happen, look, nativeField, open, tap, tapQuickly, view, wait } from '../support/app'
import { fingerDown } from '../support/phone/finger'
import { keyboard } from '../support/phone/NativeField'
import { setFrame } from '../support/phone/NativeView'
import { practise } from '../support/practice'

const practiseWithKeys = (concept: string, targetLang: 'ru' | 'ko' | 'hi', showsNewFirst = false) =>
  practise([concept], {
    targetLang,
    showsNewFirst,
    prepare: ({ saved }) => saved.save([put(USES_APP_KEYS, true, targetLang)]),
  })

async function pressLetters(letters: string) {
  for (const letter of letters) await tapQuickly(`letter-${letter}`)
}

const markedKeys = () =>
  within(view('app-keys'))
    .getAllByRole('button')
    .filter((key) => {
      const mark = within(key).queryByTestId('key-mark')
      return mark && StyleSheet.flatten(mark.props.style).opacity === 1
    })
    .map(({ props }) => props.testID)

const keyboardAndCaret = () => ({ isUp: keyboard.isUp, hasCaret: nativeField().hasFocus })

test("the keys take the system keyboard's place, also after a restart, and one tap goes back", async () => {
  await practise(['house'], { targetLang: 'ru' })
  expect(keyboard.isUp).toBe(true)
  await tap('script-keys')
  await look()
  await pressLetters('до')
  expect(keyboardAndCaret()).toEqual({ isUp: false, hasCaret: true })

  await look()
  screen.unmount()
  await open('/practice')
  expect(keyboardAndCaret()).toEqual({ isUp: false, hasCaret: true })

  await tap('system-keyboard')
  expect(screen.queryByTestId('app-keys')).toBeNull()
  expect([keyboard.isUp, nativeField().text]).toEqual([true, 'до'])
})

test('a key inserts at the caret, and Check grades and empties the field', async () => {
  await practiseWithKeys('house', 'ru')
  await pressLetters('м')
  await happen(() => nativeField().select(0))
  await pressLetters('до')
  expect(nativeField()).toMatchObject({ text: 'дом', selection: { start: 2, end: 2 } })
  await tapQuickly('check')
  await pressLetters('д')
  expect(view('rep-counter')).toHaveTextContent('1 of 3')
  expect(nativeField().text).toBe('д')
})

test('backspace erases one letter on a tap, and goes on for as long as it is held', async () => {
  await practiseWithKeys('house', 'ru')
  await pressLetters('домдом')
  await tap('key-backspace')
  expect(nativeField().text).toBe('домдо')

  const lift = await fingerDown(view('key-backspace'))
  await wait(1000)
  await lift()
  await wait(1)
  expect(nativeField().text).toBe('')
  await pressLetters('до')
  await look()
  expect(nativeField().text).toBe('до')
})

test('overlapping taps of two thumbs each write their own letter', async () => {
  await practiseWithKeys('house', 'ru')
  for (const { props } of within(view('app-keys')).getAllByRole('button'))
    setFrame(props.testID, { width: 0, height: 0 })
  setFrame('key-backspace', { x: 300, y: 800, width: 40, height: 40 })
  setFrame('letter-о', { x: 200, y: 700, width: 40, height: 40 })

  const first = view('letter-д')
  // Android's JSTouchDispatcher sends every later finger to the view that the first one is on.
  const secondFingerOn = (testId: string, pageX: number, pageY: number) =>
    fingerDown(Platform.OS === 'android' ? first : view(testId), {
      identifier: 1,
      touches: [{}, {}],
      pageX,
      pageY,
    })
  const liftFirst = await fingerDown(first)
  for (const tapped of ['о', 'о', 'erase']) {
    const lift = await (tapped === 'erase'
      ? secondFingerOn('key-backspace', 310, 810)
      : secondFingerOn('letter-о', 210, 710))
    await lift()
  }
  await look()
  await liftFirst()
  expect(nativeField().text).toBe('до')
})

test('Hangul is composed from its letters, and backspace takes it apart', async () => {
  await practiseWithKeys('water', 'ko')
  await pressLetters('ㅁㅜㄹ')
  expect(nativeField().text).toBe('물')
  await tapQuickly('key-backspace')
  expect(nativeField().text).toBe('무')
  await pressLetters('ㄹ')
  await tap('check')
  expect(view('rep-counter')).toHaveTextContent('1 of 3')
})

test('the next key is marked while a word is copied, and none once it is out of view', async () => {
  await practiseWithKeys('house', 'ru', true)
  expect(markedKeys()).toEqual(['letter-д'])
  await pressLetters('да')
  expect(markedKeys()).toEqual(['key-backspace'])
  await tapQuickly('key-backspace')
  await pressLetters('ом')
  expect(markedKeys()).toEqual(['check'])
  await tap('check')
  expect(markedKeys()).toEqual([])
})

test('each key has a name of its own, and a screen reader can press it', async () => {
  await practiseWithKeys('house', 'hi')
  const keys = within(view('app-keys')).getAllByRole('button')
  const names = keys.map(({ props }) => props.accessibilityLabel)
  expect(new Set(names.filter(Boolean)).size).toBe(keys.length)
  expect(names).toEqual(expect.arrayContaining(['Virama: no vowel', 'Space', 'Delete', 'Check']))

  fireEvent(view('letter-घ'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })
  await look()
  expect(nativeField().text).toBe('घ')
})
