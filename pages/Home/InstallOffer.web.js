import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {selectRecentNumbers} from '../../data/store/history';
import {changeSettings, selectSettings} from '../../data/store/settings';
import {say} from '../../logic/localization';
import {raisedCard} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BackupRow} from '../shared/BackupRow';
import {useInstallSteps} from '../shared/useInstallSteps.web';

const selectIsDue = state =>
  selectRecentNumbers(state).length > 0 &&
  !selectSettings(state).installDismissed;

export function InstallOffer() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {row, needsCopy} = useInstallSteps();
  if (!useSelector(selectIsDue) || !row) {
    return null;
  }
  return (
    <View style={styles.card} testID="home.install">
      <MenuRow {...row} testID="home.install.start" />
      {needsCopy && <BackupRow testID="home.install.backup" />}
      <ActionButton
        kind="quiet"
        label={say('install.dismiss')}
        onPress={() => dispatch(changeSettings({installDismissed: true}))}
        testID="home.install.dismiss"
      />
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({card: {...raisedCard(palette), overflow: 'hidden'}}),
);
