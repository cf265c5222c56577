module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {cwd: __dirname, alias: {'~dev': './dev', '^~(.+)': './src/\\1'}},
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
