import { typeScale } from '@vocab/theme'
import { memo, type ReactElement } from 'react'
import type { TextProps, TextStyle } from 'react-native'
import { fitType } from './fittedType'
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
/** Chinese and Japanese may break anywhere. */
const WORD = /[^\s\-\u2E80-\u9FFF\uFF00-\uFFEF]+/g

function fittedStyle(text: string, size: number, margins: number): TextStyle | undefined {
  const longest = Math.max(1, ...(text.match(WORD) ?? []).map(({ length }) => length))
  return fitType(size, longest * EMS_PER_HEAVY_LETTER, margins)
}

export const Label = memo(function Label(props: LabelProps): ReactElement {
  const ownWriting = useWriting()
  const { kind = 'body', color = 'ink', writing = ownWriting, className = '', ...rest } = props
  const { fits, margins = CARD_MARGINS, ...text } = rest
  const [size, kindClass] = KINDS[kind]
  const style = writingStyle(writing)
  return (
    <Span
      {...writing}
      accessibilityLanguage={writing.lang}
      style={fits ? { ...style, ...fittedStyle(fits, typeScale[size][0], margins) } : style}
      className={`max-w-full shrink ${kindClass} ${COLORS[color]} ${className}`}
      {...text}
    />
  )
})
