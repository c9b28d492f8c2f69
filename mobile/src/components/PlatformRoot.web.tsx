import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { createPointerShield } from './pointerShield'
import { createPressGuard, PressGuardContext } from './pressGuard'
import { useWriting } from './writing'

function dropRepeatedEnter(event: KeyboardEvent): void {
  if (!event.repeat || event.key !== 'Enter') return
  event.preventDefault()
  event.stopPropagation()
}

/** It leaves out the phone's keyboard root, which would bring Reanimated. */
export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  const writing = useWriting()
  const [shield] = useState(createPointerShield)
  const [guard] = useState(() => createPressGuard(shield.setHeld))
  useEffect(() => shield.watch(), [shield])
  // Before the paint, since a change of language or direction lays the whole page out again.
  useLayoutEffect(() => void Object.assign(document.documentElement, writing), [writing])
  useEffect(() => {
    window.addEventListener('keydown', dropRepeatedEnter, true)
    return () => window.removeEventListener('keydown', dropRepeatedEnter, true)
  }, [])
  return <PressGuardContext value={guard}>{children}</PressGuardContext>
}
