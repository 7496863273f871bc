module.exports = api => {
  // A browser runs worklets as plain functions, and needs no second copy as text.
  const isWeb = api.caller(caller => caller?.platform === 'web');
  return {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must stay last.
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: isWeb}]],
  };
};
