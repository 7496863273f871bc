import {withMove} from '../../logic/collections';
import {getHymn} from '../hymnal/book';
import {offerUndo} from './notice';

/**
 * Takes a hymn out of a stored list, and offers to put it back where it was.
 * `changeList(update)` is the change that updates that list, whose entries are
 * hymn numbers or have one. `message` may reword the notice.
 */
export const removeWithUndo =
  (number, changeList, message) => async dispatch => {
    const isTheHymn = entry => (entry.hymnNumber ?? entry) === number;
    let before = [];
    const outcome = await dispatch(
      changeList(entries => {
        before = entries;
        return entries.filter(entry => !isTheHymn(entry));
      }),
    );
    const position = before.findIndex(isTheHymn);
    if (outcome.ok && position >= 0) {
      const putBack = changeList(entries =>
        entries.some(isTheHymn)
          ? entries
          : withMove([before[position], ...entries], 0, position),
      );
      const values = {number, title: getHymn(number).title};
      dispatch(offerUndo({phrase: 'hymnRemoved', values, ...message}, putBack));
    }
    return outcome;
  };
