const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const compat = require('eslint-plugin-compat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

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

// What data/store/ builds on, and so must not import it back.
const BENEATH_THE_STORE = [
  'data/audio',
  'data/hymnal',
  'data/storage',
  'data/notificationSchedule.js',
];

const withGlobals = (files, ...sets) => ({
  files,
  languageOptions: {globals: Object.assign({}, ...sets)},
});

// The oldest browsers, as docs/links.md gives them.
const APP_BROWSERS = ['ios_saf 14', 'safari 14', 'chrome 85', 'firefox 79'];
// Some of them lack these, and the app works without.
const OPTIONAL_IN_BROWSERS = [
  'BroadcastChannel',
  'Notification',
  'navigator.locks',
  'navigator.permissions',
  'navigator.storage',
  'navigator.wakeLock',
];

module.exports = [
  {ignores: ['build/', 'dist/', 'android/', 'ios/']},
  js.configs.recommended,
  ...reactNative,
  {
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['App.js', 'index*.js', ...folders.map(name => `${name}/**`)],
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: BENEATH_THE_STORE, from: 'data/store'},
            ...folders.map(name => ({
              target: name,
              from: [...folders, 'tools', 'jest', 'e2e'].filter(
                other => other !== name && !LAYERS[name].includes(other),
              ),
            })),
          ],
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
    ignores: ['logic/localization/**'],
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
  {
    files: ['**/*.web.js', 'tools/preview/worker.js'],
    plugins: {compat},
    settings: {browsers: APP_BROWSERS, polyfills: OPTIONAL_IN_BROWSERS},
    rules: {'compat/compat': 'error'},
  },
  withGlobals(['**/*.web.js'], globals.browser),
  withGlobals(['tools/**', 'e2e/**'], globals.node, globals.browser),
  withGlobals(['tools/preview/worker.js'], globals.serviceworker),
  withGlobals(['__tests__/**', 'jest/**'], globals.node, globals.jest),
];
