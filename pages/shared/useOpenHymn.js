import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {useStore} from 'react-redux';

import {closeSheets} from '../../components/popups/openSheets';
import {hasHymn} from '../../data/hymnal/book';
import {recordOpen, selectPlace} from '../../data/store/history';
import {heldPlace} from '../../logic/history';
import {beneathHymns, openListOf, withDialled} from '../../logic/hymnStack';

const push = (_, params) => StackActions.push('hymn', params);
const resetTo = (state, routes) =>
  CommonActions.reset({...state, index: routes.length - 1, routes});

// For each way in: the action that shows the hymn, and whether the request only
// repeats an earlier one, given the number of the hymn that is showing.
const WAYS_IN = {
  // A card or a row, neither of which is on a hymn's page.
  page: {isRepeat: showing => Boolean(showing), show: push},
  // Previous or Next. The page stays, and so does the focus on its button.
  step: {show: (_, params) => CommonActions.replaceParams(params)},
  pad: {
    show: (state, params) => resetTo(state, withDialled(state.routes, params)),
  },
  // A notification or a link. A phone may report one tap twice.
  outside: {
    isRepeat: (showing, number) => showing === number,
    show: (state, params) =>
      resetTo(state, [...beneathHymns(state.routes), {name: 'hymn', params}]),
  },
  // A browser's Forward, which puts back a page that Back closed.
  forward: {show: push},
};

/**
 * The only way into a hymn, and the only place where an open is recorded. Gives
 * `openHymn(number, {from, resume, ...params})`.
 *
 * `from` is one of WAYS_IN, and `params` are HymnPage's. With no `list` of its own
 * a hymn keeps the one that it had. `resume` brings back its stanza too.
 */
export function useOpenHymn() {
  const navigation = useContext(NavigationContainerRefContext);
  const store = useStore();
  return useCallback(
    (number, {from = 'page', resume, list, ...params} = {}) => {
      if (!hasHymn(number)) {
        return;
      }
      closeSheets();
      const {isRepeat, show} = WAYS_IN[from];
      const front = navigation.getCurrentRoute();
      if (isRepeat?.(front.name === 'hymn' && front.params.number, number)) {
        return;
      }
      const state = navigation.getRootState();
      const held = heldPlace(selectPlace(store.getState(), number), new Date());
      const start = {
        ...params,
        ...(resume && {stanza: held.stanza, chorus: held.chorus}),
        list: list ?? openListOf(state.routes, number) ?? held.list,
      };
      store.dispatch(recordOpen(number, start));
      navigation.dispatch(show(state, {number, ...start}));
    },
    [navigation, store],
  );
}
