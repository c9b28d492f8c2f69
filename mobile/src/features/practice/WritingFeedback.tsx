import type { Offer } from '@vocab/core/turn'
import type { ReactElement } from 'react'
import { Appear } from '@/components/Appear'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { LiveRegion } from '@/components/LiveRegion'
import { Box } from '@/components/primitives'
import { useTranslator, WRITINGS, type MessageKey } from '@/i18n'
import { WordAnswer, WordExample, WordSound } from '@/widgets/WordAnswer'
import { explain, nameLetters } from './explain'
import { MarkedSpelling } from './MarkedSpelling'
import type { TurnPartProps, TurnProps } from './turnProps'
import { Verdict, verdictOf } from './Verdict'

const OFFERS: Record<Offer, { label: MessageKey; testID: string }> = {
  claimKnowledge: { label: 'turn.claimKnowledge', testID: 'know-this' },
  hint: { label: 'turn.hint', testID: 'hint' },
  typo: { label: 'practice.typo', testID: 'typo' },
  synonym: { label: 'turn.synonym', testID: 'fits-too' },
}

export function OfferButton(props: TurnProps & { className?: string }): ReactElement | null {
  const {
    turn: { offer },
    sound: { canHear },
    press,
    className,
  } = props
  const { t } = useTranslator()
  if (!offer) return null
  const type = offer === 'typo' || offer === 'synonym' ? 'takeBackMiss' : offer
  return (
    <Button
      small
      tone="plain"
      icon={offer === 'hint' ? 'lightbulb' : undefined}
      label={t(OFFERS[offer].label)}
      testID={OFFERS[offer].testID}
      className={className}
      onPress={() => press({ type, canHear })}
    />
  )
}

/** A blank is a low line, and a thin gap tells one from the next. */
const withSpacedBlanks = (letters: string): string => letters.replace(/_/g, '\u2009_')

export function WritingFeedback(props: TurnPartProps & { offersInside: boolean }): ReactElement {
  const { turn, room, sound, offersInside } = props
  const { word, attempt, isFinished, showsWord, letters } = turn
  const { isCompact, isCramped } = room
  const translator = useTranslator()
  const { t } = translator
  const { grade, typed = '' } = attempt ?? {}

  const isExplained = grade && grade.reason !== 'exact' && turn.message !== 'lastWord'
  const verdict = isExplained
    ? { kind: grade.verdict, message: explain(translator, grade, word) }
    : verdictOf(translator, turn.message)
  const spelling = grade?.verdict === 'wrong' || grade?.verdict === 'lenient' ? grade : null
  const namedLetters = grade ? nameLetters(translator, grade, typed, word) : ''
  const isWordShown = showsWord || spelling !== null
  const says = [
    verdict?.message,
    namedLetters,
    isWordShown && t('practice.rightAnswer', { answer: word.term }),
  ]
  const onSay = sound.hasVoice ? sound.sayWord : undefined
  const answer = { word, kind: isCramped ? 'heading' : 'title', onSay } as const
  const isListening = !turn.showsPrompt || (!isWordShown && turn.speechCue !== null)

  return (
    <Box className={isCompact ? 'flex-row items-center gap-2' : 'items-center gap-2'}>
      <LiveRegion
        testID={isFinished ? 'finished-word' : undefined}
        says={says.filter(Boolean).join(' ')}
        className={`max-w-full items-center ${isCompact ? 'flex-1' : 'gap-1'}`}
      >
        {spelling ? (
          <MarkedSpelling
            {...answer}
            typed={typed}
            expected={spelling.expected}
            isMiss={spelling.verdict === 'wrong'}
          />
        ) : (
          showsWord && (
            <Appear key={turn.place} motion={isFinished ? 'pop' : 'rise'}>
              <WordAnswer
                {...answer}
                color={isFinished ? 'primary-ink' : 'select-ink'}
                withGrammar={!isCramped || turn.kind === 'copy'}
              />
            </Appear>
          )
        )}
        {!isWordShown && (letters !== null || isListening) && (
          <Box className="max-w-full flex-row flex-wrap items-center justify-center gap-x-3">
            {letters !== null && (
              <Label
                kind={answer.kind}
                color="select-ink"
                writing={WRITINGS[word.lang]}
                fits={letters}
                testID="given-letters"
              >
                {withSpacedBlanks(letters)}
              </Label>
            )}
            {turn.showsSound && <WordSound word={word} />}
            {onSay && (
              <Button
                square
                tone="select"
                icon="volume-high"
                label={t('sound.say')}
                testID="say-word"
                onPress={onSay}
              />
            )}
          </Box>
        )}
        {verdict && !(isCramped && turn.message === 'copyNew' && !isExplained) && (
          <Appear
            key={`${turn.counter?.done} ${typed}`}
            motion={verdict.kind === 'wrong' ? 'shake' : 'pop'}
          >
            <Verdict {...verdict} />
          </Appear>
        )}
        {namedLetters !== '' && (
          <Label
            kind={isCramped ? 'strong' : 'heading'}
            testID="named-letters"
            className="text-center"
          >
            {namedLetters}
          </Label>
        )}
        {turn.showsExample && <WordExample word={word} isSmall={isCompact} />}
      </LiveRegion>
      {offersInside && <OfferButton {...props} className={isCompact ? 'max-w-[36%]' : ''} />}
    </Box>
  )
}
