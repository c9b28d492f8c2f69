import type { ReactElement, ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'
import type { Writing } from './writing'

interface BannerProps {
  icon: IconName
  title: string
  titleWriting?: Writing
  subtitle?: string
  children?: ReactNode
}

export function Banner({
  icon,
  title,
  titleWriting,
  subtitle,
  children,
}: BannerProps): ReactElement {
  return (
    <Box className="gap-4 overflow-hidden rounded-lg border-b-[5px] border-primary-edge bg-primary p-4">
      <Box className="absolute -top-12 end-0 h-32 w-32 rounded-pill bg-surface opacity-20" />
      <Box className="absolute -bottom-16 start-0 h-24 w-24 rounded-pill bg-surface opacity-20" />
      <Box className="flex-row items-center gap-3">
        <Box className="h-14 w-14 items-center justify-center rounded-md bg-surface">
          <Icon name={icon} color="primary-ink" size={24} />
        </Box>
        <Box className="flex-1 items-start">
          <Label
            kind="title"
            color="on-primary"
            writing={titleWriting}
            role="heading"
            aria-level={1}
          >
            {title}
          </Label>
          {subtitle !== undefined && (
            <Label kind="note" color="on-primary">
              {subtitle}
            </Label>
          )}
        </Box>
      </Box>
      {children}
    </Box>
  )
}
