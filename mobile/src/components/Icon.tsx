import type { ColorRole } from '@vocab/theme'
import { memo, type ReactElement } from 'react'
import { Glyph } from './Glyph'
import type { IconName } from './glyphs'
import { useWriting } from './writing'

export type { IconName }

const POINTS_FORWARD_OR_BACK: readonly IconName[] = [
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'forward-step',
  'right-from-bracket',
]

interface IconProps {
  name: IconName
  color?: ColorRole
  size?: number
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  color = 'ink',
  size = 16,
}: IconProps): ReactElement {
  const mirrored = useWriting().dir === 'rtl' && POINTS_FORWARD_OR_BACK.includes(name)
  return <Glyph name={name} color={color} size={size} mirrored={mirrored} />
})
