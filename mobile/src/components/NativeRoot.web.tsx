import { useEffect, type PropsWithChildren, type ReactNode } from 'react'
import { useWriting } from './writing'

/** The phone's gesture and keyboard roots would add 200 KB that a browser has no use for. */
export function NativeRoot({ children }: PropsWithChildren): ReactNode {
  const writing = useWriting()
  useEffect(() => void Object.assign(document.documentElement, writing), [writing])
  return children
}
