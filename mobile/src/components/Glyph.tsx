import createIconSet from '@expo/vector-icons/createIconSet'
import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf'
import type { ColorRole } from '@vocab/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { GLYPHS, type IconName } from './glyphs'
import { usePalette } from './usePalette'

export interface GlyphProps {
  name: IconName
  color: ColorRole
  size: number
  mirrored: boolean
}

const FontGlyph = createIconSet(GLYPHS, 'FontAwesome6Solid', solidFont)

export function Glyph({ name, color, size, mirrored }: GlyphProps): ReactElement {
  // Always a list: React Native's development check throws on a transform that becomes undefined.
  const transform = [{ scaleX: mirrored ? -1 : 1 }]
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size * 1.25, height: size * 1.25, transform }}
    >
      <FontGlyph name={name} color={usePalette()[color]} size={size} allowFontScaling={false} />
    </View>
  )
}
