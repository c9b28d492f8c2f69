import { AppState } from 'react-native'

export interface LifecycleHandlers {
  /** The app may be killed after this, with no further warning. */
  onLeave(): void
  /** Time, the network or the stored data may have changed while the app was not looking. */
  onReturn(): void
}

export function watchLifecycle({ onLeave, onReturn }: LifecycleHandlers): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? onReturn() : onLeave(),
  )
  return () => subscription.remove()
}
