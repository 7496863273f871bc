// Metro defers only named imports. These libraries import by default what the
// app never uses: components, and the formatting of numbers.
const RUN_WHEN_USED =
  /^\.\/(exports\/|components\/Animated)|^lodash\/|^bignumber\.js$/;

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
