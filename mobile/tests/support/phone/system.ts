import { AccessibilityInfo, AppState, DeviceEventEmitter, Dimensions } from 'react-native'
import { WINDOW } from './NativeView'

/** What the phone's own settings and its app switcher do to the app. */
export const system = {
  setTheme: (colorScheme: 'light' | 'dark') =>
    DeviceEventEmitter.emit('appearanceChanged', { colorScheme }),

  setAppState(state: 'active' | 'background') {
    AppState.currentState = state
    DeviceEventEmitter.emit('change', state)
  },

  setScreenReader(isOn: boolean) {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isOn)
    DeviceEventEmitter.emit('screenReaderChanged', isOn)
  },

  setWindow: (size: Partial<typeof WINDOW & { fontScale: number }>) =>
    Dimensions.set({ window: { ...WINDOW, scale: 3, fontScale: 1, ...size } }),

  reset() {
    AppState.currentState = 'active'
    system.setTheme('light')
    system.setScreenReader(false)
    system.setWindow({})
  },
}

// The presets' mocks of these two drop their listeners.
for (const source of [AppState, AccessibilityInfo]) {
  jest
    .mocked(source.addEventListener)
    .mockImplementation((event, listener) => DeviceEventEmitter.addListener(event, listener))
}
