import type { KeepOfflineCopy } from './offlineCopy'

/** Browsers offer service workers only over HTTPS and on localhost. */
export const keepOfflineCopy: KeepOfflineCopy = async (pair) => {
  if (__DEV__) return
  const registration = await navigator.serviceWorker?.register('/sw.js').catch(() => undefined)
  // A version that waits needs the pair too, as it may take over offline.
  for (const stage of ['active', 'waiting', 'installing'] as const)
    registration?.[stage]?.postMessage(pair)
}
