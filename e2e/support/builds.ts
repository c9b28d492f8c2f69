/** A build has its providers' addresses baked in, so these ports cannot be chosen at run time. */
export const PROVIDER_PORTS = { google: 27611, apple: 27612 }
export const CLIENT_ID = 'test-client'

export const PROVIDER_ISSUERS = {
  GOOGLE_ISSUER: `http://127.0.0.1:${PROVIDER_PORTS.google}`,
  APPLE_ISSUER: `http://127.0.0.1:${PROVIDER_PORTS.apple}`,
}

/** Both are production builds. `release` has no settings; `sandbox` has test billing and providers. */
export const BUILDS = {
  sandbox: {
    dir: 'dist/web-sandbox',
    env: {
      BILLING: 'test',
      GOOGLE_WEB_CLIENT_ID: CLIENT_ID,
      APPLE_CLIENT_ID: CLIENT_ID,
      ...PROVIDER_ISSUERS,
    },
  },
  release: { dir: 'dist/web', env: {} },
}
