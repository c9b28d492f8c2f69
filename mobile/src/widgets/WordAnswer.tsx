import { withMainArticle, type Word } from '@vocab/core'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'
import { Label, type LabelProps } from '@/components/Label'
import { WRITINGS } from '@/i18n'

interface WordAnswerProps extends Pick<LabelProps, 'kind' | 'color'> {
  word: Word
  withExample?: boolean
  /** The term with differences marked, in place of the plain one. */
  children?: ReactNode
}

/** A word with its article and reading. */
export function WordAnswer(props: WordAnswerProps): ReactElement {
  const { word, kind = 'title', color = 'select-ink', withExample, children = word.term } = props
  const writing = WRITINGS[word.lang]
  const full = withMainArticle(word)
  // The Arabic article joins its word, and joined letters break when split into two texts.
  const joins = word.lang === 'ar'
  const article = joins ? '' : full.slice(0, -word.term.length)
  const aside = joins ? full : (word.readings[0] ?? word.term)
  return (
    <View className="max-w-full items-center">
      <View className="max-w-full flex-row flex-wrap items-baseline justify-center gap-x-3">
        <Label kind={kind} color={color} writing={writing} className="text-center">
          {article !== '' && <Text className="font-medium text-ink-soft">{article}</Text>}
          <Text testID="shown-answer">{children}</Text>
        </Label>
        {aside !== word.term && (
          <Label color="ink-soft" writing={writing} testID="shown-reading">
            {aside}
          </Label>
        )}
      </View>
      {withExample && (
        <Label color="ink-soft" writing={writing} testID="shown-example" className="text-center">
          {word.example}
        </Label>
      )}
    </View>
  )
}
