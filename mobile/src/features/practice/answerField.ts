import type { ComponentProps, RefObject } from 'react'
import type { TextInput } from 'react-native'
import type { TextField } from '@/components/TextField'

export interface Caret {
  start: number
  end: number
}

/** An uncontrolled text field that the app can still write to between keys. */
export interface AnswerField {
  ref: RefObject<TextInput | null>
  props: Partial<ComponentProps<typeof TextField>>
  write(text: string, caret?: number): void
  caret(): Caret | undefined
}

export interface AnswerFieldOptions {
  initialText: string
  onType(text: string): void
  onTooLong(): void
}

export type UseAnswerField = (options: AnswerFieldOptions) => AnswerField

/** A keyboard can report the last attempt once more after it was cleared, but only this soon. */
export const LATE_CHANGE_MS = 250
