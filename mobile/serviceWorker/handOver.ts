declare const self: ServiceWorkerGlobalScope

export const TAKE_OVER = 'take-over'
const ASK_AGAIN_MS = 1000
const MAX_ASKS = 60

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS))
const nextWorker = (): ServiceWorker | null =>
  self.registration.installing ?? self.registration.waiting

/**
 * For a tab that asks for a language of a version that the server no longer has. It could never get
 * it, not even by a reload. Any other tab may be in a session, so the tab must be the only one.
 */
export async function handOverToNextVersion(): Promise<void> {
  await self.registration.update()
  // The worker that the update found can show up a moment later.
  await pause()
  if ((await self.clients.matchAll()).length === 1) nextWorker()?.postMessage(TAKE_OVER)
}

/** Chromium drops the request if the old worker gets more work meanwhile, so it is repeated. */
export async function takeOver(): Promise<void> {
  for (let asks = 0; asks < MAX_ASKS; asks += 1) {
    void self.skipWaiting()
    await pause()
    if (!nextWorker()) return
  }
}

/** A worker has a tab before it claims any only if that tab was handed over. */
export async function adoptTabs(): Promise<void> {
  const handedOver = await self.clients.matchAll({ type: 'window' })
  await self.clients.claim()
  // Not awaited, since a navigation waits for the end of activation.
  for (const tab of handedOver) void tab.navigate(tab.url)
}
