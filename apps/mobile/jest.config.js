const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = '@formatjs|@shopify/flash-list|gifted-charts-core|lucide-react-native|uuid';

function createProject(platform, testNamePattern) {
  // Unlike the default preset, a platform's preset does not supply Expo's Babel configuration.
  const [transformerName, babelOptions] = transform[SOURCE_PATTERN];
  const transformer = [transformerName, { ...babelOptions, caller: { ...babelOptions.caller, platform } }];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/__tests__/${testNamePattern}.test.{ts,tsx}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/nativeMocks.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // One per platform; on two cores, the default would run them one after the other.
  maxWorkers: 2,
  projects: [createProject('ios', '*'), createProject('android', '{app,*Adapters}')],
};
