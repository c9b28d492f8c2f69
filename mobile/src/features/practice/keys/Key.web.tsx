import { useEffect, useRef, type ReactElement } from 'react'
import type { KeyProps } from './keyboard'

/** It takes its events before React does, which would walk the whole tree for each. */
export function Key(props: KeyProps): ReactElement {
  const { value, label, testID, className, marks, onDown, onUp, children } = props
  const ref = useRef<HTMLButtonElement>(null)

  useEffect(
    () => marks.onMark(value, (isMarked) => ref.current?.toggleAttribute('data-next', isMarked)),
    [marks, value],
  )
  useEffect(() => {
    const mounted = new AbortController()
    function on(name: string, handle?: (event: PointerEvent) => void): void {
      const listener = (event: Event): void => {
        // The field keeps the focus.
        event.preventDefault()
        event.stopPropagation()
        handle?.(event as PointerEvent)
      }
      ref.current?.addEventListener(name, listener, { signal: mounted.signal })
    }
    on('pointerdown', ({ button }) => button === 0 && onDown(value))
    for (const name of ['pointerup', 'pointerleave', 'pointercancel']) on(name, onUp)
    on('contextmenu')
    // A click with no pointer comes from a keyboard or a screen reader.
    on('click', ({ detail }) => detail === 0 && (onDown(value), onUp?.()))
    return () => mounted.abort()
  }, [value, onDown, onUp])

  return (
    <button
      ref={ref}
      type="button"
      tabIndex={-1}
      aria-label={label}
      data-testid={testID}
      className={`box instant key ${className}`}
    >
      {children}
    </button>
  )
}
