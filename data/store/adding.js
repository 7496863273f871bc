// Adding a hymn to a collection, with a notice that names both.
import {
  addToCollection,
  createCollection,
  selectCollection,
} from './collections';
import {noticeShown} from './notice';

const telling = (change, number, id) => async (dispatch, getState) => {
  const outcome = await dispatch(change);
  if (outcome.ok) {
    const {name} = selectCollection(getState(), id ?? outcome.result);
    dispatch(
      noticeShown({phrase: 'collections.added', values: {name, number}}),
    );
  }
  return outcome;
};

export const addAndTell = (id, number, options) =>
  telling(addToCollection(id, number, options), number, id);

export const createAndTell = (name, number, options) =>
  telling(createCollection(name, [number], options), number);
