import { withMainArticle, type Word } from '@vocab/core'
import type { ReactElement, ReactNode } from 'react'
import { Label, type LabelProps } from '@/components/Label'
import { Box, Span } from '@/components/primitives'
import { WRITINGS } from '@/i18n'

export interface AnswerParts {
  article: ReactNode
  term: ReactNode
  /** A reading, or another form of the word. */
  aside: ReactNode
}

function partsOf(word: Word): AnswerParts {
  const { term, lang, readings } = word
  const full = withMainArticle(word)
  // The Arabic article joins its word, and joined letters break when split into two texts.
  const [article, aside] = lang === 'ar' ? ['', full] : [full.slice(0, -term.length), readings[0]]
  return { article, term, aside: aside === term ? undefined : aside }
}

interface WordAnswerProps extends Pick<LabelProps, 'kind' | 'color'> {
  word: Word
  /** Parts with differences marked, in place of the plain ones. */
  marked?: Partial<AnswerParts>
}

/** A word with its article and reading. */
export function WordAnswer(props: WordAnswerProps): ReactElement {
  const { word, kind = 'title', color = 'select-ink', marked } = props
  const writing = WRITINGS[word.lang]
  const { article, term, aside } = { ...partsOf(word), ...marked }
  return (
    <Box className="max-w-full flex-row flex-wrap items-baseline justify-center gap-x-3">
      <Label kind={kind} color={color} writing={writing} className="text-center">
        {article !== '' && <Span className="font-medium text-ink-soft">{article}</Span>}
        <Span testID="shown-answer">{term}</Span>
      </Label>
      {aside !== undefined && (
        <Label color="ink-soft" writing={writing} testID="shown-reading">
          {aside}
        </Label>
      )}
    </Box>
  )
}

export function WordExample({ word }: { word: Word }): ReactElement {
  return (
    <Label
      color="ink-soft"
      writing={WRITINGS[word.lang]}
      testID="shown-example"
      className="text-center"
    >
      {word.example}
    </Label>
  )
}
