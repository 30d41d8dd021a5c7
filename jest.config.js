const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SERVICE_TESTS = '<rootDir>/src/services/**/*.test.ts?(x)';

function createProject(displayName, preset, options) {
  return {
    displayName,
    preset,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify/flash-list|'),
    ),
    ...options,
  };
}

module.exports = {
  testTimeout: 120_000,
  // A worker's heap otherwise grows to 2 GB, and freeing it outlasts the 500 ms that Jest gives a
  // worker to exit.
  workerIdleMemoryLimit: '500MB',
  projects: [
    createProject('app', 'jest-expo', {
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/src/tests/setup.ts'],
    }),
    createProject('ios', 'jest-expo/ios', { testMatch: [SERVICE_TESTS] }),
    createProject('android', 'jest-expo/android', { testMatch: [SERVICE_TESTS] }),
  ],
};
