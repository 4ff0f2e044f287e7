module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['MAPBOX_PUBLIC_TOKEN'], quiet: true },
    ],
    // Zod's sources use `export * as`, which the preset leaves untouched.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
