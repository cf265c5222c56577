const DEV_IMPORTS = {
  group: ['~dev/*', '**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Release code must not import dev/, test/ or bench/.',
};
const UI_IMPORTS = {
  group: [
    '/react',
    '/react-native',
    '~components/*',
    '~containers/*',
    '~context/*',
    '~hooks/*',
    '~providers/*',
    '~screens/*',
  ],
  message: 'domain/ and redux/ must not import the UI layers.',
};
const STATE_IMPORTS = {
  group: ['@reduxjs/toolkit', 'react-redux', '~redux/*', '~services/*'],
  message: 'Only hooks/ and redux/ may import state and services.',
};
const SCREEN_IMPORTS = {
  group: ['~screens/*'],
  message: 'Only routes/ may import screens.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>; Metro does not tree-shake.',
        },
      ],
      patterns: [DEV_IMPORTS, ...patterns],
    },
  ],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['/build/', '/coverage/', '/vendor/', '!.*.js'],
  rules: {
    curly: 'error',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {
        ...restrictImports(),
        'no-restricted-globals': [
          'error',
          {
            name: 'URL',
            message:
              'The React Native URL does not validate; import react-native-url-polyfill.',
          },
          {name: 'TextDecoder', message: 'Hermes has no TextDecoder.'},
          'document',
          'localStorage',
          'window',
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: restrictImports(UI_IMPORTS, STATE_IMPORTS),
    },
    {files: ['src/redux/**'], rules: restrictImports(UI_IMPORTS)},
    {files: ['src/hooks/**'], rules: restrictImports(SCREEN_IMPORTS)},
    {
      files: ['src/{components,containers,screens}/**'],
      rules: restrictImports(STATE_IMPORTS, SCREEN_IMPORTS),
    },
    {files: ['dev/**', 'test/e2e/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['bench/**', 'scripts/**'], env: {node: true}},
  ],
};
