import {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {TitleBar} from '../../components/bars/TitleBar';
import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {Prose} from '../../components/text/Prose';
import {openAppSettings} from '../../device/appSettings';
import {takeOverPlainView} from '../../device/plainView';
import {say} from '../../logic/localization';
import {COLUMN} from '../../styles/metrics';
import {BackupRow} from '../shared/BackupRow';

export function DamagedBookPage() {
  useEffect(() => {
    takeOverPlainView();
  }, []);
  return (
    <>
      <TitleBar title={say('damagedBook.title')} />
      <ScrollView testID="damagedBook">
        <EmptyState glyph="error-outline" message={say('damagedBook.advice')}>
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
        </EmptyState>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: COLUMN,
  warning: {fontWeight: '700', textAlign: 'center'},
});
