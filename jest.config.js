const moduleNameMapper = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(core|data|features|lib|ports|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
};

const nodeProject = { moduleNameMapper, testEnvironment: 'node' };

const nativeProject = { moduleNameMapper, resolver: 'react-native-worklets/jest/resolver.js' };

/** Runs the release entry on the model of one phone, resolving `.<platform>.ts` files as Metro does. */
function createPhoneProject(platform, otherPlatform) {
  return {
    ...nodeProject,
    displayName: platform,
    globals: { PHONE_PLATFORM: platform },
    // Global lookups are slow in Jest's sandbox, and the simulated nights make millions.
    sandboxInjectedGlobals: [
      'Array',
      'Date',
      'Map',
      'Math',
      'Number',
      'Object',
      'Promise',
      'Symbol',
    ],
    moduleFileExtensions: [`${platform}.ts`, 'ts', 'tsx', 'js', 'json'],
    // Babel routes EXPO_PUBLIC_ variables through an ES module in this package.
    transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    testMatch: ['<rootDir>/test/phone/**/*.test.ts'],
    testPathIgnorePatterns: [`<rootDir>/test/phone/${otherPlatform}/`],
  };
}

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
      testMatch: ['<rootDir>/{server,test/backend,test/sync}/**/*.test.ts'],
    },
    {
      ...nativeProject,
      displayName: 'screens',
      preset: 'jest-expo',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/src/{features,ui,lib}/**/*.test.{ts,tsx}'],
    },
    createPhoneProject('android', 'ios'),
    createPhoneProject('ios', 'android'),
    {
      ...nodeProject,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/**/*.test.ts'],
    },
  ],
};
