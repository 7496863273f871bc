import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {selectPlace} from '../../data/store/history';
import {listSelector} from '../../data/store/lists';
import {heldPlace} from '../../logic/history';
import {useRedrawAfter} from '../shared/useRedrawAfter';

/**
 * Where a card would reopen its hymn now: the `stanza` and `chorus`, and the
 * hymn's `position` among its list's `total`. Each may be absent, or 0.
 */
export function useHeldPlace(number) {
  const place = useSelector(state => selectPlace(state, number));
  const {stanza, chorus, list, forMs} = heldPlace(place, new Date());
  const numbers = useSelector(useMemo(() => listSelector(list), [list]));
  useRedrawAfter(forMs);

  const position = numbers.indexOf(number) + 1;
  return {stanza, chorus, position, total: numbers.length};
}
