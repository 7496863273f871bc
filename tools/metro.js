import fs from 'node:fs';
import path from 'node:path';

import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';

import {ROOT} from './paths.cjs';

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': WEB_ASSET_REGISTRY,
  '@react-native/assets-registry/registry': WEB_ASSET_REGISTRY,
};

// Phones refuse plain HTTP, which would look like a lost connection for ever.
function checkAudioBase() {
  const {audioBase} = JSON.parse(fs.readFileSync(path.join(ROOT, 'app.json')));
  if (audioBase && !/^https:\/\/\S+$/.test(audioBase)) {
    throw new Error(
      `app.json: audioBase must be an https:// address or null, not "${audioBase}".`,
    );
  }
}

/** Metro's settings for every platform, with the book's module at `bookPath`. */
export function metroConfig(bookPath) {
  checkAudioBase();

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
