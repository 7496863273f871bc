import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {EmptyState} from '../../components/lists/EmptyState';
import {
  loadSaved,
  selectIsLoaded,
  selectReadProblem,
} from '../../data/store/saved';
import {say} from '../../logic/localization';

/**
 * Shows its children once `records`, a list that keeps its identity, have been
 * read. If they could not be, it says so, and tries again each time it is shown.
 */
export function OnceRead({records, children}) {
  const dispatch = useDispatch();
  const problem = useSelector(state => selectReadProblem(state, records));
  const isLoaded = useSelector(state =>
    records.every(record => selectIsLoaded(state, record)),
  );
  const load = useCallback(() => {
    dispatch(loadSaved(records, {quiet: true}));
  }, [dispatch, records]);
  useFocusEffect(load);

  return problem ? (
    <View style={styles.fill}>
      <EmptyState glyph="error-outline" message={say(problem)}>
        <ActionButton
          label={say('actions.retry')}
          onPress={load}
          testID="unread.retry"
        />
      </EmptyState>
    </View>
  ) : (
    isLoaded && children
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
