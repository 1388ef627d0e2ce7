const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const LAYERS = ['core', 'ports', 'data', 'state', 'ui', 'features', 'lib'];

const UI_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-native*/**', '@expo/**'];
const EXPO_PACKAGES = ['expo', 'expo-*'];
const DEVICE_PACKAGES = [
  'expo-audio',
  'expo-battery',
  'expo-haptics',
  'expo-iap',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  '@maplibre/**',
  '@react-native-async-storage/**',
];

/** Limits the non-test files under `directory` to `allowedLayers`, and bans `bannedPackages`. */
function restrictImports(directory, allowedLayers, bannedPackages = []) {
  const bannedLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const patterns = [
    {
      regex: '^(\\.\\./)+(dev|test|scripts|server|release)/',
      message: `${directory}/ must not import dev/, test/, scripts/, server/ or release/.`,
    },
    ...bannedLayers.map((layer) => ({
      regex: `^(@|(\\.\\./)+(src/)?)${layer}/`,
      message: `${directory}/ may import only these layers: ${allowedLayers.join(', ')}.`,
    })),
    ...bannedPackages.map((packagePattern) => ({
      group: [packagePattern],
      message: `${directory}/ must reach the platform through src/ports.`,
    })),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  ...expoConfig,
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app,src,release}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject development behaviour from dev/ through a port.' },
      ],
    },
  },
  restrictImports('src/core', ['core'], [...UI_PACKAGES, ...EXPO_PACKAGES, 'node:*', 'zustand']),
  restrictImports('src/ports', ['core', 'ports'], EXPO_PACKAGES),
  restrictImports('src/data', ['core', 'ports', 'data'], [...UI_PACKAGES, ...EXPO_PACKAGES]),
  restrictImports('src/state', ['core', 'ports', 'data', 'state'], EXPO_PACKAGES),
  restrictImports('src/ui', ['core', 'ports', 'ui'], DEVICE_PACKAGES),
  restrictImports('src/features', ['core', 'ports', 'state', 'ui', 'features'], DEVICE_PACKAGES),
  restrictImports('src/lib', ['core', 'ports', 'lib']),
  restrictImports('app', ['features']),
  restrictImports('release', LAYERS),
  restrictImports('server', ['core']),
];
