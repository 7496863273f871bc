import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {ScrollView} from 'react-native';

import {TitleBar} from '../../components/bars/TitleBar';
import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {takeOverPlainView} from '../../device/plainView';
import {say} from '../../logic/localization';

/** It is not built on Page, which may be what failed. */
export function FaultPage({onRedraw}) {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    takeOverPlainView();
  }, []);
  // If the navigator itself has failed, drawing it again starts at Home.
  const goHome = () =>
    navigation ? navigation.reset({routes: [{name: 'tabs'}]}) : onRedraw();

  return (
    <>
      <TitleBar title={say('fault.title')} />
      <ScrollView testID="fault">
        <EmptyState glyph="error-outline" message={say('fault.message')}>
          <ActionButton
            label={say('fault.home')}
            onPress={goHome}
            testID="fault.home"
          />
        </EmptyState>
      </ScrollView>
    </>
  );
}
