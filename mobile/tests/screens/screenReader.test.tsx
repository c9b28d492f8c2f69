import { render, screen } from 'expo-router/testing-library'
import { AccessibilityInfo, Platform } from 'react-native'
import { Waiting } from '@/components/Placeholder'
import { answer, open, tap, type, view } from '../support/app'
import { onboard } from '../support/learner'
import { hostsAround } from '../support/phone/finger'
import { practise } from '../support/practice'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)

/** iOS has to be told. Android needs a live region that holds its children, after ViewShadowNode.cpp. */
function expectToBeReadOut(testId: string, text: string) {
  expect(view(testId)).toHaveTextContent(text, { exact: false })
  if (Platform.OS === 'ios') {
    expect(announce).toHaveBeenCalledWith(expect.stringContaining(text), { queue: true })
  } else {
    const region = hostsAround(view(testId)).find(({ props }) => props.accessibilityLiveRegion)
    expect(region?.props.collapsable).toBe(false)
    expect(announce).not.toHaveBeenCalled()
  }
}

beforeEach(() => announce.mockClear())

test("writing's prompt, verdict, counter and stepper are read out", async () => {
  await practise(['dog'])
  expectToBeReadOut('prompt', 'dog')
  await answer('Hnud')
  expectToBeReadOut('verdict-wrong', 'Two letters are swapped.')
  await answer('Hund')
  expectToBeReadOut('rep-counter', '1 of 3')
  await tap('practice-menu', 'reps-more')
  expectToBeReadOut('reps-value', '4×')
})

test('the back of a flashcard is read out', async () => {
  await practise(['dog'], { mode: 'flashcard' })
  await tap('flip')
  expectToBeReadOut('shown-answer', 'Hund')
})

test('the number of words that a search found is read out', async () => {
  await onboard()
  await open('/words')
  await type('search', 'qqq')
  expectToBeReadOut('word-count', '0 words')
})

test('the progress bar and the answer field reach the phone with their names', async () => {
  await practise(['dog', 'cat'])
  const bar = screen.getByRole('progressbar')
  expect(bar.props).toMatchObject({ accessible: true, accessibilityLabel: 'Session progress' })
  expect(bar.props.accessibilityValue).toMatchObject({ min: 0, now: 0, max: 2 })
  expect(view('answer-input').props.accessibilityLabel).toBe('Your answer (German)')
})

test('the slider reaches the phone with its name', async () => {
  await onboard()
  await open('/setup')
  expect(view('count-slider').props.accessibilityLabel).toBe('Number of words')
})

test('the spinner reaches the phone with its name, and says it once', () => {
  render(<Waiting label="Loading" />)
  expect(screen.getByLabelText('Loading').props).toMatchObject({
    accessible: true,
    accessibilityLabel: 'Loading',
  })
  expect(screen.queryByText('Loading')).toBeNull()
})
