import type { ReactElement } from 'react'
import { Icon } from '@/components/Icon'
import { Box } from '@/components/primitives'

/** Sits on the corner of the button beside it. */
export function LockBadge(): ReactElement {
  return (
    <Box
      testID="lock"
      className="pointer-events-none absolute -end-1 -top-1 rounded-pill bg-amber p-0.5"
    >
      <Icon name="lock" color="on-amber" size={10} />
    </Box>
  )
}
