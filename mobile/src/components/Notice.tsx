import type { ReactElement, ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { LiveRegion } from './LiveRegion'
import { Box } from './primitives'
import { TONES } from './tones'

const ICONS = {
  danger: 'triangle-exclamation',
  amber: 'circle-info',
  good: 'circle-check',
} satisfies Record<string, IconName>

interface NoticeProps {
  message: string
  tone?: keyof typeof ICONS
  testID?: string
  /** Buttons, shown beside the message or below it. */
  children?: ReactNode
}

export function Notice({ message, tone = 'danger', testID, children }: NoticeProps): ReactElement {
  const { box, ink } = TONES[tone]
  return (
    <Box
      testID={testID}
      className={`flex-row flex-wrap items-center justify-end gap-2 rounded-md border-2 px-3 py-2 ${box}`}
    >
      <LiveRegion
        role="alert"
        says={message}
        className="shrink grow basis-40 flex-row items-center gap-2"
      >
        <Icon name={ICONS[tone]} color={ink} />
        <Label kind="note" color={ink} fits={message} margins={110}>
          {message}
        </Label>
      </LiveRegion>
      {children}
    </Box>
  )
}
