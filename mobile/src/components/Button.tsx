import { memo, type ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import { RAISED, TONES, type ToneName } from './tones'
import { Touch, type TouchProps } from './Touch'
import type { Writing } from './writing'

interface ButtonProps extends TouchProps {
  label: string
  tone?: ToneName
  icon?: IconName
  writing?: Writing
  small?: boolean
  /** Shows the icon alone in a square. The label is still read out. */
  square?: boolean
}

const BESIDE_THE_LABEL = 112

export const Button = memo(function Button(props: ButtonProps): ReactElement {
  const { label, tone = 'primary', icon, writing, small, square, className = '', ...touch } = props
  const { box, ink } = TONES[touch.disabled ? 'muted' : tone]
  const size = square ? 'h-[37px] w-10' : small ? 'min-h-[37px] px-3' : 'min-h-[43px] px-4'
  return (
    <Touch
      aria-label={square ? label : undefined}
      className={`max-w-full justify-center ${RAISED} ${square ? 'rounded-md' : 'rounded-lg'} ${box} ${className}`}
      {...touch}
    >
      <Box className={`flex-row items-center justify-center gap-2 py-1 ${size}`}>
        {icon && <Icon name={icon} color={ink} size={small ? 14 : 16} />}
        {!square && (
          <Label
            kind={small ? 'note' : 'strong'}
            color={ink}
            writing={writing}
            fits={label}
            margins={BESIDE_THE_LABEL}
            className="text-center"
          >
            {label}
          </Label>
        )}
      </Box>
    </Touch>
  )
})
