// In a browser the code that repairs text is fetched when damage is met.
import {FAVORITES} from '../../data/storage/records';
import {createStore} from '../../data/store/createStore';
import {selectFavoriteNumbers, setFavorite} from '../../data/store/favorites';
import {loadSaved} from '../../data/store/saved';
import {disk} from '../../jest/disk';
import {favoritesOf} from '../../tools/book/userData';

let mockIsOffline;
jest.mock('../../data/storage/repair', () => {
  if (mockIsOffline) {
    throw new Error('The script could not be fetched');
  }
  return jest.requireActual('../../data/storage/repair');
});

const CUT = JSON.stringify({version: 1, data: favoritesOf(1, 2)}).slice(0, -1);

test('without that code sound data opens, and damaged text waits untouched', async () => {
  mockIsOffline = true;
  const {dispatch, getState} = createStore();
  await disk.put('favorites', favoritesOf(1));
  expect(await dispatch(setFavorite(2, true))).toMatchObject({ok: true});

  await disk.putText('favorites', CUT);
  expect(await dispatch(setFavorite(3, true))).toEqual({
    ok: false,
    phrase: 'storage.readFailed',
  });
  expect(disk.contents()).toEqual({favorites: CUT});

  mockIsOffline = false;
  await dispatch(setFavorite(3, true));
  expect(selectFavoriteNumbers(getState())).toEqual([3, 1, 2]);
});

test('a repair does not undo what another window wrote meanwhile', async () => {
  await disk.putText('favorites', CUT);
  disk.beforeRead = () => {
    disk.beforeRead = () => {
      disk.beforeRead = null;
      return disk.put('favorites', favoritesOf(3, 1, 2));
    };
  };
  await createStore().dispatch(loadSaved([FAVORITES]));
  expect(disk.get('favorites')).toEqual(favoritesOf(3, 1, 2));
});
