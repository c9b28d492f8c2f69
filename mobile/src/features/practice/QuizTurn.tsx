import type { Word } from '@vocab/core'
import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { useTranslator, WRITINGS } from '@/i18n'
import { useStores } from '@/stores/useStores'
import { PromptCard } from './PromptCard'
import { ShownAnswer } from './ShownAnswer'
import { TurnFrame } from './TurnFrame'
import type { TurnProps } from './turnProps'
import { useKeyboardStart } from './useKeyboardStart'
import { useRoom } from './useRoom'
import { WordActions } from './WordActions'

export function QuizTurn(props: TurnProps): ReactElement {
  const { t } = useTranslator()
  const { practice } = useStores()
  const { turn, press } = props
  const { word, isFinished } = turn
  const { room, onLayout } = useRoom(props.menuOpen)
  const firstControl = useKeyboardStart(turn.place)

  function optionButton({ id, term }: Word): ReactElement {
    const look =
      turn.showsWord && id === word.id
        ? ({ tone: 'good', icon: 'check' } as const)
        : id === turn.chosenId
          ? ({ tone: 'danger', icon: 'xmark' } as const)
          : ({ tone: 'plain' } as const)
    return (
      <Button
        key={id}
        {...look}
        label={term}
        writing={WRITINGS[word.lang]}
        testID="quiz-option"
        className="min-w-[45%] grow"
        onPress={() => press({ type: 'choose', optionId: id, term })}
      />
    )
  }
  const card = (
    <PromptCard {...props} room={room}>
      <ShownAnswer {...props} />
    </PromptCard>
  )

  return (
    <TurnFrame {...props} room={room} onLayout={onLayout} card={card}>
      {/* The focus starts on the group, so that an Enter left over from typing picks nothing. */}
      <Box
        ref={isFinished ? undefined : firstControl}
        tabIndex={-1}
        testID="quiz-options"
        className="flex-row flex-wrap gap-2 web:outline-none"
      >
        {turn.options?.map(optionButton)}
      </Box>
      {isFinished ? (
        <Button
          ref={firstControl}
          small
          label={t('practice.next')}
          testID="next"
          onPress={() => practice.send({ type: 'showNext' })}
        />
      ) : (
        <WordActions actions={turn.actions} isCramped={room.isCramped} press={press} />
      )}
    </TurnFrame>
  )
}
