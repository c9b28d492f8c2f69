import createIconSet from '@expo/vector-icons/createIconSet'
import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf'
import { colors, type ColorRole } from '@vocab/theme'
import { memo, type ReactElement } from 'react'
import { Box } from './primitives'
import { useWriting } from './writing'

// The ready-made FontAwesome 6 set brings three fonts and two thousand names into start-up.
const GLYPHS = {
  'arrow-right': 0xf061,
  'book-open': 0xf518,
  bullseye: 0xf140,
  'chart-simple': 0xe473,
  check: 0xf00c,
  'chevron-left': 0xf053,
  'chevron-right': 0xf054,
  'circle-check': 0xf058,
  'circle-info': 0xf05a,
  clone: 0xf24d,
  crown: 0xf521,
  eye: 0xf06e,
  fire: 0xf06d,
  'flag-checkered': 0xf11e,
  'forward-step': 0xf051,
  gear: 0xf013,
  'graduation-cap': 0xf19d,
  house: 0xf015,
  language: 0xf1ab,
  'layer-group': 0xf5fd,
  lightbulb: 0xf0eb,
  'list-check': 0xf0ae,
  lock: 0xf023,
  'magnifying-glass': 0xf002,
  minus: 0xf068,
  pen: 0xf304,
  play: 0xf04b,
  plus: 0x2b,
  'right-from-bracket': 0xf2f5,
  'rotate-left': 0xf2ea,
  sliders: 0xf1de,
  'spell-check': 0xf891,
  star: 0xf005,
  trash: 0xf1f8,
  'triangle-exclamation': 0xf071,
  trophy: 0xf091,
  user: 0xf007,
  xmark: 0xf00d,
}

export type IconName = keyof typeof GLYPHS

const Glyph = createIconSet(GLYPHS, 'FontAwesome6Solid', solidFont)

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
  return (
    <Box
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size * 1.25,
        height: size * 1.25,
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    >
      <Glyph name={name} color={colors[color]} size={size} />
    </Box>
  )
})
