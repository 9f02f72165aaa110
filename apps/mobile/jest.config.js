const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeMocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  // Many dependencies ship only ES modules or Flow source.
  transformIgnorePatterns: [
    '/node_modules/(@babel|@formatjs|@react-native/babel-preset|date-fns|zod|react|react-test-renderer|fast-check)/',
  ],
};
