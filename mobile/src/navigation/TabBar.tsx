import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { Box } from '@/components/primitives'
import { Touch } from '@/components/Touch'
import { useTranslator } from '@/i18n'

const TABS = [
  { route: 'index', name: 'home', icon: 'house' },
  { route: 'words', name: 'words', icon: 'book-open' },
  { route: 'statistics', name: 'statistics', icon: 'chart-simple' },
  { route: 'settings', name: 'settings', icon: 'gear' },
] as const

interface TabBarProps {
  state: { index: number; routes: readonly { name: string }[] }
  navigation: { navigate(route: string): void }
}

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const insets = useSafeAreaInsets()
  const { t } = useTranslator()
  return (
    <Box
      role="tablist"
      className="flex-row border-t-2 border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ route, name, icon }) => {
        const selected = state.routes[state.index]?.name === route
        const color = selected ? 'primary-ink' : 'ink-soft'
        return (
          <Touch
            key={route}
            role="tab"
            aria-selected={selected}
            testID={`tab-${name}`}
            onPress={() => navigation.navigate(route)}
            className="shrink grow items-center gap-0.5 px-0.5 py-2 active:opacity-60"
          >
            <Box
              className={`h-8 w-14 items-center justify-center rounded-md ${selected ? 'bg-primary-tint' : 'bg-surface'}`}
            >
              <Icon name={icon} color={color} size={18} />
            </Box>
            <Label kind="caption" color={color} maxFontSizeMultiplier={1.3} className="text-center">
              {t(`tab.${name}`)}
            </Label>
          </Touch>
        )
      })}
    </Box>
  )
}
