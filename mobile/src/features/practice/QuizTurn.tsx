import type { Word } from '@vocab/core'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { Spoken } from '@/components/Spoken'
import { useTranslator, WRITINGS } from '@/i18n'
import { chooseOption, showNextWord } from '@/stores/practiceActions'
import { WordAnswer, WordExample } from '@/widgets/WordAnswer'
import { PromptCard } from './PromptCard'
import type { TurnProps } from './turn'
import { useKeyboardStart } from './useKeyboardStart'
import { LastWordNote, Verdict } from './Verdict'
import { WordActions } from './WordActions'

export function QuizTurn({ options, ...props }: TurnProps & { options: Word[] }): ReactElement {
  const { t } = useTranslator()
  const { session, word, finished, remark } = props.turn
  const showsAnswer = finished !== null || session.help !== null
  const isRight = finished?.chosenId === word.id
  const message = t(isRight ? 'practice.correct' : 'practice.notQuite')
  const firstControl = useKeyboardStart(finished)

  function optionButton(option: Word): ReactElement {
    const look =
      showsAnswer && option === word
        ? ({ tone: 'good', icon: 'check' } as const)
        : option.id === finished?.chosenId
          ? ({ tone: 'danger', icon: 'xmark' } as const)
          : ({ tone: 'plain' } as const)
    return (
      <Button
        key={option.id}
        {...look}
        label={option.term}
        writing={WRITINGS[word.lang]}
        testID="quiz-option"
        className="min-w-[45%] grow"
        onPress={() => chooseOption(word, option)}
      />
    )
  }

  return (
    <>
      <PromptCard {...props} mode="quiz" crowded={showsAnswer}>
        <Spoken says={finished ? `${message} ${word.term}` : ''} className="items-center gap-1">
          {showsAnswer && <WordAnswer word={word} />}
          {finished && <Verdict kind={isRight ? 'exact' : 'wrong'} message={message} />}
          {finished && <WordExample word={word} />}
          {remark?.kind === 'lastWord' && <LastWordNote />}
        </Spoken>
      </PromptCard>
      {/* The focus starts on the group, so that an Enter left over from typing picks nothing. */}
      <Box
        ref={finished ? undefined : firstControl}
        tabIndex={-1}
        testID="quiz-options"
        className="flex-row flex-wrap gap-2 web:outline-none"
      >
        {options.map(optionButton)}
      </Box>
      {finished ? (
        <Button
          ref={firstControl}
          small
          label={t('practice.next')}
          testID="next"
          onPress={showNextWord}
        />
      ) : (
        <WordActions cramped={props.cramped} />
      )}
    </>
  )
}
