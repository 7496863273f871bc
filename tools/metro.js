import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import baseJSBundle from 'metro/private/DeltaBundler/Serializers/baseJSBundle';
import bundleToString from 'metro/private/lib/bundleToString';

import {appSettings, checkAudioBase} from './appSettings.js';
import {licenceNotices} from './licences.js';
import {ROOT} from './paths.cjs';

// Metro's own setting is a whole path, which keeps two clones from sharing a cache.
const ASYNC_REQUIRE = 'metro-runtime/src/modules/asyncRequire';

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': WEB_ASSET_REGISTRY,
  '@react-native/assets-registry/registry': WEB_ASSET_REGISTRY,
  '../../glyphmaps/MaterialIcons.json': `${ROOT}/components/text/glyphMap.web.js`,
  [ASYNC_REQUIRE]: `${ROOT}/device/asyncRequire.web.js`,
};

export const bundleText = (...serializerArguments) =>
  bundleToString.default(baseJSBundle.default(...serializerArguments)).code;

// Only a finished bundle tells which libraries the app ships.
function serializeWithLicences(entry, prelude, graph, options) {
  const modules = [...prelude, ...graph.dependencies.values()];
  const notices = licenceNotices(modules.map(module => module.path));
  return bundleText(entry, prelude, graph, options).replace(
    '(__LICENCES__)',
    () => `(${JSON.stringify(JSON.stringify(notices))})`,
  );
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
      // Metro takes Redux Toolkit's re-export for a require(), and so would
      // bundle both of Immer's builds.
      isESMImport: context.isESMImport || name === 'immer',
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
    transformer: {asyncRequireModulePath: ASYNC_REQUIRE},
  });
}
