import type { Word } from '@vocab/core'
import { markDifference, type Segment } from '@vocab/core/grading'
import type { ReactElement, ReactNode } from 'react'
import { Label } from '@/components/Label'
import { Span } from '@/components/primitives'
import { WRITINGS } from '@/i18n'
import { WordAnswer, type AnswerParts } from '@/widgets/WordAnswer'

// Lines as well as colour mark a difference.
const TYPED_MARK = 'bg-danger-tint text-danger-ink line-through'
const RIGHT_MARK = 'bg-amber-tint text-ink underline'

const ROMAJI = /^[\p{Script=Latin}\s'-]+$/u

/** The runs between two offsets of the text, with those that differ marked. */
function marked(segments: Segment[], className: string, from = 0, to = Infinity): ReactNode {
  let offset = 0
  return segments.map(({ text: whole, differs }, index) => {
    const text = whole.slice(Math.max(0, from - offset), Math.max(0, to - offset))
    offset += whole.length
    if (!differs || text === '') return text
    return (
      <Span key={index} testID="difference" className={className}>
        {text}
      </Span>
    )
  })
}

function markedParts(
  segments: Segment[],
  expected: string,
  { term, lang }: Word,
): Partial<AnswerParts> {
  if (lang === 'ja' && ROMAJI.test(expected)) return { romaji: marked(segments, RIGHT_MARK) }
  if (!expected.endsWith(term)) return { aside: marked(segments, RIGHT_MARK) }
  const termStart = expected.length - term.length
  return {
    term: marked(segments, RIGHT_MARK, termStart),
    ...(termStart > 0 && { article: marked(segments, RIGHT_MARK, 0, termStart) }),
  }
}

interface MarkedSpellingProps {
  word: Word
  typed: string
  expected: string
  /** A miss shows the attempt above the right form. */
  isMiss: boolean
  /** Marking every letter of an unrelated attempt would say nothing. */
  isFarOff: boolean
  isTight: boolean
  kind: 'heading' | 'title'
  onSay?: () => void
}

export function MarkedSpelling(props: MarkedSpellingProps): ReactElement {
  const { word, typed, expected, isMiss, isFarOff, isTight, kind, onSay } = props
  // Split Arabic would lose its joins on Android.
  const difference =
    word.lang === 'ar' || isFarOff ? null : markDifference(typed, expected, word.lang)
  const isMarked = difference !== null && difference.typed.some(({ differs }) => !differs)
  return (
    <>
      {isMiss && (
        <Label
          kind={isTight ? 'strong' : 'heading'}
          color={isMarked ? 'ink-soft' : 'danger-ink'}
          writing={WRITINGS[word.lang]}
          numberOfLines={2}
          testID="attempt"
          fits={typed.slice(0, 30)}
          className="text-center"
        >
          {isMarked ? marked(difference.typed, TYPED_MARK) : typed}
        </Label>
      )}
      <WordAnswer
        word={word}
        kind={kind}
        onSay={onSay}
        color="primary-ink"
        marked={isMarked ? markedParts(difference.expected, expected, word) : undefined}
      />
    </>
  )
}
