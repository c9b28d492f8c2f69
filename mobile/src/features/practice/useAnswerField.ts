import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { useColorScheme, useWindowDimensions, type TextInput } from 'react-native'
import { useStores } from '@/stores/useStores'
import { LATE_CHANGE_MS, type Caret, type UseAnswerField } from './answerField'

interface Written {
  text: string
  /** Set for the one commit that writes the text. */
  caret?: number
}

export const useAnswerField: UseAnswerField = ({ initialText, onType }) => {
  const { clock } = useStores()
  const ref = useRef<TextInput>(null)
  const selection = useRef<Caret>(undefined)
  const typed = useRef(initialText)
  const cleared = useRef<{ text: string; at: number; hasKeySince: boolean }>(undefined)
  // A controlled value breaks composition, and there is no public call to set the text. So the
  // field is controlled for the one commit that writes to it.
  const [written, setWritten] = useState<Written>({ text: initialText })

  // After the render: inside an event the field's event count is stale, and the phone ignores it.
  useLayoutEffect(() => void (written.text === '' && ref.current?.clear()), [written])
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the release must follow the commit
    if (written.caret !== undefined) setWritten({ text: written.text })
  }, [written])

  const write = useCallback(
    (text: string, caret = text.length) => {
      const attempt = { text: typed.current, at: clock.now().getTime(), hasKeySince: false }
      cleared.current = text === '' && typed.current !== '' ? attempt : undefined
      typed.current = text
      selection.current = { start: caret, end: caret }
      setWritten(text === '' ? { text } : { text, caret })
    },
    [clock],
  )

  // When its colour or size changes, the phone puts back the text that was last written to it.
  const look = `${useColorScheme()} ${useWindowDimensions().fontScale}`
  const lastLook = useRef(look)
  useLayoutEffect(() => {
    if (look !== lastLook.current) write(typed.current, selection.current?.end)
    lastLook.current = look
  }, [look, write])

  function onChangeText(text: string): void {
    const last = cleared.current
    const isSoon = last && clock.now().getTime() - last.at < LATE_CHANGE_MS
    // Predictive and Korean keyboards report the last attempt once more.
    if (isSoon && text === last.text && !last.hasKeySince) return setWritten({ text: '' })
    cleared.current = undefined
    // A key that lands before the field is cleared comes behind the last attempt.
    const isBehindAttempt = isSoon && text !== last.text && text.startsWith(last.text)
    typed.current = isBehindAttempt ? text.slice(last.text.length) : text
    if (isBehindAttempt) write(typed.current)
    onType(typed.current)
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
      onKeyPress: () => cleared.current && (cleared.current.hasKeySince = true),
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    },
  }
}
