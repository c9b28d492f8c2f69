import { hasAppKeys, withMainArticle } from '@vocab/core'
import { specialLettersOf } from '@vocab/core/grading'
import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, type ReactElement } from 'react'
import { Platform, type TextInputSubmitEditingEvent } from 'react-native'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { TextField } from '@/components/TextField'
import { useTranslator, WRITINGS } from '@/i18n'
import { ASKS_FOR_ARTICLE } from '@/stores/tables'
import { useEntry } from '@/stores/useStores'
import { LetterKeys } from './LetterKeys'
import { OfferButton } from './OfferButton'
import { PromptCard } from './PromptCard'
import { TurnFrame } from './TurnFrame'
import type { TurnProps } from './turnProps'
import { useAppKeys } from './useAppKeys'
import { useRoom } from './useRoom'
import { useTyping } from './useTyping'
import { WordActions } from './WordActions'
import { WritingFeedback } from './WritingFeedback'

const AFTER_NEXT_FRAME_MS = 100

/** Stays mounted from one written word to the next, and so do the focus and the keyboard. */
export function WritingTurn(props: TurnProps): ReactElement {
  const { turn, sound, grade, menuOpen, press } = props
  const { word, isFinished } = turn
  const { lang } = word
  const { t } = useTranslator()
  const { room, onLayout } = useRoom(menuOpen)
  const { isCramped } = room
  const { ref, props: fieldProps, field, focus, submit, check } = useTyping(grade, sound.canHear)
  const { Keys, isUndecided, open: openKeys, close: closeKeys } = useAppKeys(lang)
  const toWrite = useEntry(ASKS_FOR_ARTICLE, lang) ? withMainArticle(word) : word.term
  const hasKeys = Keys !== undefined

  useFocusEffect(focus)
  // After a button was reached by Tab, typing goes on without a way back to the field.
  useEffect(() => void (menuOpen || focus()), [focus, menuOpen, turn])
  useEffect(focus, [focus, turn.place, turn.showsWord])
  // A system keyboard comes or goes only when the field takes the focus anew.
  useEffect(() => {
    const input = ref.current
    // Android runs a frame's commands before its props, and would focus with the old input mode.
    if (Platform.OS !== 'android') input?.focus()
    const timer = Platform.OS === 'android' ? setTimeout(focus, AFTER_NEXT_FRAME_MS) : undefined
    return () => {
      clearTimeout(timer)
      input?.blur()
    }
  }, [ref, focus, hasKeys])

  const onSubmitEditing = useCallback(
    ({ nativeEvent }: TextInputSubmitEditingEvent) => submit(nativeEvent.text),
    [submit],
  )

  const actions = <WordActions actions={turn.actions} isCramped={isCramped} press={press} />
  const reason = turn.attempt?.grade.reason
  const offersKeys = hasAppKeys(lang) && !hasKeys
  const urgesKeys = offersKeys && (reason === 'script' || (isUndecided && turn.progress.done === 0))
  const keysButton = offersKeys && (
    <Button
      small
      square={!urgesKeys}
      tone={urgesKeys ? 'select' : 'plain'}
      icon={urgesKeys && isCramped ? undefined : 'keyboard'}
      label={t(isCramped ? 'keys.title' : 'keys.use')}
      testID="script-keys"
      className={urgesKeys ? 'flex-1' : ''}
      onPress={openKeys}
    />
  )
  const letters = (
    <Box className={`flex-row gap-1 ${isCramped ? 'flex-1' : ''}`}>
      {keysButton}
      {!urgesKeys && <LetterKeys lang={lang} inOneRow={room.isShort} field={field} />}
    </Box>
  )
  // The card is at its smallest then, and the row has room where it holds no letters.
  const offersInRow = isCramped && (hasKeys || (!offersKeys && specialLettersOf(lang).length === 0))
  const card = (
    <PromptCard {...props} room={room}>
      <WritingFeedback {...props} room={room} offersInside={!offersInRow} />
    </PromptCard>
  )

  return (
    <>
      <TurnFrame {...props} room={room} onLayout={onLayout} card={card}>
        <Box className="flex-row items-center gap-2">
          <TextField
            ref={ref}
            {...fieldProps}
            label={t('practice.answer', { language: t(`language.${lang}`) })}
            placeholder={t(
              lang === 'ja' || lang === 'zh' ? `turn.answerHint.${lang}` : 'practice.answerHint',
            )}
            writing={WRITINGS[lang]}
            testID="answer-input"
            className="flex-1"
            enterKeyHint="go"
            inputMode={hasKeys ? 'none' : undefined}
            importantForAutofill="no"
            disableFullscreenUI
            onSubmitEditing={onSubmitEditing}
          />
          {!hasKeys && (
            <Button
              instant
              square={isCramped}
              icon={isCramped ? (isFinished ? 'arrow-right' : 'check') : undefined}
              label={t(isFinished ? 'practice.next' : 'practice.check')}
              testID="check"
              className="max-w-[45%]"
              onPress={check}
            />
          )}
        </Box>
        <Box className={isCramped ? 'flex-row justify-between gap-1' : 'gap-2'}>
          {isCramped && actions}
          {offersInRow ? <OfferButton {...props} className="shrink" /> : !hasKeys && letters}
          {!isCramped && actions}
        </Box>
      </TurnFrame>
      {Keys && hasAppKeys(lang) && (
        <Keys
          lang={lang}
          field={field}
          copying={turn.showsWord && !isFinished ? toWrite : null}
          onCheck={check}
          onClose={closeKeys}
        />
      )}
    </>
  )
}
