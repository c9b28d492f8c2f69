import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native'
import { Box } from './primitives'

/** A part that screen readers read out when it changes. iOS has no live regions and is told `says`. */
export function LiveRegion({ says, ...props }: ViewProps & { says: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'ios' || says === '') return
    AccessibilityInfo.announceForAccessibilityWithOptions(says, { queue: true })
  }, [says])
  // Android removes a view that only lays out, and the live region with it.
  return <Box aria-live="polite" collapsable={false} {...props} />
}
