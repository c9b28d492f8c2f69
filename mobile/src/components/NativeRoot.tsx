export { KeyboardProvider as NativeRoot } from 'react-native-keyboard-controller'
