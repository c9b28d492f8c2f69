import { Navigator, TabRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { Scenes } from './Scenes'
import { TabBar } from './TabBar'

function CurrentTabBar(): ReactElement {
  const { state, navigation } = Navigator.useContext()
  return <TabBar state={state} navigation={navigation} />
}

export function TabsLayout(): ReactElement {
  return (
    <Navigator router={TabRouter}>
      <Scenes areLazy />
      <CurrentTabBar />
    </Navigator>
  )
}
