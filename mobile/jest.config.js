const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@maplibre',
  '@bugsnag',
];

/** It runs the queue against a real server that fails, and waits out the retries. */
const SOAK = '<rootDir>/test/standin/';

const PROJECTS = [
  { displayName: 'ios', preset: 'jest-expo/ios', testPathIgnorePatterns: [SOAK] },
  { displayName: 'android', preset: 'jest-expo/android' },
];

module.exports = {
  maxWorkers: process.env.TEST_WORKERS ?? '100%',
  // With an empty cache, the first test of a file also compiles much of React Native.
  testTimeout: 120_000,
  projects: PROJECTS.map((project) => ({
    ...project,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js', '<rootDir>/test/support/native.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/no-styles.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
