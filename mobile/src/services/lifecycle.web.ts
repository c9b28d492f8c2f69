import type { LifecycleHandlers } from './lifecycle'

export function watchLifecycle({ onLeave, onReturn }: LifecycleHandlers): () => void {
  const watching = new AbortController()
  const { signal } = watching
  const onVisibility = (): void => (document.hidden ? onLeave() : onReturn())
  document.addEventListener('visibilitychange', onVisibility, { signal })
  for (const event of ['pagehide', 'blur']) window.addEventListener(event, onLeave, { signal })
  window.addEventListener('online', onReturn, { signal })
  return () => watching.abort()
}
