// Metro defers only named imports, and libraries import by default much that
// Home does not use: components, lists, colour sums and number formats.
const RUN_WHEN_USED =
  /^\.\/exports\/|\/exports\/\w+List$|^(bignumber\.js|color|lodash\/\w+)$/;

module.exports = api => {
  const isWeb = api.caller(caller => caller?.platform === 'web');
  const isJest = api.caller(caller => caller?.name === 'babel-jest');
  const preset = 'module:@react-native/babel-preset';
  const lazyImportExportTransform = name => RUN_WHEN_USED.test(name);
  return {
    presets: [isWeb ? [preset, {lazyImportExportTransform}] : preset],
    // It must stay last. A browser runs worklets as plain functions, and needs
    // no second copy as text.
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: isWeb}]],
    overrides: [
      {
        exclude: /node_modules/,
        // Metro compiles import() itself, and Jest cannot run it.
        plugins: isJest ? ['@babel/plugin-transform-dynamic-import'] : [],
      },
    ],
  };
};
