const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

// Looking up a global is slow in Jest's sandbox, and geometry does little else.
const sandboxInjectedGlobals = ['Array', 'Math', 'Number', 'Object'];

module.exports = {
  projects: [
    {
      displayName: 'app',
      sandboxInjectedGlobals,
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/(src|test)/**/*.test.(ts|tsx)'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      moduleNameMapper: {
        // The entries that Metro uses. Gesture Handler imports Reanimated's
        // sources, so with any other entry there are two copies of it.
        '^react-native-reanimated$': 'react-native-reanimated/src/index.ts',
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
        // React's renderer is large, and already plain JavaScript.
        'node_modules/react-native/Libraries/Renderer/implementations/',
      ],
    },
    {
      displayName: 'tools',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/(dev|scripts)/**/*.test.ts'],
    },
  ],
  testTimeout: 120000,
};
