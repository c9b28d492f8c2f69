import type { HTMLAttributes, ReactElement } from 'react'

// Bare elements. react-native-web runs half a dozen hooks and a style compiler for every View and
// Text, which is most of what a verdict or a search key would cost.

interface PrimitiveProps extends HTMLAttributes<HTMLElement> {
  testID?: string
  accessible?: boolean
  collapsable?: boolean
  accessibilityLanguage?: string
  /** Only captions set it, in places that cannot grow. */
  maxFontSizeMultiplier?: number
  numberOfLines?: 2
  allowFontScaling?: false
}

/* eslint-disable @typescript-eslint/no-unused-vars -- the phone's props must not reach the DOM */

export function Box({
  testID,
  className = '',
  accessible,
  collapsable,
  ...props
}: PrimitiveProps): ReactElement {
  return <div data-testid={testID} className={`box ${className}`} {...props} />
}

export function Span(all: PrimitiveProps): ReactElement {
  const {
    testID,
    className = '',
    numberOfLines,
    allowFontScaling,
    accessibilityLanguage,
    maxFontSizeMultiplier,
    ...props
  } = all
  const clamp = numberOfLines ? 'line-clamp-2' : ''
  const unscaled = maxFontSizeMultiplier ? 'unscaled' : ''
  return (
    <span data-testid={testID} className={`span ${clamp} ${unscaled} ${className}`} {...props} />
  )
}
