import { memo, type ReactElement } from 'react'
import type { TextProps } from 'react-native'
import { Span } from './primitives'
import { useWriting, writingStyle, type Writing } from './writing'

const KINDS = {
  display: 'text-2xl font-black',
  title: 'text-xl font-black',
  heading: 'text-lg font-black',
  strong: 'text-md font-extrabold',
  body: 'text-md font-medium',
  note: 'text-sm font-semibold',
  caption: 'text-xs font-extrabold',
}

const COLORS = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  surface: 'text-surface',
  'on-primary': 'text-on-primary',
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
}

export const Label = memo(function Label(props: LabelProps): ReactElement {
  const ownWriting = useWriting()
  const { kind = 'body', color = 'ink', writing = ownWriting, className = '', ...text } = props
  return (
    <Span
      {...writing}
      accessibilityLanguage={writing.lang}
      style={writingStyle(writing)}
      className={`max-w-full shrink ${KINDS[kind]} ${COLORS[color]} ${className}`}
      {...text}
    />
  )
})
