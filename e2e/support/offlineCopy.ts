import type { Page } from '@playwright/test'

/** The size in bytes of each file that the service worker keeps, by path. */
export const offlineFiles = (page: Page): Promise<Record<string, number>> =>
  page.evaluate(async () => {
    const sizes: Record<string, number> = {}
    for (const name of await caches.keys()) {
      const cache = await caches.open(name)
      for (const request of await cache.keys()) {
        const file = await (await cache.match(request))?.blob()
        sizes[new URL(request.url).pathname] = file?.size ?? 0
      }
    }
    return sizes
  })

export const totalBytes = (files: Record<string, number>): number =>
  Object.values(files).reduce((sum, size) => sum + size, 0)
