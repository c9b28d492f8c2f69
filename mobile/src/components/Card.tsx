import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import { Label } from './Label'
import { Box } from './primitives'

interface CardProps extends ViewProps {
  selected?: boolean
  tight?: boolean
}

export function Card({ selected, tight, className = '', ...props }: CardProps): ReactElement {
  const edge = selected ? 'border-select-edge' : 'border-line'
  const space = tight ? 'gap-0.5 px-3 py-1' : 'gap-3 p-4'
  return (
    <Box
      className={`rounded-lg border-2 border-b-[5px] bg-surface ${edge} ${space} ${className}`}
      {...props}
    />
  )
}

interface SectionProps extends ViewProps {
  title: string
  hint?: string
}

export function Section({ title, hint, children, ...props }: SectionProps): ReactElement {
  return (
    <Box className="max-w-full gap-2" {...props}>
      <Box>
        <Label kind="strong" role="heading" aria-level={2}>
          {title}
        </Label>
        {hint !== undefined && (
          <Label kind="note" color="ink-soft">
            {hint}
          </Label>
        )}
      </Box>
      {children}
    </Box>
  )
}

export function Wrap({ className = '', ...props }: ViewProps): ReactElement {
  return <Box className={`flex-row flex-wrap gap-2 ${className}`} {...props} />
}
