import type { ReactElement, ReactNode } from 'react'
import { Icon, type IconName } from './Icon'
import { Label } from './Label'
import { Box } from './primitives'

interface BannerProps {
  icon: IconName
  title: string
  subtitle?: string
  /** Small words above the title. */
  eyebrow?: string
  titleTestID?: string
  children?: ReactNode
}

const BESIDE_THE_TITLE = 128

export function Banner(props: BannerProps): ReactElement {
  const { icon, title, subtitle, eyebrow, titleTestID, children } = props
  return (
    <Box className="gap-3 overflow-hidden rounded-lg border-b-[5px] border-primary-edge bg-primary p-4">
      <Box className="absolute -end-6 -top-16 h-40 w-40 rounded-pill bg-primary-edge opacity-30" />
      <Box className="absolute -bottom-16 -start-4 h-32 w-32 rounded-pill bg-primary-edge opacity-30" />
      <Box className="flex-row items-center gap-3">
        <Box className="h-12 w-12 items-center justify-center rounded-md bg-on-fill">
          <Icon name={icon} color="primary" size={22} />
        </Box>
        <Box className="flex-1 items-start">
          {eyebrow !== undefined && (
            <Label kind="caption" color="on-fill">
              {eyebrow}
            </Label>
          )}
          <Label
            kind="title"
            color="on-fill"
            role="heading"
            aria-level={1}
            testID={titleTestID}
            fits={title}
            margins={BESIDE_THE_TITLE}
          >
            {title}
          </Label>
          {subtitle !== undefined && (
            <Label kind="note" color="on-fill">
              {subtitle}
            </Label>
          )}
        </Box>
      </Box>
      {children}
    </Box>
  )
}
