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

module.exports = {
  projects: [
    {
      displayName: 'app',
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
      ],
    },
    {
      displayName: 'tools',
      testMatch: ['<rootDir>/(dev|scripts)/**/*.test.ts'],
    },
  ],
  testTimeout: 120000,
};
