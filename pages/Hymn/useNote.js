import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadNote, selectNote} from '../../data/store/notes';

/** A hymn's note, or '' if it has none or it has yet to be read. */
export function useNote(number) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadNote(number));
  }, [dispatch, number]);
  return useSelector(state => selectNote(state, number));
}
