import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, type ReactElement } from 'react'
import type { TextInputSubmitEditingEvent } from 'react-native'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { TextField } from '@/components/TextField'
import { useTranslator, WRITINGS } from '@/i18n'
import { connectField, readFieldText } from '@/stores/fieldText'
import { submitAnswer, typeAnswer, warmUpGrader } from '@/stores/writingActions'
import { LetterKeys } from './LetterKeys'
import { PromptCard } from './PromptCard'
import { RepCounter } from './RepCounter'
import type { TurnProps } from './turn'
import { useAnswerField } from './useAnswerField'
import { WordActions } from './WordActions'
import { WritingFeedback } from './WritingFeedback'

interface WritingTurnProps extends TurnProps {
  menuOpen: boolean
  onToggleMenu: () => void
}

/** Stays mounted from one written word to the next, and so do the focus and the keyboard. */
export function WritingTurn({ menuOpen, onToggleMenu, ...props }: WritingTurnProps): ReactElement {
  const { turn, short, cramped } = props
  const { pool, session, word, finished, remark } = turn
  const { t } = useTranslator()
  const { ref, write, caret, props: fieldProps } = useAnswerField()
  const focus = useCallback(() => void (ref.current?.isFocused() || ref.current?.focus()), [ref])

  useEffect(() => connectField(write), [write])
  useFocusEffect(focus)
  // After a button was reached by Tab, typing goes on without a way back to the field.
  useEffect(focus, [focus, word, session.help, session.wordIds, remark])
  useEffect(() => void (menuOpen || focus()), [focus, menuOpen])
  useEffect(() => {
    const timer = setTimeout(() => warmUpGrader(pool), 50)
    return () => clearTimeout(timer)
  }, [pool])

  const insert = useCallback(
    (letter: string) => {
      const before = readFieldText()
      const { start, end } = caret() ?? { start: before.length, end: before.length }
      const text = before.slice(0, start) + letter + before.slice(end)
      write(text, start + letter.length)
      typeAnswer(text)
      focus()
    },
    [caret, write, focus],
  )
  const submit = useCallback(
    ({ nativeEvent }: TextInputSubmitEditingEvent) => void submitAnswer(nativeEvent.text, pool),
    [pool],
  )
  const check = useCallback(() => submitAnswer(readFieldText(), pool), [pool])

  const actions = <WordActions cramped={cramped} disabled={finished !== null} />
  const label = t('practice.answer', { language: t(`language.${word.lang}`) })
  return (
    <>
      <PromptCard
        {...props}
        mode="writing"
        counter={<RepCounter {...props} onPress={onToggleMenu} />}
        crowded={Boolean(finished ?? remark ?? session.help)}
      >
        <WritingFeedback {...props} />
      </PromptCard>
      <Box className="flex-row items-center gap-2">
        <TextField
          ref={ref}
          {...fieldProps}
          label={label}
          placeholder={t('practice.answerHint')}
          writing={WRITINGS[word.lang]}
          testID="answer-input"
          className="flex-1"
          enterKeyHint="go"
          importantForAutofill="no"
          disableFullscreenUI
          onSubmitEditing={submit}
        />
        <Button
          square={cramped}
          icon={cramped ? (finished ? 'arrow-right' : 'check') : undefined}
          label={t(finished ? 'practice.next' : 'practice.check')}
          testID="check"
          className="max-w-[45%]"
          onPress={check}
        />
      </Box>
      <Box className={cramped ? 'flex-row gap-2' : 'gap-2'}>
        {cramped && actions}
        <LetterKeys lang={word.lang} inOneRow={short} onInsert={insert} />
        {!cramped && actions}
      </Box>
    </>
  )
}
