import {useSyncExternalStore} from 'react';
import {View} from 'react-native';

import {MenuRow} from '../../components/lists/MenuRow';
import {offlineState, onOfflineChange} from '../../device/offlineCopy.web';
import {say} from '../../logic/localization';

const GLYPHS = {
  unsupported: 'cloud-off',
  saving: 'downloading',
  failed: 'cloud-off',
  ready: 'offline-pin',
  updateWaiting: 'offline-pin',
};

// Only Apple's browsers have `standalone`.
const STEPS = 'standalone' in navigator ? 'install.iPhone' : 'install.menu';

export function OfflineSetting() {
  const {status, install, isInstalled} = useSyncExternalStore(
    onOfflineChange,
    offlineState,
  );
  return (
    <View>
      <MenuRow
        detail={say(`offline.${status}.detail`)}
        glyph={GLYPHS[status]}
        label={say(`offline.${status}.label`)}
        role="status"
        testID="settings.offline"
      />
      {!isInstalled && status !== 'unsupported' && (
        <MenuRow
          detail={say(install ? 'install.offer' : STEPS)}
          glyph="add-to-home-screen"
          label={say('install.label')}
          leadsOn={Boolean(install)}
          onPress={install}
          testID="settings.install"
        />
      )}
    </View>
  );
}
