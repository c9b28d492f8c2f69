import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf'
import type { ReactElement } from 'react'
import type { GlyphProps } from './Glyph'
import { GLYPHS } from './glyphs'

const FONT_FACE = `@font-face{font-family:icons;font-display:block;src:url(${solidFont})}`

/** One element, whose letter is drawn by CSS, so that it is no part of any label's text. */
export function Glyph({ name, color, size, mirrored }: GlyphProps): ReactElement {
  return (
    <>
      <style href="icons" precedence="default">
        {FONT_FACE}
      </style>
      <span
        aria-hidden
        className="glyph"
        data-glyph={String.fromCodePoint(GLYPHS[name])}
        style={{
          fontSize: size,
          color: `var(--color-${color})`,
          transform: mirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    </>
  )
}
