import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useDispatch} from 'react-redux';

import {closeSheets} from '../../components/popups/openSheets';
import {hasHymn} from '../../data/hymnal/book';
import {recordOpen} from '../../data/store/history';
import {beneathDialled, beneathHymns} from '../../logic/hymnStack';

const showOver = (beneath, state, params) =>
  CommonActions.reset({
    ...state,
    index: beneath.length,
    routes: [...beneath, {name: 'hymn', params}],
  });

// For each way in: the action that shows the hymn, and whether the request only
// repeats an earlier one, given the number of the hymn that is showing.
const WAYS_IN = {
  // A card or a row, neither of which is on a hymn's page.
  page: {
    isRepeat: showing => Boolean(showing),
    show: (_, params) => StackActions.push('hymn', params),
  },
  // Previous or Next. The page stays, and so does the focus on its button.
  step: {show: (_, params) => CommonActions.replaceParams(params)},
  pad: {
    show: (state, params) =>
      showOver(beneathDialled(state.routes, params), state, params),
  },
  // A notification or a link. A phone may report one tap twice.
  outside: {
    isRepeat: (showing, number) => showing === number,
    show: (state, params) =>
      showOver(beneathHymns(state.routes), state, params),
  },
};

/**
 * The only way into a hymn, and the only place where an open is recorded. Gives
 * `openHymn(number, {from, list, resume})`.
 *
 * `from` is one of WAYS_IN. `list` names the list that Previous and Next step
 * through. `resume` brings back the stanza and the list that were just left.
 */
export function useOpenHymn() {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();
  return useCallback(
    (number, {from = 'page', list, resume} = {}) => {
      if (!hasHymn(number)) {
        return;
      }
      closeSheets();
      const {isRepeat, show} = WAYS_IN[from];
      const {name, params} = navigation.getCurrentRoute();
      if (!isRepeat?.(name === 'hymn' && params.number, number)) {
        const start = dispatch(recordOpen(number, {list, resume}));
        navigation.dispatch(
          show(navigation.getRootState(), {number, ...start}),
        );
      }
    },
    [dispatch, navigation],
  );
}
