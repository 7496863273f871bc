import {useFocusEffect} from '@react-navigation/native';
import {View} from 'react-native';

import {MenuRow} from '../../components/lists/MenuRow';
import {
  checkOfflineFiles,
  takeUpdate,
  useOfflineState,
} from '../../device/offlineFiles.web';
import {say} from '../../logic/localization';
import {useInstallSteps} from '../shared/useInstallSteps.web';

const GLYPHS = {
  unsupported: 'cloud-off',
  saving: 'downloading',
  failed: 'cloud-off',
  ready: 'offline-pin',
};

export function OfflineSetting() {
  const {status, hasUpdate} = useOfflineState();
  const {row} = useInstallSteps();
  useFocusEffect(checkOfflineFiles);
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
      {row && <MenuRow {...row} testID="settings.install" />}
    </View>
  );
}
