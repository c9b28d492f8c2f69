import type { Voice } from 'expo-speech'
import { screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { answer, happen, look, open, tap, view, wait } from '../support/app'
import { speechEngine, voice } from '../support/phone/speechEngine'
import { system } from '../support/phone/system'
import { practise } from '../support/practice'

const GERMAN = voice('de-DE')
const spokenTexts = () => speechEngine.spoken.map(({ text }) => text)
const teachDog = () => practise(['dog'], { showsNewFirst: true })

async function reachDictation() {
  await practise(['dog'], { reps: 2, dictation: true })
  await answer('Hund')
  expect(view('listen')).toBeOnTheScreen()
  expect(screen.queryByTestId('prompt')).toBeNull()
}

beforeEach(() => void (speechEngine.voices = [voice('en-US'), GERMAN]))

test("a new word is spoken in its language's voice, which Android is told by a bare code", async () => {
  await teachDog()
  expect(speechEngine.spoken).toMatchObject([
    { text: 'Hund', voice: GERMAN.identifier, language: Platform.OS === 'ios' ? 'de-DE' : 'de' },
  ])
  await tap('exit-session')
  expect(speechEngine.speaking).toBeNull()
})

test.each([
  ['no voice', []],
  ["only another language's voice", [voice('en-US')]],
  ['only a voice that needs the network', [voice('de-DE', 'de-de-x-deb-network')]],
])('with %s nothing is spoken or offered, and Settings says why', async (_, voices) => {
  speechEngine.voices = voices
  await teachDog()
  expect(spokenTexts()).toEqual([])
  expect(screen.queryAllByTestId(/^(say-word|mute)$/)).toEqual([])
  await tap('exit-session', 'tab-settings')
  expect(view('no-voice')).toHaveTextContent(/no voice for German/)
})

test('voices that arrive late hold nothing up, and are used once they are there', async () => {
  let arrive: (voices: Voice[]) => void
  speechEngine.voices = new Promise((resolve) => (arrive = resolve))
  await teachDog()
  expect(view('shown-answer')).toBeOnTheScreen()
  expect(screen.queryByTestId('say-word')).toBeNull()
  await happen(() => arrive([GERMAN]))
  await look()
  expect(view('say-word')).toBeOnTheScreen()
  expect(spokenTexts()).toEqual(['Hund'])
})

test('an error in mid-dictation shows the prompt, and nothing counts as a miss', async () => {
  await reachDictation()
  await happen(() => speechEngine.speaking!.onError!(new Error('The engine failed')))
  expect(view('prompt')).toHaveTextContent('dog')
  await answer('Hund')
  await wait(3000)
  await look()
  expect(view('summary-correct')).toHaveTextContent('1')
})

test('a dictation that never begins to sound shows the prompt', async () => {
  speechEngine.isStuck = true
  await reachDictation()
  await wait(5000)
  expect(view('prompt')).toHaveTextContent('dog')
})

test('one tap mutes, shows the prompt of a dictation, and is remembered', async () => {
  await reachDictation()
  await tap('mute')
  expect(speechEngine.speaking).toBeNull()
  expect(view('prompt')).toHaveTextContent('dog')

  screen.unmount()
  await open('/practice')
  await tap('reveal')
  expect(view('mute')).not.toBeChecked()
  expect(spokenTexts()).toEqual(['Hund'])
})

test('under a screen reader a word is spoken only on request', async () => {
  system.setScreenReader(true)
  await teachDog()
  expect(spokenTexts()).toEqual([])
  await tap('say-word')
  expect(spokenTexts()).toEqual(['Hund'])
})

test('a screen reader that is turned on in mid-word silences the rest', async () => {
  await practise(['dog'])
  await happen(() => system.setScreenReader(true))
  await tap('reveal')
  expect(spokenTexts()).toEqual([])
})
