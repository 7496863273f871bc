import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import baseJSBundle from 'metro/private/DeltaBundler/Serializers/baseJSBundle';
import bundleToString from 'metro/private/lib/bundleToString';

import {appSettings, checkAudioBase} from './appSettings.js';
import {licenceNotices} from './licences.js';
import {ROOT} from './paths.cjs';

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': WEB_ASSET_REGISTRY,
  '@react-native/assets-registry/registry': WEB_ASSET_REGISTRY,
};

/** Puts `text` where a bundle's code has the argument `__LICENCES__`. */
export const withLicences = (code, text) =>
  code.replace('(__LICENCES__)', () => `(${JSON.stringify(text)})`);

// Only a finished bundle tells which libraries the app ships.
function serializeWithLicences(entry, prelude, graph, options) {
  const {code} = bundleToString.default(
    baseJSBundle.default(entry, prelude, graph, options),
  );
  const modules = [...prelude, ...graph.dependencies.values()];
  const notices = licenceNotices(modules.map(module => module.path));
  return withLicences(code, JSON.stringify(notices));
}

/** Metro's settings for every platform, with the book's module at `bookPath`. */
export function metroConfig(bookPath) {
  function resolveRequest(context, name, platform) {
    if (name === 'bundled-book') {
      // Every bundle asks for the book, and only here is its platform known.
      checkAudioBase(appSettings().audioBase, platform);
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
    serializer: {customSerializer: serializeWithLicences},
  });
}
