import { typeScale } from '@vocab/theme'
import { memo, use, type ReactElement } from 'react'
import type { TextProps } from 'react-native'
import { fitType } from './fittedType'
import { scaledType, TextScaleContext } from './LimitTextScale'
import { Span } from './primitives'
import { useWriting, writingStyle, type Writing } from './writing'

const KINDS = {
  display: ['2xl', 'text-2xl font-black'],
  title: ['xl', 'text-xl font-black'],
  heading: ['lg', 'text-lg font-black'],
  strong: ['md', 'text-md font-extrabold'],
  body: ['md', 'text-md font-medium'],
  note: ['sm', 'text-sm font-semibold'],
  caption: ['xs', 'text-xs font-extrabold'],
  fine: ['xs', 'text-xs font-medium'],
} as const

const COLORS = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  surface: 'text-surface',
  'on-fill': 'text-on-fill',
  primary: 'text-primary',
  'primary-ink': 'text-primary-ink',
  'select-ink': 'text-select-ink',
  'danger-ink': 'text-danger-ink',
  'amber-ink': 'text-amber-ink',
}

export type InkColor = keyof typeof COLORS

export interface LabelProps extends TextProps {
  kind?: keyof typeof KINDS
  color?: InkColor
  /** For text that is not in the interface's language. */
  writing?: Writing
  /** Shrinks the type where this text's longest word would not fit the column, less `margins`. */
  fits?: string
  margins?: number
}

const EMS_PER_HEAVY_LETTER = 0.64
const CARD_MARGINS = 72
const SQUARE_LETTER = /[\u2E80-\uD7FF\uFF00-\uFFEF]/g
const WORD = /[^\s-]+/g
/** The interface's Chinese and Japanese sentences have no spaces, and may break anywhere. */
const WORD_IN_SENTENCE = /[^\s\-\u2E80-\u9FFF\uFF00-\uFFEF]+/g

function emsOf(word: string): number {
  const squares = word.match(SQUARE_LETTER)?.length ?? 0
  return squares + (word.length - squares) * EMS_PER_HEAVY_LETTER
}

const longestWordEms = (text: string, isTerm: boolean): number =>
  Math.max(1, ...(text.match(isTerm ? WORD : WORD_IN_SENTENCE) ?? []).map(emsOf))

export const Label = memo(function Label(props: LabelProps): ReactElement {
  const ownWriting = useWriting()
  const { kind = 'body', color = 'ink', writing = ownWriting, className = '', ...rest } = props
  const { fits, margins = CARD_MARGINS, ...text } = rest
  const [size, kindClass] = KINDS[kind]
  const limitedScale = use(TextScaleContext)
  const sizeStyle = limitedScale
    ? scaledType(typeScale[size], limitedScale)
    : fits && fitType(typeScale[size][0], longestWordEms(fits, writing !== ownWriting), margins)
  const style = writingStyle(writing)
  return (
    <Span
      {...writing}
      accessibilityLanguage={writing.lang}
      style={sizeStyle ? { ...style, ...sizeStyle } : style}
      className={`max-w-full shrink ${kindClass} ${COLORS[color]} ${className}`}
      {...text}
    />
  )
})
