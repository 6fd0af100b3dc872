const phoneCode = [
  'views',
  'components',
  'helpers',
  'store',
  'vms',
  'device',
  'core',
].map(folder => `${folder}/**`);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['preview/dist*', 'test-results', 'android', 'ios'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true},
    },
    {
      files: phoneCode,
      excludedFiles: ['*.web.*', '*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          {name: 'URL', message: "React Native's is wrong; use core/url."},
          {name: 'URLSearchParams', message: 'Use core/url.'},
          {name: 'fetch', message: 'It hangs in the Android background.'},
          {name: 'crypto', message: 'React Native has none.'},
        ],
      },
    },
  ],
};
