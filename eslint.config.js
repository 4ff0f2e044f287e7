const { fixupConfigRules } = require('@eslint/compat');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@env',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@rnmapbox/maps',
    '@sayem314/react-native-keep-awake',
    'react-native-compass-heading',
    'react-native-geolocation-service',
    'react-native-permissions',
    'react-native-vision-camera',
  ],
  message: 'Only src/devices/ imports a native library.',
};
const realDevices = {
  regex: '^\\.{1,2}/(\\.\\./)*(src/)?devices(/|$)',
  message: 'Only index.js imports src/devices/. Call useDevices() instead.',
};
const tooling = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test|scripts)/',
  message: 'The app never imports dev/, test/ or scripts/.',
};
const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = [
  { ignores: ['android', 'ios', 'coverage', 'test-results'] },
  ...fixupConfigRules(reactNative),
  {
    rules: {
      ...forbid(nativeLibraries, realDevices),
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: forbid(nativeLibraries, realDevices, tooling),
  },
  { files: ['src/devices/**/*.{ts,tsx}'], rules: forbid(tooling) },
  {
    files: ['src/devices/**/__tests__/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': 'off' },
  },
  { files: ['index.js'], rules: forbid(nativeLibraries, tooling) },
  {
    files: ['*.config.js', '{dev,scripts,test}/**/*.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
