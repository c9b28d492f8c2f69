import type { ReactElement, ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import { TONES, type ToneName } from './tones'
import { Touch, type TouchProps } from './Touch'

interface RowProps extends Omit<TouchProps, 'children'> {
  icon: IconName
  tone?: ToneName
  title: string
  detail?: string
  badge?: ReactNode
  trailing?: ReactNode
}

const BESIDE_THE_TITLE = 180
/** Lighter type is narrower than `fits` allows for. */
const BESIDE_THE_DETAIL = 160

/** A line of a menu, which leads somewhere unless `trailing` says otherwise. */
export function Row(props: RowProps): ReactElement {
  const { icon, tone = 'select', title, detail, badge, trailing, ...touch } = props
  return (
    <Touch className="min-h-12 flex-row items-center gap-3 active:opacity-60" {...touch}>
      <Box className={`h-10 w-10 items-center justify-center rounded-sm ${TONES[tone].box}`}>
        <Icon name={icon} color={TONES[tone].ink} />
      </Box>
      <Box className="flex-1">
        <Box className="flex-row flex-wrap items-center gap-x-2">
          <Label kind="strong" fits={title} margins={BESIDE_THE_TITLE}>
            {title}
          </Label>
          {badge}
        </Box>
        {detail !== undefined && (
          <Label kind="note" color="ink-soft" fits={detail} margins={BESIDE_THE_DETAIL}>
            {detail}
          </Label>
        )}
      </Box>
      {trailing ?? <Icon name="chevron-right" color="ink-soft" size={14} />}
    </Touch>
  )
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean
  onChange: (value: boolean) => unknown
}

/** The whole line is the switch, so that it is an easy target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const track = value ? 'items-end bg-select' : 'items-start bg-outline'
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Box className={`w-12 rounded-pill p-1 ${track}`}>
          <Box className="h-5 w-5 rounded-pill bg-on-fill" />
        </Box>
      }
      {...row}
    />
  )
}
