import { useEffect } from 'react'
import type { UseLengthLimit } from './useLengthLimit'

/** The browser lays pasted text out before it reports the change, so this cannot wait for that. */
export const useLengthLimit: UseLengthLimit = (field, limit, onChangeText) => {
  useEffect(() => {
    const input = field.current as unknown as HTMLInputElement | null
    if (!input || !limit) return
    const refuseLong = (event: InputEvent): void => {
      if (!event.data || input.value.length + event.data.length <= limit.length) return
      event.preventDefault()
      limit.onRefused()
    }
    input.addEventListener('beforeinput', refuseLong)
    return () => input.removeEventListener('beforeinput', refuseLong)
  }, [field, limit])
  return onChangeText
}
