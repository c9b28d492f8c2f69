import { memo, type ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import { TONES, type ToneName } from './tones'

interface TagProps {
  label: string
  tone?: ToneName
  icon?: IconName
  testID?: string
}

export const Tag = memo(function Tag({
  label,
  tone = 'muted',
  icon,
  testID,
}: TagProps): ReactElement {
  const { box, ink } = TONES[tone]
  return (
    <Box
      testID={testID}
      className={`max-w-full flex-row items-center gap-1 rounded-pill px-2 py-0.5 ${box}`}
    >
      {icon && <Icon name={icon} color={ink} size={10} />}
      <Label kind="caption" color={ink}>
        {label}
      </Label>
    </Box>
  )
})
