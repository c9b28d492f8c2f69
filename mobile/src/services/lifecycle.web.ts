import type { LifecycleHandlers } from './lifecycle'

export function watchLifecycle({ onLeave, onReturn }: LifecycleHandlers): () => void {
  const watching = new AbortController()
  const { signal } = watching
  const onVisibility = (): void => (document.hidden ? onLeave() : onReturn())
  document.addEventListener('visibilitychange', onVisibility, { signal })
  for (const event of ['pagehide', 'blur']) window.addEventListener(event, onLeave, { signal })
  for (const event of ['storage', 'online']) window.addEventListener(event, onReturn, { signal })
  return () => watching.abort()
}
