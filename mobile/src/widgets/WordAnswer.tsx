import { grammarNotesOf, withMainArticle, type Word } from '@vocab/core'
import type { ReactElement, ReactNode } from 'react'
import { Icon } from '@/components/Icon'
import { Label, type LabelProps } from '@/components/Label'
import { Box, Span } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTranslator, WRITINGS, type MessageKey } from '@/i18n'
import { HIDES_ROMANIZATION } from '@/stores/tables'
import { useEntry } from '@/stores/useStores'

export interface AnswerParts {
  article: ReactNode
  term: ReactNode
  /** A reading, or another form of the word. */
  aside: ReactNode
  /** The romaji that an attempt in romaji is corrected against. It is never hidden. */
  romaji?: ReactNode
}

function partsOf(word: Word): AnswerParts {
  const { term, lang, readings, marked } = word
  // The Arabic article joins its word, and is the same for every noun.
  const article = lang === 'ar' ? '' : withMainArticle(word).slice(0, -term.length)
  const aside = marked || readings[0]
  return { article, term, aside: aside === term ? undefined : aside }
}

export function Romanization({ children }: { children: ReactNode }): ReactElement | null {
  if (useEntry(HIDES_ROMANIZATION) || children === '') return null
  return (
    <Label kind="note" color="ink-soft" writing={WRITINGS.en} testID="shown-romanization">
      {children}
    </Label>
  )
}

/** How a word sounds, without its spelling. */
export function WordSound({ word }: { word: Word }): ReactElement {
  const [reading] = word.readings
  return (
    <>
      {reading !== undefined && reading !== word.term && (
        <Label color="ink-soft" writing={WRITINGS[word.lang]} testID="shown-reading">
          {reading}
        </Label>
      )}
      <Romanization>{word.romanized}</Romanization>
    </>
  )
}

function Grammar({ word }: { word: Word }): ReactElement {
  const { t } = useTranslator()
  return (
    <Box className="max-w-full flex-row flex-wrap justify-center gap-x-3">
      {grammarNotesOf(word).map(([kind, value]) =>
        kind === 'gender' || kind === 'aspect' ? (
          <Label key={kind} kind="note" color="ink-soft" testID="shown-grammar">
            {value
              .split(', ')
              .map((code) => t(`grammar.${kind}.${code}` as MessageKey))
              .join(', ')}
          </Label>
        ) : (
          <Label
            key={kind}
            kind="note"
            color="ink-soft"
            testID="shown-grammar"
            className="text-center"
          >
            {`${t(`grammar.${kind}`)} `}
            <Label kind="note" writing={WRITINGS[word.lang]}>
              {value}
            </Label>
          </Label>
        ),
      )}
    </Box>
  )
}

export function SayButton({
  isLarge,
  onPress,
}: {
  isLarge?: boolean
  onPress(): void
}): ReactElement {
  const look = isLarge ? 'h-14 w-14 rounded-pill bg-select-tint' : '-my-2.5 h-11 w-11'
  return (
    <Touch
      aria-label={useTranslator().t('sound.say')}
      testID="say-word"
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${look}`}
    >
      <Icon name="volume-high" color="select-ink" size={isLarge ? 24 : 16} />
    </Touch>
  )
}

interface WordAnswerProps extends Pick<LabelProps, 'kind' | 'color'> {
  word: Word
  /** Parts with differences marked, in place of the plain ones. */
  marked?: Partial<AnswerParts>
  withGrammar?: boolean
  atStart?: boolean
  /** Adds a speaker button. */
  onSay?: () => void
}

/** A word with its article and reading aids. */
export function WordAnswer(props: WordAnswerProps): ReactElement {
  const { word, kind = 'title', color = 'select-ink', marked, withGrammar, atStart, onSay } = props
  const writing = WRITINGS[word.lang]
  const { article, term, aside, romaji } = { ...partsOf(word), ...marked }
  return (
    <Box className={`max-w-full shrink ${atStart ? 'items-start' : 'items-center'}`}>
      <Box className="max-w-full flex-row items-center">
        <Box
          className={`shrink flex-row flex-wrap items-baseline gap-x-2.5 ${atStart ? '' : 'justify-center'}`}
        >
          <Label
            kind={kind}
            color={color}
            writing={writing}
            fits={word.term}
            margins={onSay ? 116 : undefined}
            className={atStart ? '' : 'text-center'}
          >
            {article !== '' && <Span className="font-medium text-ink-soft">{article}</Span>}
            <Span testID="shown-answer">{term}</Span>
          </Label>
          {aside !== undefined && (
            <Label color="ink-soft" writing={writing} fits={word.term} testID="shown-reading">
              {aside}
            </Label>
          )}
          {romaji ? (
            <Label color="ink-soft" writing={WRITINGS.en} testID="shown-romanization">
              {romaji}
            </Label>
          ) : (
            <Romanization>{word.romanized}</Romanization>
          )}
        </Box>
        {onSay && <SayButton onPress={onSay} />}
      </Box>
      {withGrammar && word.grammar !== '' && <Grammar word={word} />}
    </Box>
  )
}

interface WordExampleProps {
  word: Word
  isSmall?: boolean
}

export function WordExample({ word, isSmall }: WordExampleProps): ReactElement {
  return (
    <Box className="max-w-full items-center">
      <Label
        kind={isSmall ? 'note' : 'body'}
        writing={WRITINGS[word.lang]}
        testID="shown-example"
        className="text-center"
      >
        {word.example}
      </Label>
      <Label
        kind={isSmall ? 'fine' : 'note'}
        color="ink-soft"
        testID="prompt-example"
        className="text-center"
      >
        {word.promptExample}
      </Label>
    </Box>
  )
}
