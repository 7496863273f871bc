import {ScrollView} from 'react-native';

import {TitleBar} from '../../components/bars/TitleBar';
import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {openAppSettings} from '../../device/appSettings';
import {say} from '../../logic/localization';

export function DamagedBookPage() {
  return (
    <>
      <TitleBar title={say('damagedBook.title')} />
      <ScrollView testID="damagedBook">
        <EmptyState glyph="error-outline" message={say('damagedBook.advice')}>
          <ActionButton
            label={say('damagedBook.action')}
            onPress={openAppSettings}
            testID="damagedBook.reinstall"
          />
        </EmptyState>
      </ScrollView>
    </>
  );
}
