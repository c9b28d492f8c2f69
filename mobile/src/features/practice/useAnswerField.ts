import { useCallback, useEffect, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { now } from '@/services/clock'
import { readFieldText } from '@/stores/fieldText'
import { typeAnswer } from '@/stores/writingActions'
import type { AnswerField, Caret } from './answerField'

/** Sooner than anyone can paste or dictate a word again. */
const LATE_CHANGE_MS = 250

export function useAnswerField(): AnswerField {
  const ref = useRef<TextInput>(null)
  const selection = useRef<Caret>(undefined)
  const typed = useRef(readFieldText())
  const cleared = useRef<{ text: string; at: number }>(undefined)
  // A controlled value breaks composition, and there is no public call to set the text. So the
  // field is controlled for the one commit that writes to it.
  const [written, setWritten] = useState<{ text: string; caret?: number }>(() => ({
    text: readFieldText(),
  }))
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the release must follow the commit
    if (written.caret !== undefined) setWritten({ text: written.text })
  }, [written])

  const write = useCallback((text: string, caret = text.length) => {
    if (text === '') ref.current?.clear()
    cleared.current = text === '' ? { text: typed.current, at: now().getTime() } : undefined
    typed.current = text
    selection.current = { start: caret, end: caret }
    setWritten(text === '' ? { text } : { text, caret })
  }, [])

  function onChangeText(text: string): void {
    // Predictive and Korean keyboards can report the last attempt once more after it was cleared.
    const last = cleared.current
    if (text !== '' && last?.text === text && now().getTime() - last.at < LATE_CHANGE_MS) {
      return ref.current?.clear()
    }
    typed.current = text
    typeAnswer(text)
  }

  const readCaret = useCallback(() => selection.current, [])
  const { text, caret } = written
  return {
    ref,
    write,
    caret: readCaret,
    props: {
      defaultValue: text,
      ...(caret !== undefined && { value: text, selection: { start: caret, end: caret } }),
      submitBehavior: 'submit',
      onChangeText,
      onKeyPress: () => (cleared.current = undefined),
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    },
  }
}
