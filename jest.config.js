const moduleNameMapper = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(core|data|features|lib|ports|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
};

const nodeProject = { moduleNameMapper, testEnvironment: 'node' };

const nativeProject = { moduleNameMapper, resolver: 'react-native-worklets/jest/resolver.js' };

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src/core,src/data,src/state,dev,scripts,plugins}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,test/backend}/**/*.test.ts'],
    },
    {
      ...nativeProject,
      displayName: 'screens',
      preset: 'jest-expo',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/src/{features,ui,lib}/**/*.test.{ts,tsx}'],
    },
  ],
};
