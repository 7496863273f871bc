import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useDispatch} from 'react-redux';

import {hasHymn} from '../../data/hymnal/book';
import {recordOpen} from '../../data/store/history';

/**
 * The only way into a hymn, and the only place where an open is recorded.
 *
 * `openHymn(number, {resume})` goes back to the stanza where the hymn was just
 * left. `{replace}` takes the place of a hymn that is showing; without it such
 * a call can only be the second half of a double tap, and does nothing.
 */
export function useOpenHymn() {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  return useCallback(
    (number, {resume, replace} = {}) => {
      const {name, params} = navigation.getCurrentRoute();
      const isReading = name === 'hymn';
      const isRepeat = isReading && (!replace || params.number === number);
      if (isRepeat || !hasHymn(number)) {
        return;
      }
      const stanza = dispatch(recordOpen(number, {resume}));
      const show = isReading ? StackActions.replace : StackActions.push;
      navigation.dispatch(show('hymn', {number, stanza}));
    },
    [dispatch, navigation],
  );
}
