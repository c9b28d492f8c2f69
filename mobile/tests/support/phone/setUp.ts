import './realViews'
import { cleanupAsync } from '@testing-library/react-native/pure'
import { format } from 'node:util'
// NativeWind leaves this out under jest, and no class would become a style.
import 'react-native-css-interop/dist/runtime/components'
import { disk } from '../faultyStorage'
import { forgetFrames } from './NativeView'
import { speechEngine } from './speechEngine'
import { system } from './system'

jest.mock('expo-speech', () => jest.requireActual('./speechEngine').expoSpeech)
jest.useFakeTimers()

// NativeWind warns through console.log, of a view that it has to mount anew.
const complaints: string[] = []
for (const level of ['error', 'warn', 'log'] as const) {
  console[level] = (...parts) => void complaints.push(format(...parts))
}

beforeEach(() => {
  disk.reset()
  forgetFrames()
  speechEngine.reset()
  system.reset()
})

afterEach(async () => {
  await cleanupAsync()
  // A save that the closed app has still to make must not land in the next test.
  jest.clearAllTimers()
  expect(complaints.splice(0)).toEqual([])
})
