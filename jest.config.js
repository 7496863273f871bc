const {bookModule} = require('./tools/book/bundled.js');
const {sampleBook} = require('./tools/book/sample.js');

const PLAIN_NODE = ['logic', 'tools', 'native'].map(
  folder => `<rootDir>/__tests__/${folder}/`,
);

const PROPERTIES = '<rootDir>/jest/properties.js';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // Each look-up of a global would otherwise cross Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object', 'String', 'Symbol'],
  testRegex: '/__tests__/.*\\.test\\.js$',
};

module.exports = {
  // With a cold cache, the first test in a file also compiles the libraries.
  testTimeout: 300000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      roots: PLAIN_NODE,
      setupFiles: [PROPERTIES],
      // These run in Node as they are written, so only their imports are compiled.
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
          },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!@exodus/bytes)'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testPathIgnorePatterns: [...PLAIN_NODE, '/node_modules/'],
      setupFiles: [PROPERTIES, 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
      moduleNameMapper: {
        '^bundled-book$': bookModule(sampleBook()),
      },
      transformIgnorePatterns: [
        '/build/books/',
        'node_modules/(?!(@?react-native|@react-navigation|@notifee|@sayem314|@reduxjs|@exodus/bytes|immer|react-redux|i18n-js|make-plural))',
      ],
    },
  ],
};
