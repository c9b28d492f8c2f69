import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AboveKeyboard } from './AboveKeyboard'
import { useHoldOnChange } from './pressGuard'
import { Box } from './primitives'

interface PageProps {
  header?: ReactNode
  footer?: ReactNode
  /** For a page that lays itself out, or holds a list that scrolls by itself. */
  fixed?: boolean
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean
  testID?: string
  children: ReactNode
}

export function Page({ header, footer, fixed, inTabs, testID, children }: PageProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  useHoldOnChange('everything', useIsFocused())
  return (
    <Box testID={testID} className="flex-1 bg-page" style={{ paddingBottom: inTabs ? 0 : bottom }}>
      <AboveKeyboard>
        {header}
        {fixed ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-4 p-4"
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <Box className="gap-2 border-t-2 border-line bg-surface px-4 py-3">{footer}</Box>
        )}
      </AboveKeyboard>
    </Box>
  )
}
