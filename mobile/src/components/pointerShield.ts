import type { Hold } from './pressGuard'

export interface PointerShield {
  setHeld(held: Hold | null): void
  /** Follows the learner's input until it is stopped. */
  watch(): () => void
}

/**
 * The style sheet lets the pointer pass through what is held, so that it does not even sink. That
 * restyles every button twice, so it waits for a pointer: a typist would pay for it on each answer.
 */
export function createPointerShield(): PointerShield {
  const { dataset } = document.documentElement
  let isPointing = false

  function update(): void {
    const shield = dataset.held === 'everything' || isPointing ? (dataset.held ?? '') : ''
    if (dataset.shield !== shield) dataset.shield = shield
  }

  function noteInput({ type, target }: Event): void {
    const isPointer = type !== 'keydown' && !(target as Element).classList?.contains('key')
    if (isPointer === isPointing) return
    isPointing = isPointer
    update()
  }

  return {
    setHeld(held) {
      if (dataset.held !== (held ?? '')) dataset.held = held ?? ''
      update()
    },
    watch() {
      const watching = new AbortController()
      for (const name of ['pointermove', 'pointerdown', 'keydown']) {
        window.addEventListener(name, noteInput, { capture: true, signal: watching.signal })
      }
      return () => watching.abort()
    },
  }
}
