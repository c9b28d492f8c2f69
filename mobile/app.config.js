require('tsx/cjs')
const { palettes } = require('../packages/theme/src')
const { version } = require('../package.json')
const buildSettings = require('./buildSettings')

const APP_ID = process.env.APP_ID ?? 'app.vocabularypractice.mobile'

module.exports = {
  name: 'Vocabulary Flashcard Practice',
  slug: 'vocabulary-flashcard-practice',
  version,
  // Google sends a phone's sign-in back to a scheme named after the app id.
  scheme: ['vocabularypractice', APP_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: 'Vocabulary', RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    softwareKeyboardLayoutMode: 'resize',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light['primary-bright'],
    },
    // Expo's template asks for these. The app needs only the network and vibration.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: palettes.light.page },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withBackupRules',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: buildSettings,
}
