import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { useTranslator } from '@/i18n'
import { PromptCard } from './PromptCard'
import { ShownAnswer } from './ShownAnswer'
import { TurnFrame } from './TurnFrame'
import type { TurnProps } from './turnProps'
import { useKeyboardStart } from './useKeyboardStart'
import { useRoom } from './useRoom'
import { WordActions } from './WordActions'

export function FlashcardTurn(props: TurnProps): ReactElement {
  const { t } = useTranslator()
  const { turn, press } = props
  const { room, onLayout } = useRoom(props.menuOpen)
  const mainButton = useKeyboardStart(`${turn.place} ${turn.showsWord}`)
  const judge = (correct: boolean) => () => press({ type: 'judge', correct })
  const main = !turn.showsWord
    ? { label: t('practice.flip'), testID: 'flip', onPress: () => press({ type: 'flip' }) }
    : turn.awaitsJudgement
      ? { label: t('practice.knewIt'), testID: 'knew-it', onPress: judge(true) }
      : { label: t('practice.next'), testID: 'next', onPress: judge(true) }
  const card = (
    <PromptCard {...props} room={room}>
      <ShownAnswer {...props} />
    </PromptCard>
  )

  return (
    <TurnFrame {...props} room={room} onLayout={onLayout} card={card}>
      <Box className="flex-row gap-2">
        {turn.awaitsJudgement && (
          <Button
            tone="plain"
            className="flex-1"
            label={t('practice.notYet')}
            testID="not-yet"
            onPress={judge(false)}
          />
        )}
        <Button ref={mainButton} className="flex-1" {...main} />
      </Box>
      <WordActions actions={turn.actions} isCramped={room.isCramped} press={press} />
    </TurnFrame>
  )
}
