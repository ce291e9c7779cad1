// Packages that ship only ES modules or Flow, or whose React Native build does.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/package.json', '<rootDir>/server/package.json'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The React Native build needs XMLHttpRequest, which Jest's environment lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeModuleMocks.js', '<rootDir>/tests/support/testSetup.ts'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.js',
  testTimeout: 120_000,
  // A worker grows with each test file. Near 2 GB it takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/tests/acceptance/*.test.{ts,tsx}']),
  ],
};
