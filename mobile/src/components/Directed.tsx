import type { ReactElement } from 'react'
import { Platform, View, type ViewProps } from 'react-native'

/** Lays its children out in the given direction, with no restart. */
export function Directed({ dir, ...props }: ViewProps & { dir: 'ltr' | 'rtl' }): ReactElement {
  return (
    <View dir={dir} style={Platform.OS === 'web' ? undefined : { direction: dir }} {...props} />
  )
}
