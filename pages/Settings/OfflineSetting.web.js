import {useFocusEffect} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {View} from 'react-native';

import {MenuRow} from '../../components/lists/MenuRow';
import {
  checkOfflineFiles,
  offlineState,
  onOfflineChange,
  takeUpdate,
} from '../../device/offlineFiles.web';
import {say} from '../../logic/localization';
import {InstallRows} from '../shared/InstallRows.web';

const GLYPHS = {
  unsupported: 'cloud-off',
  saving: 'downloading',
  failed: 'cloud-off',
  ready: 'offline-pin',
};

function check() {
  checkOfflineFiles();
}

export function OfflineSetting() {
  const {status, hasUpdate} = useSyncExternalStore(
    onOfflineChange,
    offlineState,
  );
  useFocusEffect(check);
  return (
    <View>
      <MenuRow
        detail={say(`offline.${status}.detail`)}
        glyph={GLYPHS[status]}
        label={say(`offline.${status}.label`)}
        role="status"
        testID="settings.offline"
      />
      {hasUpdate && (
        <MenuRow
          detail={say('update.detail')}
          glyph="refresh"
          label={say('update.label')}
          leadsOn
          onPress={takeUpdate}
          testID="settings.update"
        />
      )}
      <InstallRows testID="settings.install" />
    </View>
  );
}
