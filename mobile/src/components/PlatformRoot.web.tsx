import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { createPressGuard, PressGuardContext, type Hold } from './pressGuard'
import { useWriting } from './writing'

/** The style sheet lets the pointer pass through what is held, so that it does not even sink. */
function showHold(held: Hold | null): void {
  const { dataset } = document.documentElement
  if (dataset.held !== (held ?? '')) dataset.held = held ?? ''
}

function dropRepeatedEnter(event: KeyboardEvent): void {
  if (!event.repeat || event.key !== 'Enter') return
  event.preventDefault()
  event.stopPropagation()
}

/** It leaves out the phone's keyboard root, which would bring Reanimated. */
export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  const writing = useWriting()
  const [guard] = useState(() => createPressGuard(showHold))
  // Before the paint, since a change of language or direction lays the whole page out again.
  useLayoutEffect(() => void Object.assign(document.documentElement, writing), [writing])
  useEffect(() => {
    window.addEventListener('keydown', dropRepeatedEnter, true)
    return () => window.removeEventListener('keydown', dropRepeatedEnter, true)
  }, [])
  return <PressGuardContext value={guard}>{children}</PressGuardContext>
}
