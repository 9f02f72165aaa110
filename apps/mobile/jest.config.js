const preset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeMocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  // Adds the dependencies that ship only ES modules to those that the preset transforms.
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@formatjs|@shopify/flash-list|gifted-charts-core|lucide-react-native|uuid|'),
  ),
};
