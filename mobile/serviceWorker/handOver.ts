declare const self: ServiceWorkerGlobalScope

export const TAKE_OVER = 'take-over'

/**
 * For a tab that asks for a language of a version that the server no longer has. It could never get
 * it, not even by a reload. Any other tab may be in a session, so the tab must be the only one.
 */
export async function handOverToNextVersion(): Promise<void> {
  const { registration, clients } = self
  await registration.update()
  if ((await clients.matchAll()).length > 1) return
  ;(registration.installing ?? registration.waiting)?.postMessage(TAKE_OVER)
}

/** A worker has a tab before it claims any only if that tab was handed over. */
export async function adoptTabs(): Promise<void> {
  const handedOver = await self.clients.matchAll({ type: 'window' })
  await self.clients.claim()
  // Not awaited, since a navigation waits for the end of activation.
  for (const tab of handedOver) void tab.navigate(tab.url)
}
