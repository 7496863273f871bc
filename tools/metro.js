import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';

import {bookModule} from './book/bundled.js';
import {ROOT} from './paths.cjs';

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': WEB_ASSET_REGISTRY,
  '@react-native/assets-registry/registry': WEB_ASSET_REGISTRY,
};

/** Metro's settings for every platform, with `book` as the bundled book. */
export function metroConfig(book) {
  const bookPath = bookModule(book);

  function resolveRequest(context, name, platform) {
    if (name === 'bundled-book') {
      return {type: 'sourceFile', filePath: bookPath};
    }
    if (platform !== 'web') {
      return context.resolveRequest(context, name, platform);
    }
    const webContext = {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
      unstable_conditionNames: ['browser'],
    };
    return context.resolveRequest(
      webContext,
      WEB_ALIASES[name] ?? name,
      platform,
    );
  }

  return mergeConfig(getDefaultConfig(ROOT), {
    resolver: {platforms: ['android', 'ios', 'web'], resolveRequest},
  });
}
