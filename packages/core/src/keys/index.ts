export { BACKSPACE, CHECK, keysFor, nextKey, pressKey, type FieldText } from './editing'
export { LAYOUTS, type LetterKey } from './layouts'
