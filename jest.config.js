const { availableParallelism } = require('node:os');

const sharedSettings = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
};

/** Packages whose React Native entry point is untranspiled. A name matches as a prefix. */
const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    ...sharedSettings,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/phoneSetup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // jest-expo stubs fetch and has no XMLHttpRequest; the Node build of axios needs neither.
      '^axios$': require.resolve('axios'),
      // The icons' React Native entry points are .mjs files, which Jest does not transform.
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The default is one worker on 2 cores. Each worker needs up to 1.5 GB.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
  // The first test of a file also loads and transforms React Native's modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedSettings,
      displayName: 'node',
      preset: 'jest-expo/node',
      testMatch: ['**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
