// Each folder, with the only other folders that it may import.
const LAYERS = {
  navigation: ['pages', 'components', 'data', 'device', 'styles', 'logic'],
  pages: ['components', 'data', 'device', 'styles', 'logic'],
  components: ['styles', 'logic'],
  data: ['device', 'logic'],
  device: ['logic'],
  styles: ['logic'],
  logic: [],
};
const folders = Object.keys(LAYERS);

const MISSING_FROM_HERMES = 'Hermes lacks it, though Node and browsers do not.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['build/', 'dist/', 'android/', 'ios/'],
  rules: {
    'no-shadow': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['App.js', 'index*.js', ...folders.map(name => `${name}/**`)],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: folders.map(name => ({
              target: name,
              from: [...folders, 'tools', 'jest', 'e2e'].filter(
                other => other !== name && !LAYERS[name].includes(other),
              ),
            })),
          },
        ],
        'no-restricted-globals': [
          'error',
          {name: 'structuredClone', message: MISSING_FROM_HERMES},
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy'].map(property => ({
            property,
            message: MISSING_FROM_HERMES,
          })),
        ],
        'no-restricted-imports': [
          'error',
          {
            name: '@react-native-async-storage/async-storage',
            message: 'Only data/storage/ touches AsyncStorage.',
          },
        ],
      },
    },
    {files: ['data/storage/**'], rules: {'no-restricted-imports': 'off'}},
    {
      files: ['logic/**'],
      excludedFiles: ['logic/localization/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react*', '@react*', '@reduxjs/*', '**/localization/*'],
                message: 'logic/ runs in plain Node.',
              },
            ],
          },
        ],
      },
    },
    {files: ['*.web.js'], env: {browser: true}},
    {files: ['tools/**', 'e2e/**', '*.cjs'], env: {node: true, browser: true}},
    {files: ['__tests__/**', 'jest/**'], env: {node: true, jest: true}},
  ],
};
