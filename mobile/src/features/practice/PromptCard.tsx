import type { Mode } from '@vocab/core'
import { givesAnswerAway } from '@vocab/core/grading'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Card } from '@/components/Card'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Tag } from '@/components/Tag'
import { useTranslator } from '@/i18n'
import { MODE_ICONS } from '@/widgets/modeIcons'
import type { TurnProps } from './turn'

const LONG_PROMPT = 14

interface PromptCardProps extends TurnProps {
  mode: Mode
  counter?: ReactNode
  /** Whether `children` has anything to show: in little room, the example then gives way. */
  crowded: boolean
  children: ReactNode
}

/** The card scrolls when room is short, so that the controls below it never leave the screen. */
export function PromptCard(props: PromptCardProps): ReactElement {
  const { turn, snug, compact, mode, counter, crowded, children } = props
  const { t } = useTranslator()
  const { word } = turn
  const scroller = useRef<ScrollView>(null)
  const showsExample = !(snug && crowded) && !givesAnswerAway(word)
  const modeTag = (
    <Tag tone="select" icon={MODE_ICONS[mode]} label={t(`mode.${mode}`)} testID="current-mode" />
  )
  const kind = props.cramped
    ? 'heading'
    : compact || word.prompt.length > LONG_PROMPT
      ? 'title'
      : 'display'

  const prompt = (
    <Box
      aria-live="polite"
      className={compact ? 'flex-1 flex-row flex-wrap items-baseline gap-x-2' : 'items-center'}
    >
      <Label kind={kind} testID="prompt" className={compact ? '' : 'text-center'}>
        {word.prompt}
      </Label>
      <Label kind="caption" color="ink-soft">
        {t(`pos.${word.pos}`)}
      </Label>
    </Box>
  )

  return (
    <Card tight className="max-h-[360px] flex-1">
      <Box
        className={`flex-row items-center justify-between gap-x-2 ${compact ? '' : 'min-h-11 flex-wrap'}`}
      >
        {compact ? prompt : modeTag}
        {counter ?? (compact && modeTag)}
      </Box>
      <ScrollView
        ref={scroller}
        onContentSizeChange={() =>
          crowded && !compact && scroller.current?.scrollToEnd({ animated: false })
        }
        keyboardShouldPersistTaps="always"
        contentContainerClassName={compact ? 'grow' : 'grow gap-1 pb-2'}
      >
        {!compact && prompt}
        {showsExample && (
          <Label
            kind={compact ? 'note' : 'body'}
            color="ink-soft"
            testID="prompt-example"
            className={compact ? '' : 'text-center'}
          >
            {word.promptExample}
          </Label>
        )}
        <Box className="grow justify-center">{children}</Box>
      </ScrollView>
    </Card>
  )
}
