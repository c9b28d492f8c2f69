import { MAX_FIELD_LENGTH } from '@vocab/core'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import type { TextInput } from 'react-native'
import { LATE_CHANGE_MS, type UseAnswerField } from './answerField'

/**
 * Takes the field's key events before React does, all but Enter. For each one React would walk the
 * whole component tree, which more than doubles what a key costs.
 */
function listenDirectly(
  input: HTMLInputElement,
  signal: AbortSignal,
  handlers: Record<string, () => void>,
): void {
  const names = ['keypress', 'keyup', 'textInput', 'selectionchange', ...Object.keys(handlers)]
  const listener = (event: Event): void => {
    if (event.target !== input || (event as KeyboardEvent).key === 'Enter') return
    event.stopPropagation()
    handlers[event.type]?.()
  }
  for (const name of names) window.addEventListener(name, listener, { capture: true, signal })
}

const ALWAYS_FITS = 8

export const useAnswerField: UseAnswerField = ({ initialText, onType, onTooLong }) => {
  const ref = useRef<TextInput & HTMLInputElement>(null)
  const textAtMount = useRef(initialText)
  const composition = useRef({ isOpen: false, cutShortAt: -Infinity })

  const write = useCallback((text: string, caret = text.length) => {
    if (!ref.current) return
    const { isOpen, cutShortAt } = composition.current
    ref.current.value = text
    composition.current = {
      isOpen: false,
      cutShortAt: isOpen && text === '' ? performance.now() : cutShortAt,
    }
    if (caret < text.length) ref.current.setSelectionRange(caret, caret)
    // Scrolling forces a layout, so it is left until the text could be too long to fit.
    else if (text.length > ALWAYS_FITS)
      ref.current.scrollLeft = ref.current.dir === 'rtl' ? -1e6 : 1e6
  }, [])

  useEffect(() => write(textAtMount.current), [write])
  useEffect(() => {
    const input = ref.current
    if (!input) return
    const mounted = new AbortController()
    listenDirectly(input, mounted.signal, {
      keydown: () => (composition.current.cutShortAt = -Infinity),
      compositionstart: () => (composition.current = { isOpen: true, cutShortAt: -Infinity }),
      compositionend: () => (composition.current.isOpen = false),
      input() {
        // An input method may still commit the text that Check has already taken.
        const isLate = performance.now() - composition.current.cutShortAt < 2 * LATE_CHANGE_MS
        composition.current.cutShortAt = -Infinity
        if (isLate) input.value = ''
        onType(input.value)
      },
    })
    return () => mounted.abort()
  }, [onType])

  const caret = useCallback(
    () => ({ start: ref.current?.selectionStart ?? 0, end: ref.current?.selectionEnd ?? 0 }),
    [],
  )
  const props = useMemo(
    () => ({ blurOnSubmit: false, limit: { length: MAX_FIELD_LENGTH, onRefused: onTooLong } }),
    [onTooLong],
  )
  return { ref, write, caret, props }
}
