import { Navigator } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { Box } from '@/components/primitives'

/**
 * A web navigator's screens: the focused one, over those that wait hidden. The stock views set up
 * headers and animations that no screen here has, and measure the page before its first paint.
 */
export function Scenes({ areLazy = false }: { areLazy?: boolean }): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext()
  const focusedKey = state.routes[state.index]?.key
  const [visitedKeys, setVisitedKeys] = useState([focusedKey])
  if (areLazy && !visitedKeys.includes(focusedKey)) setVisitedKeys([...visitedKeys, focusedKey])
  const routes = state.routes.filter(({ key }) => !areLazy || visitedKeys.includes(key))
  return (
    <NavigationContent>
      <Box className="flex-1">
        {routes.map(({ key }) => (
          <Box key={key} className={key === focusedKey ? 'absolute inset-0' : 'hidden'}>
            {descriptors[key]?.render()}
          </Box>
        ))}
      </Box>
    </NavigationContent>
  )
}
