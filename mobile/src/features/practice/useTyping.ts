import type { Grader } from '@vocab/core'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { usePressGuard } from '@/components/pressGuard'
import { tapForVerdict } from '@/services/haptics'
import { useStores } from '@/stores/useStores'
import type { AnswerField } from './answerField'
import type { KeysField } from './keys/AppKeys'
import { useAnswerField } from './useAnswerField'

interface Typing extends Pick<AnswerField, 'ref' | 'props'> {
  /** The field, for the app's own keys. */
  field: KeysField
  focus(): void
  /** Enter, with the text that the field reports. */
  submit(text: string): void
  check(): void
}

/** Joins the answer field to the practice store. */
export function useTyping(grade: Grader, canHear: boolean): Typing {
  const { practice } = useStores()
  const guard = usePressGuard()
  const [watchers] = useState(() => new Set<(text: string) => void>())
  const tellWatchers = useCallback(
    () => watchers.forEach((watcher) => watcher(practice.latest().fieldText)),
    [watchers, practice],
  )
  const onType = useCallback(
    (text: string) => {
      practice.type(text)
      tellWatchers()
    },
    [practice, tellWatchers],
  )
  const onTooLong = useCallback(() => void practice.send({ type: 'refuseLongText' }), [practice])
  const initialText = practice.latest().fieldText
  const { ref, props, write, caret } = useAnswerField({ initialText, onType, onTooLong })
  const focus = useCallback(() => void (ref.current?.isFocused() || ref.current?.focus()), [ref])

  useEffect(
    () =>
      practice.onEffect((effect) => {
        if (effect.type === 'signalVerdict') return tapForVerdict(effect.accepted)
        write(effect.text)
        tellWatchers()
      }),
    [practice, write, tellWatchers],
  )

  const field = useMemo(
    (): KeysField => ({
      read() {
        const text = practice.latest().fieldText
        return { text, ...(caret() ?? { start: text.length, end: text.length }) }
      },
      edit({ text, start }) {
        write(text, start)
        onType(text)
        focus()
      },
      watch(listener) {
        watchers.add(listener)
        listener(practice.latest().fieldText)
        return () => watchers.delete(listener)
      },
    }),
    [practice, caret, write, onType, focus, watchers],
  )

  const submit = useCallback(
    (text: string) => {
      if (text !== practice.latest().fieldText) practice.type(text)
      void practice.send({ type: 'submit', grade, canHear })
    },
    [practice, grade, canHear],
  )
  // With text it is as quick as Enter. With none it moves on, which a double tap must not do.
  const check = useCallback(() => {
    const { fieldText } = practice.latest()
    if (fieldText === '' && guard?.allows(false) === false) return
    guard?.hold('buttons')
    submit(fieldText)
  }, [practice, guard, submit])

  return { ref, props, field, focus, submit, check }
}
