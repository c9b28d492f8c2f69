import type { LanguagePair } from '@vocab/core'
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { adoptTabs, handOverToNextVersion, TAKE_OVER, takeOver } from './handOver'
import { createPairCopy } from './pairCopy'

declare const self: ServiceWorkerGlobalScope
/** scripts/buildServiceWorker.ts fills these in. */
declare const APP_FILES: PrecacheEntry[]
declare const LANGUAGE_FILES: string[]

const pairCopy = createPairCopy(LANGUAGE_FILES)

precacheAndRoute(APP_FILES)
registerRoute(
  ({ url }) => LANGUAGE_FILES.includes(url.pathname),
  async ({ request, event }) => {
    const response = (await pairCopy.find(request)) ?? (await fetch(request))
    if (response.status !== 404) return response
    event.waitUntil(handOverToNextVersion())
    // A body that the page never reads would keep this worker busy, and so in charge.
    return Response.error()
  },
)
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/health$/] }),
)

// Unless it is asked to take over, a new version waits until every tab is closed.
self.addEventListener('install', (event) =>
  event.waitUntil(pairCopy.install({ isUpdate: self.registration.active !== null })),
)
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([pairCopy.dropOtherVersions(), adoptTabs()])),
)
self.addEventListener('message', (event) =>
  event.waitUntil(
    event.data === TAKE_OVER ? takeOver() : pairCopy.follow(event.data as LanguagePair | null),
  ),
)
