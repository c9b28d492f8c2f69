import type { ReactElement } from 'react'
import { Button } from '@/components/Button'
import { Box } from '@/components/primitives'
import { Spoken } from '@/components/Spoken'
import { useTranslator } from '@/i18n'
import { flip, gradeFlashcard } from '@/stores/practiceActions'
import { WordAnswer, WordExample } from '@/widgets/WordAnswer'
import { PromptCard } from './PromptCard'
import type { TurnProps } from './turn'
import { useKeyboardStart } from './useKeyboardStart'
import { LastWordNote } from './Verdict'
import { WordActions } from './WordActions'

export function FlashcardTurn(props: TurnProps): ReactElement {
  const { t } = useTranslator()
  const { session, word, remark } = props.turn
  const side = session.help?.kind
  const mainButton = useKeyboardStart(side)
  const main =
    side === undefined
      ? { label: t('practice.flip'), testID: 'flip', onPress: flip }
      : side === 'flipped'
        ? { label: t('practice.knewIt'), testID: 'knew-it', onPress: () => gradeFlashcard(true) }
        : { label: t('practice.next'), testID: 'next', onPress: () => gradeFlashcard(true) }

  return (
    <>
      <PromptCard {...props} mode="flashcard" crowded={side !== undefined}>
        <Spoken says={side ? word.term : ''} className="items-center gap-1">
          {side && <WordAnswer word={word} />}
          {side && <WordExample word={word} />}
          {remark?.kind === 'lastWord' && <LastWordNote />}
        </Spoken>
      </PromptCard>
      <Box className="flex-row gap-2">
        {side === 'flipped' && (
          <Button
            tone="plain"
            className="flex-1"
            label={t('practice.notYet')}
            testID="not-yet"
            onPress={() => gradeFlashcard(false)}
          />
        )}
        <Button ref={mainButton} className="flex-1" {...main} />
      </Box>
      <WordActions cramped={props.cramped} />
    </>
  )
}
