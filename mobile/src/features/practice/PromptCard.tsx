import type { Mode, TurnKind } from '@vocab/core'
import { promptExampleOf } from '@vocab/core/grading'
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { LimitTextScale } from '@/components/LimitTextScale'
import { LiveRegion } from '@/components/LiveRegion'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { useTranslator } from '@/i18n'
import { MODE_ICONS } from '@/widgets/modeIcons'
import { RepCounter } from './RepCounter'
import type { TurnPartProps } from './turnProps'

const LONG_PROMPT = 14

function TurnTag({ kind, isNew }: { kind: TurnKind; isNew: boolean }): ReactElement {
  const { t } = useTranslator()
  if (kind === 'secondLook') {
    return (
      <Tag tone="amber" icon="arrows-rotate" label={t('turn.secondLook')} testID="second-look" />
    )
  }
  const mode: Mode = kind === 'flashcard' || kind === 'quiz' ? kind : 'writing'
  return (
    <Box className="shrink flex-row flex-wrap gap-1 py-1">
      <Tag tone="select" icon={MODE_ICONS[mode]} label={t(`mode.${mode}`)} testID="current-mode" />
      {isNew && <Tag tone="good" icon="seedling" label={t('stage.new')} testID="new-tag" />}
    </Box>
  )
}

interface PromptCardProps extends TurnPartProps {
  /** What to keep in view when the card has to scroll. */
  children: ReactNode
}

/** The card scrolls when room is short, so that the controls below it never leave the screen. */
export function PromptCard({ turn, room, toggleMenu, children }: PromptCardProps): ReactElement {
  const { t } = useTranslator()
  const { word, counter, showsPrompt, showsWord, showsExample } = turn
  const { isCompact, isCramped } = room
  const scroller = useRef<ScrollView>(null)
  const hasMessage = turn.attempt !== null && (isCramped || turn.attempt.grade.verdict !== 'exact')
  const hasFeedback = showsWord || hasMessage || turn.letters !== null
  const example = useMemo(
    () => (showsWord ? word.promptExample : promptExampleOf(word)),
    [word, showsWord],
  )
  const tag = <TurnTag kind={turn.kind} isNew={turn.isNew && !isCompact} />
  const text = showsPrompt ? word.prompt : t('turn.listenTitle')
  const isLong = text.length > LONG_PROMPT
  const kind = isCramped
    ? isLong
      ? 'strong'
      : 'heading'
    : isCompact || isLong
      ? 'title'
      : 'display'

  const prompt = (
    <LiveRegion
      says={text}
      className={isCompact ? 'flex-1 flex-row flex-wrap items-baseline gap-x-2' : 'items-center'}
    >
      <Label
        kind={kind}
        fits={text}
        margins={isCompact ? 130 : undefined}
        testID={showsPrompt ? 'prompt' : 'listen'}
        className={isCompact ? '' : 'text-center'}
      >
        {text}
      </Label>
      {showsPrompt && (
        <Label kind="caption" color="ink-soft">
          {t(`pos.${word.pos}`)}
        </Label>
      )}
    </LiveRegion>
  )

  return (
    <Card tight className="flex-1">
      <Box
        className={`flex-row items-center justify-between gap-x-2 ${isCompact ? '' : 'min-h-11'}`}
      >
        {isCompact ? prompt : tag}
        <LimitTextScale when={isCompact}>
          {counter ? (
            <RepCounter {...counter} isCompact={isCompact} onPress={toggleMenu} />
          ) : (
            isCompact && tag
          )}
        </LimitTextScale>
      </Box>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onContentSizeChange={() =>
          turn.attempt && !isCompact
            ? scroller.current?.scrollToEnd({ animated: false })
            : scroller.current?.scrollTo({ y: 0, animated: false })
        }
        keyboardShouldPersistTaps="always"
        contentContainerClassName={isCompact ? 'grow' : 'grow justify-center gap-1 pb-2'}
      >
        {!isCompact && prompt}
        {showsPrompt && !showsExample && !(room.dropsExample && hasFeedback) && (
          <Label
            kind={isCompact ? 'note' : 'body'}
            color="ink-soft"
            testID="prompt-example"
            className={isCompact ? '' : 'text-center'}
          >
            {example}
          </Label>
        )}
        <Box
          className={`justify-center ${isCompact ? 'grow' : room.dropsExample ? 'min-h-24' : 'min-h-56'}`}
        >
          {children}
        </Box>
      </ScrollView>
    </Card>
  )
}
