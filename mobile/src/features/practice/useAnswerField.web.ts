import { useCallback, useEffect, useRef } from 'react'
import type { TextInput } from 'react-native'
import { readFieldText } from '@/stores/sessionStore'
import { MAX_FIELD_LENGTH, refuseLongText, typeAnswer } from '@/stores/writingActions'
import type { AnswerField } from './answerField'

/** The browser lays pasted text out before it reports the change, so this must come first. */
function refuseHugePaste(event: InputEvent): void {
  if ((event.data?.length ?? 0) <= MAX_FIELD_LENGTH) return
  event.preventDefault()
  refuseLongText()
}

export function useAnswerField(): AnswerField {
  const ref = useRef<TextInput & HTMLInputElement>(null)

  const write = useCallback((text: string, caret = text.length) => {
    if (!ref.current) return
    ref.current.value = text
    ref.current.setSelectionRange(caret, caret)
  }, [])

  useEffect(() => {
    const input = ref.current
    write(readFieldText())
    input?.addEventListener('beforeinput', refuseHugePaste)
    return () => input?.removeEventListener('beforeinput', refuseHugePaste)
  }, [write])

  return {
    ref,
    write,
    caret: () => ({ start: ref.current?.selectionStart ?? 0, end: ref.current?.selectionEnd ?? 0 }),
    props: { blurOnSubmit: false, onChangeText: typeAnswer },
  }
}
