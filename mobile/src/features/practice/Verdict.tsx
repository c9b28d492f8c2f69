import type { TurnMessage } from '@vocab/core/turn'
import type { ReactElement } from 'react'
import { Icon, type IconName } from '@/components/Icon'
import { Label, type InkColor } from '@/components/Label'
import { Box } from '@/components/primitives'
import type { MessageKey, Translator } from '@/i18n'

const LOOKS = {
  exact: { icon: 'circle-check', color: 'primary-ink' },
  lenient: { icon: 'circle-check', color: 'primary-ink' },
  retry: { icon: 'lightbulb', color: 'amber-ink' },
  wrong: { icon: 'xmark', color: 'danger-ink' },
  info: { icon: 'circle-info', color: 'select-ink' },
} satisfies Record<string, { icon: IconName; color: InkColor }>

export interface VerdictProps {
  kind: keyof typeof LOOKS
  message: string
}

const MESSAGES: Record<TurnMessage, [VerdictProps['kind'], MessageKey]> = {
  copyNew: ['info', 'turn.copyNew'],
  copyIt: ['info', 'practice.copyIt'],
  fewerLetters: ['exact', 'turn.fewerLetters'],
  fromMemory: ['exact', 'practice.fromMemory'],
  listen: ['info', 'turn.listen'],
  lastWord: ['info', 'practice.lastWord'],
  correct: ['exact', 'practice.correct'],
  notQuite: ['wrong', 'practice.notQuite'],
  done: ['exact', 'practice.done'],
}

export function verdictOf({ t }: Translator, message: TurnMessage | null): VerdictProps | null {
  return message && { kind: MESSAGES[message][0], message: t(MESSAGES[message][1]) }
}

export function Verdict({ kind, message }: VerdictProps): ReactElement {
  const { icon, color } = LOOKS[kind]
  return (
    <Box
      testID={`verdict-${kind}`}
      className="max-w-full flex-row items-center justify-center gap-1.5"
    >
      <Icon name={icon} color={color} size={14} />
      <Label kind="note" color={color}>
        {message}
      </Label>
    </Box>
  )
}
