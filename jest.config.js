const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1' };

/** These packages ship Flow, JSX or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/*.test.tsx`),
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...ALIASES,
      // Metro uses this source too. In the CommonJS build, the gesture callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.svg$': '<rootDir>/test/support/SvgImage.ts',
    },
    transformIgnorePatterns,
    setupFiles: ['@shopify/flash-list/jestSetup', 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'],
  };
}

module.exports = {
  // The first test of a run compiles React Native.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: ALIASES,
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/support/setupProperties.ts'],
    },
    createPlatformProject('android', ['acceptance', 'platform', 'screens']),
    createPlatformProject('ios', ['acceptance', 'platform']),
  ],
};
