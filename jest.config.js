const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  'p-timeout',
  'quick-lru',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro also loads this package from its source.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
};

const nativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
};

module.exports = {
  // A cold transform cache delays the first render by up to a minute.
  testTimeout: 180_000,
  projects: [
    { ...sharedConfig, displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    { ...nativeConfig, preset: 'jest-expo/ios', testMatch: ['<rootDir>/test/**/*.test.tsx'] },
    {
      ...nativeConfig,
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/test/{acceptance,services}/**/*.test.tsx',
        '<rootDir>/test/**/*.test.android.tsx',
      ],
    },
  ],
};
