import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native'

/** A part that screen readers read out when it changes. iOS has no live regions and is told `says`. */
export function Spoken({ says, ...props }: ViewProps & { says: string }): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'ios' || says === '') return
    AccessibilityInfo.announceForAccessibilityWithOptions(says, { queue: true })
  }, [says])
  return <View aria-live="polite" {...props} />
}
