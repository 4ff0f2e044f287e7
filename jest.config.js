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
        // The entry that Metro uses.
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
