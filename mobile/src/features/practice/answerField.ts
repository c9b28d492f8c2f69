import type { RefObject } from 'react'
import type { TextInput, TextInputProps } from 'react-native'

export interface Caret {
  start: number
  end: number
}

/** An uncontrolled text field that the app can still write to between keys. */
export interface AnswerField {
  ref: RefObject<TextInput | null>
  props: TextInputProps
  write(text: string, caret?: number): void
  caret(): Caret | undefined
}
