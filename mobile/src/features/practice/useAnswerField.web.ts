import { useCallback, useEffect, useRef } from 'react'
import type { TextInput } from 'react-native'
import { readFieldText } from '@/stores/fieldText'
import { MAX_FIELD_LENGTH, refuseLongText, typeAnswer } from '@/stores/writingActions'
import type { AnswerField } from './answerField'

/**
 * Takes the field's key events before React does, all but Enter. For each one React would walk the
 * whole component tree, which more than doubles what a key costs.
 */
function listenDirectly(input: HTMLInputElement, signal: AbortSignal): void {
  function take<E extends Event>(
    from: EventTarget,
    name: string,
    handle?: (event: E) => void,
  ): void {
    const listener = (event: Event): void => {
      if (event.target !== input || (event as KeyboardEvent).key === 'Enter') return
      event.stopPropagation()
      handle?.(event as E)
    }
    from.addEventListener(name, listener, { capture: true, signal })
  }

  for (const name of ['keydown', 'keypress', 'keyup', 'textInput']) take(document, name)
  take(window, 'selectionchange')
  take(document, 'input', () => typeAnswer(input.value))
  // The browser lays pasted text out before it reports the change, so this cannot wait for that.
  take<InputEvent>(document, 'beforeinput', (event) => {
    if ((event.data?.length ?? 0) <= MAX_FIELD_LENGTH) return
    event.preventDefault()
    refuseLongText()
  })
}

const FIELD_PROPS = { blurOnSubmit: false }

export function useAnswerField(): AnswerField {
  const ref = useRef<TextInput & HTMLInputElement>(null)

  const write = useCallback((text: string, caret = text.length) => {
    if (!ref.current) return
    ref.current.value = text
    if (caret < text.length) ref.current.setSelectionRange(caret, caret)
  }, [])

  useEffect(() => {
    const mounted = new AbortController()
    write(readFieldText())
    if (ref.current) listenDirectly(ref.current, mounted.signal)
    return () => mounted.abort()
  }, [write])

  const caret = useCallback(
    () => ({ start: ref.current?.selectionStart ?? 0, end: ref.current?.selectionEnd ?? 0 }),
    [],
  )
  return { ref, write, caret, props: FIELD_PROPS }
}
