import type { LanguagePair } from '@vocab/core'
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { createPairCopy } from './pairCopy'

declare const self: ServiceWorkerGlobalScope
/** scripts/buildServiceWorker.ts fills these in. */
declare const APP_FILES: PrecacheEntry[]
declare const LANGUAGE_FILES: string[]

const pairCopy = createPairCopy(LANGUAGE_FILES)

precacheAndRoute(APP_FILES)
registerRoute(({ url }) => LANGUAGE_FILES.includes(url.pathname), pairCopy.respond)
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/health$/] }),
)

// Nothing skips waiting: a new version takes over once every tab is closed, never under a session.
self.addEventListener('install', (event) =>
  event.waitUntil(pairCopy.install({ isUpdate: self.registration.active !== null })),
)
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([pairCopy.dropOtherVersions(), self.clients.claim()])),
)
self.addEventListener('message', (event) =>
  event.waitUntil(pairCopy.follow(event.data as LanguagePair | null)),
)
