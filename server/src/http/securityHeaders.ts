import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { DEFAULT_ISSUERS, type Settings } from '../settings'

// Google's token endpoint is not at its issuer's origin.
const GOOGLE_TOKEN_ORIGIN = 'https://oauth2.googleapis.com'

export function securityHeaders({ providers, apiOrigin }: Settings): RequestHandler {
  const issuerOrigins = Object.values(providers).flatMap(({ issuer }) => [
    new URL(issuer).origin,
    ...(issuer === DEFAULT_ISSUERS.google ? [GOOGLE_TOKEN_ORIGIN] : []),
  ])
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...issuerOrigins, ...(apiOrigin ? [apiOrigin] : [])],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // A phone on the same network loads the app over plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    // The sign-in popup comes back to one of our pages. Any stricter policy on that page, even
    // same-origin-allow-popups, cuts it off from its opener.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
  })
}
