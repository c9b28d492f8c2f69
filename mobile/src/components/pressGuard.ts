import { createContext, use, useLayoutEffect } from 'react'

/** Long enough to outlast a double tap, and shorter than it takes to read anything. */
export const HOLD_MS = 350
/** Nothing warns of a change that comes by itself, so a tap meant for what was there comes later. */
export const HOLD_AFTER_SURPRISE_MS = 700

/** Keys and steppers are held only while the whole screen is new. */
export type Hold = 'buttons' | 'everything'

/** Keeps presses from acting on what the learner has not had time to see. */
export interface PressGuard {
  hold(what: Hold, ms?: number): void
  allows(isInstant: boolean): boolean
}

export function createPressGuard(onChange?: (held: Hold | null) => void): PressGuard {
  const holds = new Set<{ what: Hold }>()
  const strongest = (): Hold | null =>
    [...holds].some(({ what }) => what === 'everything')
      ? 'everything'
      : holds.size > 0
        ? 'buttons'
        : null
  return {
    hold(what, ms = HOLD_MS) {
      const hold = { what }
      holds.add(hold)
      onChange?.(strongest())
      setTimeout(() => {
        holds.delete(hold)
        onChange?.(strongest())
      }, ms)
    },
    allows: (isInstant) => strongest() === null || (isInstant && strongest() === 'buttons'),
  }
}

export const PressGuardContext = createContext<PressGuard | null>(null)

export const usePressGuard = (): PressGuard | null => use(PressGuardContext)

/** Holds presses when the caller appears or goes, and whenever `scene` changes. */
export function useHoldOnChange(what: Hold, scene?: unknown): void {
  const guard = usePressGuard()
  useLayoutEffect(() => guard?.hold(what), [guard, what, scene])
  useLayoutEffect(() => () => guard?.hold(what), [guard, what])
}
