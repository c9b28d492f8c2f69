const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: 'mobile',
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx', ...(platform === 'ios' ? [STORES] : [])],
    setupFiles: ['<rootDir>/tests/support/nativeModules.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/empty.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns,
  }
}
const STORES = '<rootDir>/tests/*.test.ts'

module.exports = {
  // With a cold cache, a file's first test waits for Babel to compile the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(packages/*|server)/tests/**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: './mobile/babel.config.js' }] },
      // These ship as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!(jose|koroman)/)'],
    },
    phone('ios'),
    phone('android'),
  ],
}
