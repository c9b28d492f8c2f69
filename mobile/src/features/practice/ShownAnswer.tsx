import type { ReactElement } from 'react'
import { LiveRegion } from '@/components/LiveRegion'
import { useTranslator } from '@/i18n'
import { WordAnswer, WordExample } from '@/widgets/WordAnswer'
import type { TurnProps } from './turnProps'
import { Verdict, verdictOf } from './Verdict'

/** The back of a flashcard, and a quiz word once it is chosen or revealed. */
export function ShownAnswer({ turn, sound }: TurnProps): ReactElement {
  const { word, showsWord, message } = turn
  const verdict = verdictOf(useTranslator(), message)
  const says = [verdict?.message, showsWord && word.term].filter(Boolean).join(' ')
  return (
    <LiveRegion says={says} className="items-center gap-1">
      {showsWord && (
        <WordAnswer word={word} withGrammar onSay={sound.hasVoice ? sound.sayWord : undefined} />
      )}
      {verdict && <Verdict {...verdict} />}
      {showsWord && <WordExample word={word} />}
    </LiveRegion>
  )
}
