import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import { useWriting } from './writing'

/** The phone's keyboard root would bring Reanimated, which a browser has no use for here. */
export function NativeRoot({ children }: PropsWithChildren): ReactNode {
  const writing = useWriting()
  useEffect(() => void Object.assign(document.documentElement, writing), [writing])
  return children
}
