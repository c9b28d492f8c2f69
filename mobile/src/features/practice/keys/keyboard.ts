import type { ReactNode } from 'react'

/** Tells each key whether it is the next to press, without rendering anything. */
export interface KeyMarks {
  onMark(key: string, setMarked: (isMarked: boolean) => void): () => void
  mark(key: string | null): void
}

export function createKeyMarks(): KeyMarks {
  const keys = new Map<string, (isMarked: boolean) => void>()
  let marked: string | null = null
  return {
    onMark(key, setMarked) {
      keys.set(key, setMarked)
      setMarked(key === marked)
      return () => keys.delete(key)
    },
    mark(key) {
      if (key === marked) return
      keys.get(marked ?? '')?.(false)
      keys.get(key ?? '')?.(true)
      marked = key
    },
  }
}

export interface KeyProps {
  value: string
  label: string
  testID: string
  className: string
  marks: KeyMarks
  /** It acts as the finger lands, so that overlapping taps of two thumbs all count. */
  onDown(value: string): void
  onUp?(): void
  children: ReactNode
}
