import { useEffect, useRef, type ReactElement } from 'react'
import type { KeyProps } from './keyboard'

// prettier-ignore
const EVENTS = [
  'pointerdown', 'pointerup', 'pointerout', 'pointercancel', 'click', 'contextmenu', 'pointerover',
  'pointermove', 'gotpointercapture', 'lostpointercapture', 'touchstart', 'touchmove', 'touchend',
  'mouseover', 'mouseout', 'mousemove',
]

const keysOnScreen = new WeakMap<EventTarget, Pick<KeyProps, 'value' | 'onDown' | 'onUp'>>()

/** Takes a key's events before React does, which would walk the whole tree for each. */
function takeKeyEvent(event: Event): void {
  const key = event.target && keysOnScreen.get(event.target)
  if (!key) return
  event.stopPropagation()
  const { type, button, detail } = event as PointerEvent
  // So that the field keeps the focus, and a held key opens no menu.
  if (type === 'pointerdown' || type === 'contextmenu') event.preventDefault()
  // A click with no pointer comes from a keyboard or a screen reader.
  const isClickAlone = type === 'click' && detail === 0
  if (isClickAlone || (type === 'pointerdown' && button === 0)) key.onDown(key.value)
  if (isClickAlone || ['pointerup', 'pointerout', 'pointercancel'].includes(type)) key.onUp?.()
}

export function Key(props: KeyProps): ReactElement {
  const { value, label, testID, className, marks, onDown, onUp, children } = props
  const ref = useRef<HTMLButtonElement>(null)

  useEffect(
    () => marks.onMark(value, (isMarked) => ref.current?.toggleAttribute('data-next', isMarked)),
    [marks, value],
  )
  useEffect(() => void (ref.current && keysOnScreen.set(ref.current, { value, onDown, onUp })))
  // All keys come and go together, and a listener that is added again is still one.
  useEffect(() => {
    for (const name of EVENTS) window.addEventListener(name, takeKeyEvent, true)
    return () => EVENTS.forEach((name) => window.removeEventListener(name, takeKeyEvent, true))
  }, [])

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
