/** Browsers offer service workers only over HTTPS and on localhost. */
export function keepOfflineCopy(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined)
}
