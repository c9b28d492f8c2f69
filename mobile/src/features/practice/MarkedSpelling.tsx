import type { Word } from '@vocab/core'
import { markDifference, type Segment } from '@vocab/core/grading'
import type { ReactElement, ReactNode } from 'react'
import { Text } from 'react-native'
import { Label, type LabelProps } from '@/components/Label'
import { WRITINGS } from '@/i18n'
import { WordAnswer } from '@/widgets/WordAnswer'

/** Lines as well as colour mark a difference. Split Arabic text would lose its joins on Android. */
function marked(segments: Segment[], word: Word, className: string): ReactNode {
  const agrees = segments.some(({ differs }) => !differs)
  if (word.lang === 'ar' || !agrees) return segments.map(({ text }) => text).join('')
  return segments.map(({ text, differs }, index) =>
    differs ? (
      <Text key={index} testID="difference" className={className}>
        {text}
      </Text>
    ) : (
      text
    ),
  )
}

interface MarkedSpellingProps extends Pick<LabelProps, 'kind'> {
  word: Word
  typed: string
  expected: string
  /** A miss shows the attempt above the right form. */
  isMiss: boolean
  withExample: boolean
}

export function MarkedSpelling(props: MarkedSpellingProps): ReactElement {
  const { word, typed, expected, isMiss, ...look } = props
  const writing = WRITINGS[word.lang]
  const difference = markDifference(typed, expected, word.lang)
  const rightForm = marked(difference.expected, word, 'bg-amber-tint text-ink underline')
  const isTerm = expected === word.term
  const answer = (
    <WordAnswer word={word} color="primary-ink" {...look}>
      {isTerm ? rightForm : undefined}
    </WordAnswer>
  )
  return (
    <>
      {isMiss && (
        <Label
          kind={look.kind === 'title' ? 'heading' : 'strong'}
          color={
            word.lang === 'ar' || difference.typed.every((s) => s.differs)
              ? 'danger-ink'
              : 'ink-soft'
          }
          writing={writing}
          numberOfLines={2}
          testID="attempt"
          className="text-center"
        >
          {marked(difference.typed, word, 'bg-danger-tint text-danger-ink line-through')}
        </Label>
      )}
      {!isTerm && (
        <Label
          kind="strong"
          color="primary-ink"
          writing={writing}
          testID="right-form"
          className="text-center"
        >
          {rightForm}
        </Label>
      )}
      {answer}
    </>
  )
}
