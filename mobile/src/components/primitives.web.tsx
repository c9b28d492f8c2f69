import type { HTMLAttributes, ReactElement } from 'react'

// Bare elements. react-native-web runs half a dozen hooks and a style compiler for every View and
// Text, which is most of what a verdict or a search key would cost.

interface PrimitiveProps extends HTMLAttributes<HTMLElement> {
  testID?: string
  accessible?: boolean
  accessibilityLanguage?: string
  maxFontSizeMultiplier?: number
  numberOfLines?: 2
}

/* eslint-disable @typescript-eslint/no-unused-vars -- the phone's props must not reach the DOM */

export function Box({
  testID,
  className = '',
  accessible,
  ...props
}: PrimitiveProps): ReactElement {
  return <div data-testid={testID} className={`box ${className}`} {...props} />
}

export function Span(all: PrimitiveProps): ReactElement {
  const {
    testID,
    className = '',
    numberOfLines,
    accessibilityLanguage,
    maxFontSizeMultiplier,
    ...props
  } = all
  const clamp = numberOfLines ? 'line-clamp-2' : ''
  return <span data-testid={testID} className={`span ${clamp} ${className}`} {...props} />
}
