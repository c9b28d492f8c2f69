import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import { usePalette } from './usePalette'

interface PlaceholderProps {
  icon: IconName
  title: string
  message?: string
  testID?: string
  /** What to do next. */
  children?: ReactNode
}

/** Stands where content is missing, and says why. */
export function Placeholder({
  icon,
  title,
  message,
  testID,
  children,
}: PlaceholderProps): ReactElement {
  return (
    <Box testID={testID} className="grow justify-center gap-3 p-4">
      <Box className="h-16 w-16 items-center justify-center self-center rounded-lg bg-select-tint">
        <Icon name={icon} color="select-ink" size={24} />
      </Box>
      <Label kind="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Label>
      {message !== undefined && (
        <Label color="ink-soft" className="text-center">
          {message}
        </Label>
      )}
      {children}
    </Box>
  )
}

export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <Box className="flex-1 items-center justify-center gap-3 bg-page">
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        size="large"
        color={usePalette()['primary-bright']}
      />
      <Label aria-hidden color="ink-soft">
        {label}
      </Label>
    </Box>
  )
}
