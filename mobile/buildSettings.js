const { env } = process

const provider = (clientIds, issuer) =>
  Object.values(clientIds).some(Boolean) ? { clientIds, issuer } : undefined

/** What a build takes from its environment. docs/shipping.md explains each setting. */
module.exports = {
  apiUrl: env.API_URL,
  developmentApiPort: env.DEVELOPMENT_API_PORT,
  billing: env.BILLING,
  providers: {
    google: provider(
      {
        web: env.GOOGLE_WEB_CLIENT_ID,
        ios: env.GOOGLE_IOS_CLIENT_ID,
        android: env.GOOGLE_ANDROID_CLIENT_ID,
      },
      env.GOOGLE_ISSUER ?? 'https://accounts.google.com',
    ),
    apple: provider(
      { web: env.APPLE_CLIENT_ID, ios: env.APPLE_CLIENT_ID, android: env.APPLE_CLIENT_ID },
      env.APPLE_ISSUER ?? 'https://appleid.apple.com',
    ),
  },
}
