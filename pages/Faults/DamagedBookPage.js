import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/buttons/ActionButton';
import {Prose} from '../../components/text/Prose';
import {openAppSettings} from '../../device/appSettings';
import {say} from '../../logic/localization';
import {COLUMN} from '../../styles/metrics';
import {BackupRow} from '../shared/BackupRow';
import {FaultPage} from './FaultPage';

export function DamagedBookPage() {
  return (
    <FaultPage
      message={say('damagedBook.advice')}
      testID="damagedBook"
      title={say('damagedBook.title')}>
      <Prose style={styles.warning}>{say('damagedBook.warning')}</Prose>
      <View style={styles.column}>
        <BackupRow testID="damagedBook.backup" />
      </View>
      <ActionButton
        kind="danger"
        label={say('damagedBook.action')}
        onPress={openAppSettings}
        testID="damagedBook.reinstall"
      />
    </FaultPage>
  );
}

const styles = StyleSheet.create({
  column: COLUMN,
  warning: {fontWeight: '700', textAlign: 'center'},
});
