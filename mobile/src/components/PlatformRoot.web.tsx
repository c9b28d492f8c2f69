import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { createPressGuard, PressGuardContext, type Hold } from './pressGuard'
import { usePalette } from './usePalette'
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
  const { page } = usePalette()
  const [guard] = useState(() => createPressGuard(showHold))
  useEffect(() => void Object.assign(document.documentElement, writing), [writing])
  useEffect(
    () => document.querySelector('meta[name=theme-color]')?.setAttribute('content', page),
    [page],
  )
  useEffect(() => {
    window.addEventListener('keydown', dropRepeatedEnter, true)
    return () => window.removeEventListener('keydown', dropRepeatedEnter, true)
  }, [])
  return <PressGuardContext value={guard}>{children}</PressGuardContext>
}
