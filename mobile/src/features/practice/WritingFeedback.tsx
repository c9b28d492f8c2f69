import type { ReactElement } from 'react'
import { Appear } from '@/components/Appear'
import { Label } from '@/components/Label'
import { LiveRegion } from '@/components/LiveRegion'
import { Box } from '@/components/primitives'
import { useTextScale } from '@/components/useTextScale'
import { useTranslator, WRITINGS } from '@/i18n'
import { Romanization, SayButton, WordAnswer, WordExample, WordSound } from '@/widgets/WordAnswer'
import { explain, isFarOff, nameLetters } from './explain'
import { MarkedSpelling } from './MarkedSpelling'
import { OfferButton } from './OfferButton'
import type { TurnPartProps } from './turnProps'
import { Verdict, verdictOf } from './Verdict'

// Where height is short the offer stands beside the word, or beside the text below a long one.
const MAX_LETTERS_BESIDE_OFFER = 8
const MAX_SCALE_FOR_TWO_COLUMNS = 1.2

const longestWordIn = (text: string): number =>
  Math.max(...text.split(' ').map(({ length }) => length))

/** A blank is a low line, and a thin gap tells one from the next. */
const withSpacedBlanks = (letters: string): string => letters.replace(/_/g, '\u2009_')

/** As much of the word as the turn gives: all of it, some letters, its sound, or nothing. */
function givenPart({ turn, room, sound }: TurnPartProps): ReactElement | null {
  const { word, attempt, letters, isFinished } = turn
  const onSay = sound.hasVoice ? sound.sayWord : undefined
  // An unfamiliar script needs the larger type even where room is short.
  const isFamiliar = word.romanized === '' && word.readings.length === 0
  const kind = room.isCramped && isFamiliar ? 'heading' : 'title'

  if (attempt?.grade.verdict === 'wrong' || attempt?.grade.verdict === 'lenient') {
    const { grade, typed } = attempt
    return (
      <MarkedSpelling
        {...{ word, typed, kind, onSay }}
        expected={grade.expected}
        isMiss={grade.verdict === 'wrong'}
        isFarOff={isFarOff(grade)}
        isTight={room.isCramped}
      />
    )
  }
  if (turn.showsWord) {
    const answer = (
      <WordAnswer
        {...{ word, kind, onSay }}
        color={isFinished ? 'primary-ink' : 'select-ink'}
        withGrammar={!room.isCramped || turn.kind === 'copy'}
      />
    )
    return isFinished ? <Appear motion="pop">{answer}</Appear> : answer
  }
  if (letters === null && !(onSay && turn.speechCue)) return null
  return (
    <Box className="max-w-full flex-row flex-wrap items-center justify-center gap-x-2.5">
      {letters !== null && (
        <Label
          kind={kind}
          color="select-ink"
          writing={WRITINGS[word.lang]}
          fits={letters}
          testID="given-letters"
        >
          {withSpacedBlanks(letters)}
        </Label>
      )}
      {turn.romajiLetters !== null && (
        <Romanization>{withSpacedBlanks(turn.romajiLetters)}</Romanization>
      )}
      {turn.showsSound && <WordSound word={word} />}
      {onSay && <SayButton isLarge={!turn.showsPrompt} onPress={onSay} />}
    </Box>
  )
}

export function WritingFeedback(props: TurnPartProps & { offersInside: boolean }): ReactElement {
  const { turn, room, offersInside } = props
  const { word, attempt } = turn
  const { isCompact, isCramped } = room
  const translator = useTranslator()
  const { grade, typed = '' } = attempt ?? {}

  const verdict =
    grade && grade.reason !== 'exact'
      ? { kind: grade.verdict, message: explain(translator, grade, word) }
      : verdictOf(translator, turn.message)
  const namedLetters = grade ? nameLetters(translator, grade, typed, word) : ''
  const says = [
    verdict?.message,
    namedLetters,
    turn.showsWord && translator.t('practice.rightAnswer', { answer: word.term }),
  ]

  const given = givenPart(props)
  // In the least room, a new word's examples matter more than the advice to copy it.
  const verdictLine = verdict && !(isCramped && turn.showsExample && verdict.kind === 'info') && (
    <Appear
      key={`${turn.counter?.done} ${typed}`}
      motion={verdict.kind === 'wrong' ? 'shake' : 'pop'}
    >
      <Verdict {...verdict} />
    </Appear>
  )
  const isBeside = useTextScale() <= MAX_SCALE_FOR_TWO_COLUMNS && isCompact
  const isBesideWord =
    isBeside && given !== null && longestWordIn(word.term) <= MAX_LETTERS_BESIDE_OFFER
  const offer = offersInside && (
    <OfferButton {...props} className={isBeside ? 'max-w-[38%]' : 'mt-1'} />
  )
  const spacing = isCramped ? '' : 'gap-1'

  return (
    <LiveRegion
      testID={turn.isFinished ? 'finished-word' : undefined}
      says={says.filter(Boolean).join(' ')}
      className={`items-center ${spacing}`}
    >
      <Box className="flex-row items-center gap-1 self-stretch">
        <Box className="flex-1 items-center">{given}</Box>
        {isBesideWord && offer}
      </Box>
      <Box className="flex-row items-center gap-1 self-stretch">
        <Box className={`flex-1 items-center ${spacing}`}>
          {verdictLine}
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
        </Box>
        {isBeside && !isBesideWord && offer}
      </Box>
      {!isBeside && offer}
    </LiveRegion>
  )
}
