import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {selectRecentNumbers} from '../../data/store/history';
import {changeSettings, selectSettings} from '../../data/store/settings';
import {say} from '../../logic/localization';
import {raisedCard} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {InstallRows} from '../shared/InstallRows.web';

const selectIsDue = state =>
  selectRecentNumbers(state).length > 0 &&
  !selectSettings(state).installDismissed;

/** For someone who has opened a hymn, until they dismiss it. */
export function InstallOffer() {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    useSelector(selectIsDue) && (
      <InstallRows style={styles.card} testID="home.install">
        <ActionButton
          kind="quiet"
          label={say('install.dismiss')}
          onPress={() => dispatch(changeSettings({installDismissed: true}))}
          testID="home.install.dismiss"
        />
      </InstallRows>
    )
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({card: {...raisedCard(palette), overflow: 'hidden'}}),
);
