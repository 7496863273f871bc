import {createSelector} from '@reduxjs/toolkit';

import {withMove} from '../../logic/collections';
import {hasHymn} from '../hymnal/book';
import {FAVORITES} from '../storage/records';
import {removalShown} from './removal';
import {changeSaved, selectSaved, updateSaved} from './saved';

const selectFavorites = state => selectSaved(state, FAVORITES);

/** Newest first. */
export const selectFavoriteNumbers = createSelector(
  selectFavorites,
  favorites => favorites.map(favorite => favorite.hymnNumber).filter(hasHymn),
);

export const selectIsFavorite = (state, number) =>
  selectFavorites(state).some(favorite => favorite.hymnNumber === number);

export const setFavorite = (number, isFavorite) =>
  updateSaved(FAVORITES, favorites => {
    const others = favorites.filter(({hymnNumber}) => hymnNumber !== number);
    const addedAt = new Date().toISOString();
    return isFavorite ? [{hymnNumber: number, addedAt}, ...others] : others;
  });

const placeOf = (favorites, number) =>
  favorites.findIndex(({hymnNumber}) => hymnNumber === number);

const putBack = (favorite, place) =>
  updateSaved(FAVORITES, favorites =>
    placeOf(favorites, favorite.hymnNumber) < 0
      ? withMove([favorite, ...favorites], 0, place)
      : favorites,
  );

/** Takes a hymn off the list, with an offer to put it back in its place. */
export const removeFavorite = number => dispatch =>
  dispatch(
    changeSaved([FAVORITES], async ({read, write}) => {
      const favorites = read(FAVORITES);
      const place = placeOf(favorites, number);
      if (place >= 0) {
        await write(
          FAVORITES,
          favorites.filter((_, index) => index !== place),
        );
        dispatch(removalShown(number, putBack(favorites[place], place)));
      }
    }),
  );
