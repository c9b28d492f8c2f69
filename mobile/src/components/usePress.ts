import { useState } from 'react'
import { HOLD_MS, usePressGuard } from './pressGuard'
import type { TouchProps } from './Touch'

interface Press {
  isAllowed(): boolean
  press(): void
  /** Whether this control alone is held. */
  isResting: boolean
}

/**
 * Every press in the app goes through here. A button changes the screen, so it holds all others. A
 * checkbox or switch changes only itself, and a second press on a radio button changes nothing.
 */
export function usePress(props: Pick<TouchProps, 'onPress' | 'role' | 'instant'>): Press {
  const { onPress, role = 'button', instant = false } = props
  const guard = usePressGuard()
  const [isResting, setResting] = useState(false)
  const isAllowed = (): boolean => !isResting && guard?.allows(instant) !== false

  function press(): void {
    if (!isAllowed()) return
    if (role === 'checkbox' || role === 'switch') {
      setResting(true)
      setTimeout(() => setResting(false), HOLD_MS)
    } else if (role === 'button' && !instant) guard?.hold('buttons')
    void onPress()
  }

  return { isAllowed, press, isResting }
}
