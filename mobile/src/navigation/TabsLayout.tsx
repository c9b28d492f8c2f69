import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { usePalette } from '@/components/usePalette'
import { TabBar } from './TabBar'

export function TabsLayout(): ReactElement {
  const sceneStyle = { backgroundColor: usePalette().page }
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle }}
      tabBar={(props) => <TabBar {...props} />}
    />
  )
}
