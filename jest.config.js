const phone = (displayName, platform, project) => ({
  preset: `jest-expo/${platform}`,
  displayName,
  rootDir: 'mobile',
  setupFiles: ['<rootDir>/tests/support/nativeModules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns,
  ...project,
})

const screens = (platform) =>
  phone(platform, platform, {
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setUp.ts'],
    transform: { '\\.css$': ['<rootDir>/tests/support/phone/compileStyles.js', { platform }] },
  })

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
    phone('stores', 'ios', { testMatch: ['<rootDir>/tests/*.test.ts'] }),
    screens('ios'),
    screens('android'),
  ],
}
