import type { ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import { RAISED, TONES } from './tones'
import { Touch, type TouchProps } from './Touch'
import type { Writing } from './writing'

interface ChipProps extends TouchProps {
  label: string
  selected: boolean
  icon?: IconName
  writing?: Writing
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected, icon, writing, role = 'checkbox', className = '', ...touch } = props
  const { box, ink } = TONES[selected ? 'select' : 'plain']
  const shownIcon = selected ? 'check' : icon
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={`max-w-full rounded-lg ${RAISED} ${box} ${className}`}
      {...touch}
    >
      <Box className="min-h-[37px] min-w-10 flex-row items-center justify-center gap-1.5 px-3">
        {shownIcon && (
          <Icon name={shownIcon} color={icon === 'lock' ? 'amber-ink' : ink} size={12} />
        )}
        <Label kind="note" color={ink} writing={writing}>
          {label}
        </Label>
      </Box>
    </Touch>
  )
}
