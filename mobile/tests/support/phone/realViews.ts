// The presets replace View, Text and TextInput whole, which hides what they hand to the phone. Here
// React Native's own code runs, and only the native views beneath it are stand-ins.
jest.unmock('react-native/Libraries/Components/View/View')
jest.unmock('react-native/Libraries/Text/Text')
jest.unmock('react-native/Libraries/Components/TextInput/TextInput')
jest.unmock('react-native/Libraries/Utilities/useColorScheme')

jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('./NativeView').NativeView,
}))
jest.mock('react-native/Libraries/Text/TextNativeComponent', () => {
  const text = jest.requireActual('./NativeView').nativeViewNamed('Text')
  return { NativeText: text, NativeVirtualText: text, NativeSelectableText: text }
})
jest.mock('react-native/Libraries/NativeComponent/NativeComponentRegistry', () => {
  const get = (name: string) =>
    name.includes('TextInput')
      ? jest.requireActual('./NativeField').NativeField
      : jest.requireActual('./NativeView').nativeViewNamed(name)
  return { get, getWithFallback_DEPRECATED: get, setRuntimeConfigProvider() {} }
})
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => null,
  dispatchCommand: (view: { receiveCommand?(...args: unknown[]): void }, ...args: unknown[]) =>
    view.receiveCommand?.(...args),
}))
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: { getColorScheme: () => 'light', addListener() {}, removeListeners() {} },
}))
