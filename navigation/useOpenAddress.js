import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useDispatch} from 'react-redux';

import {closeSheets} from '../components/popups/openSheets';
import {getHymn, hasHymn} from '../data/hymnal/book';
import {noticeShown} from '../data/store/notice';
import {
  hymnInAddress,
  isListAddress,
  listAddress,
  listInAddress,
} from '../logic/addresses';
import {placeOfPart, sungOrder} from '../logic/hymnLayout';
import {useOpenHymn} from '../pages/shared/useOpenHymn';

/**
 * Gives `openAddress(address, {number, part, resume})`, which shows the address's
 * hymn or list, or says on Home why it cannot. `number` and `part` are what was
 * already being read there, in the plain view.
 */
export function useOpenAddress() {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const openHymn = useOpenHymn();

  return useCallback(
    (arrived, reading = {}) => {
      function showOverHome(...pages) {
        const [{key, name}] = navigation.getRootState().routes;
        closeSheets();
        navigation.reset({routes: [{key, name}, ...pages]});
      }
      function refuse(phrase, values) {
        showOverHome();
        dispatch(noticeShown({phrase, values, isError: true}));
      }

      const {part, resume} = reading;
      const number = reading.number ?? hymnInAddress(arrived);
      const linked = isListAddress(arrived) && listInAddress(arrived);
      let list;
      if (linked.problem) {
        refuse(linked.problem);
      } else if (linked) {
        const address = listAddress(linked);
        showOverHome({name: 'theme', params: {address}});
        list = linked.hymnNumbers.includes(number) ? `link:${address}` : null;
      }
      if (hasHymn(number)) {
        const place =
          part > 0 ? placeOfPart(sungOrder(getHymn(number)), part) : {resume};
        openHymn(number, {from: 'outside', list, ...place});
      } else if (number !== null) {
        refuse('pad.missing', {number});
      }
    },
    [dispatch, navigation, openHymn],
  );
}
