import { palettes, typeScale, type Palette } from '@vocab/theme'
import { screen, within } from 'expo-router/testing-library'
import { processColor, StyleSheet } from 'react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import { chooseLanguages } from '@/stores/preferences'
import { answer, grantPremium, happen, nativeField, open, tap, type, view } from '../support/app'
import { begin, onboard } from '../support/learner'
import { hostsAround, fingerDown } from '../support/phone/finger'
import { keyboard } from '../support/phone/NativeField'
import { setFrame } from '../support/phone/NativeView'
import { system } from '../support/phone/system'
import { practise } from '../support/practice'
import { tourEveryScreen } from '../support/tour'

const styleOf = ({ props }: ReactTestInstance) => StyleSheet.flatten(props.style) ?? {}
const hostsOfScreen = () => screen.root.findAll(({ type }) => typeof type === 'string')
const directionAt = (testId: string) =>
  hostsAround(view(testId))
    .map((host) => styleOf(host).direction)
    .find(Boolean)

/** Text with no colour would be black, whatever the theme. */
function expectOnlyColoursOf(palette: Palette) {
  const known = new Set(Object.values(palette).map(processColor))
  const strangers = hostsOfScreen()
    .filter((host) => (host.type as string) === 'Text' && host.children.length > 0)
    .filter(
      (text) => !hostsAround(text).some((host) => known.has(processColor(styleOf(host).color))),
    )
  expect(strangers.map(({ children }) => String(children))).toEqual([])
  expect(hostsOfScreen().flatMap(({ props }) => props.className ?? [])).toEqual([])
}

function expectColour(element: ReactTestInstance, name: string, colour: string) {
  expect(processColor(styleOf(element)[name])).toBe(processColor(colour))
}

async function openHome(nativeLang: 'en' | 'ar') {
  const stores = await onboard()
  await chooseLanguages(stores, { nativeLang, targetLang: 'de' })
  await grantPremium(stores)
  await begin(stores, ['dog'])
  await open('/')
}

describe('styles', () => {
  test('classes become sizes and colours, and follow the theme without losing the draft', async () => {
    await practise(['dog'])
    await tap('letter-ü')
    await type('answer-input', 'ber')
    const [fontSize, lineHeight] = typeScale['2xl']
    expect(view('prompt')).toHaveStyle({ fontSize, lineHeight, fontWeight: '900' })
    expect(view('turn')).toHaveStyle({ flexGrow: 1, paddingLeft: 16, rowGap: 12 })
    for (const theme of ['dark', 'light'] as const) {
      await happen(() => system.setTheme(theme))
      expectColour(view('practice'), 'backgroundColor', palettes[theme].page)
      expectColour(view('answer-input'), 'color', palettes[theme].ink)
      expectColour(view('answer-input'), 'borderColor', palettes[theme]['select-edge'])
      expectOnlyColoursOf(palettes[theme])
    }
    expect(nativeField().text).toBe('über')
  })

  test('a button looks different under a finger', async () => {
    await practise(['dog'])
    const atRest = styleOf(view('check'))
    const lift = await fingerDown(view('check'))
    expect(styleOf(view('check'))).not.toEqual(atRest)
    await lift()
  })

  test("none of the browser's own rules can style a phone's view", async () => {
    await practise(['dog'])
    const { getStyle } = jest.requireActual('react-native-css-interop/dist/runtime/native/styles')
    for (const name of ['glyph', 'guarded', 'instant', 'key', 'unscaled', 'appear-pop'])
      expect([name, getStyle(name)]).toEqual([name, undefined])
    expect(getStyle('flex-1')).toBeDefined()
  })
})

describe('every screen and sheet', () => {
  test('is drawn in the light theme, from left to right', async () => {
    await openHome('en')
    await tourEveryScreen((testId) => {
      expectOnlyColoursOf(palettes.light)
      expect(directionAt(testId)).toBe('ltr')
    })
  })

  test('is drawn in the dark theme, in Arabic, on a small phone with large text', async () => {
    system.setTheme('dark')
    system.setWindow({ width: 320, height: 568, fontScale: 2 })
    await openHome('ar')
    await tourEveryScreen((testId) => {
      expectOnlyColoursOf(palettes.dark)
      expect(directionAt(testId)).toBe('rtl')
    })
  })
})

test('changing to Arabic and back mirrors the layout and its arrows, with no restart', async () => {
  const hasMirroredArrow = () =>
    view('change-languages').findAll((part) => styleOf(part).transform?.[0].scaleX === -1).length >
    0
  await grantPremium(await onboard())
  await open('/settings')
  await tap('change-languages', 'native-ar', 'save-languages')
  expect(view('tab-settings')).toHaveTextContent(/الإعدادات/)
  expect([directionAt('settings'), hasMirroredArrow()]).toEqual(['rtl', true])
  await tap('change-languages', 'native-en', 'save-languages')
  expect(view('tab-settings')).toHaveTextContent(/Settings/)
  expect([directionAt('settings'), hasMirroredArrow()]).toEqual(['ltr', false])
})

describe('as the keyboard takes room from Practice', () => {
  const leaveRoom = (height: number) => happen(() => setFrame('turn', { height }))
  const hasLabel = (testId: string, label: string) =>
    within(view(testId)).queryByText(label) !== null

  test('writing turns compact and then cramped, around the same field', async () => {
    await practise(['dog'])
    const field = nativeField()
    await answer('Hnud')
    await type('answer-input', 'Hu')
    expect(view('current-mode')).toBeOnTheScreen()

    await leaveRoom(500)
    expect(screen.queryByTestId('current-mode')).toBeNull()
    expect(hasLabel('skip', 'Skip')).toBe(true)

    await leaveRoom(300)
    expect([hasLabel('skip', 'Skip'), hasLabel('reveal', 'Reveal')]).toEqual([false, true])
    expect(view('skip')).toHaveAccessibleName('Skip')
    expect(view('verdict-wrong')).toBeOnTheScreen()
    await tap('letter-ü', 'typo')
    expect([nativeField() === field, field.text, keyboard.isUp]).toEqual([true, 'Huü', true])
  })

  test.each([
    ['flashcard', 'flip'],
    ['quiz', 'quiz-options'],
  ] as const)('a %s keeps its controls, and Undo moves into the header', async (mode, control) => {
    system.setTheme('dark')
    await practise(['dog', 'cat'], { mode })
    await tap('mark-known')
    expect(screen.getByText('Marked as known')).toBeOnTheScreen()
    for (const height of [500, 300]) {
      await leaveRoom(height)
      expect(view(control)).toBeOnTheScreen()
      expect(view('undo-known')).toHaveAccessibleName('Undo: Marked as known')
      expectOnlyColoursOf(palettes.dark)
    }
  })
})
