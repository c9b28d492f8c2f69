import { fireEvent, screen, within } from 'expo-router/testing-library'
import {
  answer,
  happen,
  look,
  nativeField,
  open,
  tap,
  tapQuickly,
  view,
  wait,
} from '../support/app'
import { onboard } from '../support/learner'
import { fingerDown, hostsAround } from '../support/phone/finger'
import { practise } from '../support/practice'

const BETWEEN_TAPS_MS = 150

async function tapInQuickRun(...testIds: string[]) {
  for (const testId of testIds) {
    await tapQuickly(testId)
    await wait(BETWEEN_TAPS_MS)
  }
}

test('a double tap on Flip does not grade the card, and a later tap does', async () => {
  await practise(['dog', 'cat'], { mode: 'flashcard' })
  await tapInQuickRun('flip', 'knew-it')
  await look()
  expect(view('progress')).toHaveTextContent('1 / 2')
  await tap('knew-it')
  expect(view('progress')).toHaveTextContent('2 / 2')
})

test('a double tap on Mark known takes one word', async () => {
  await practise(['dog', 'cat', 'house'])
  await tapInQuickRun('mark-known', 'mark-known')
  expect(view('progress')).toHaveTextContent('1 / 2')
})

test('a press that began too soon does nothing, however late the finger lifts', async () => {
  await practise(['dog', 'cat'], { mode: 'flashcard' })
  await tapQuickly('flip')
  const lift = await fingerDown(view('knew-it'))
  await wait(400)
  await lift()
  await look()
  expect(view('progress')).toHaveTextContent('1 / 2')
})

test("TalkBack's click is not lost after a press that began too soon and slid away", async () => {
  await practise(['dog', 'cat'], { mode: 'flashcard' })
  await tapQuickly('flip')
  await fingerDown(view('knew-it'))
  await happen(() => view('knew-it').props.onResponderTerminate({ persist() {}, nativeEvent: {} }))
  await look()
  fireEvent(view('knew-it'), 'click', { nativeEvent: {} })
  await look()
  expect(view('progress')).toHaveTextContent('2 / 2')
})

test('presses are held for longer after a word has left by itself', async () => {
  await practise(['dog', 'cat', 'house'], { mode: 'quiz' })
  const term = { dog: 'Hund', cat: 'Katze', house: 'Haus' }[view('prompt').props.children as 'dog']
  await tapQuickly(within(view('quiz-options')).getByText(term))
  while (screen.queryByTestId('next')) await wait(100)
  await wait(400)
  await tap('mark-known')
  expect(view('progress')).toHaveTextContent('2 / 3')
})

test('the stepper and the letter keys take every tap of a quick run', async () => {
  await practise(['dog'], { reps: 1 })
  await tapQuickly('practice-menu')
  await tapInQuickRun('reps-more', 'reps-more', 'reps-more', 'letter-ä', 'letter-ä')
  expect(view('rep-counter')).toHaveTextContent('0 of 4')
  expect(nativeField().text).toBe('ää')
})

test('Enter is never held back', async () => {
  await practise(['dog'])
  await tapQuickly('reveal')
  await answer('Hund')
  expect(view('rep-counter')).toHaveTextContent('1 of 3')
})

test('a double tap on a switch changes it once', async () => {
  await onboard()
  await open('/word/de:dog')
  await tapInQuickRun('toggle-known', 'toggle-known')
  expect(view('toggle-known')).toBeChecked()
})

test('a swipe goes back only from the edge, and never leaves Practice', async () => {
  const nativeScreenOf = (testId: string) =>
    hostsAround(view(testId)).find(({ props }) => 'stackPresentation' in props)!.props
  await onboard()
  await open('/setup')
  expect(nativeScreenOf('setup')).toMatchObject({ fullScreenSwipeEnabled: 'false' })
  await tap('start-session')
  expect(nativeScreenOf('practice')).toMatchObject({ gestureEnabled: false })
})
