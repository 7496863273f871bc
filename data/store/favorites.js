import {createSelector} from '@reduxjs/toolkit';

import {hasHymn} from '../hymnal/book';
import {FAVORITES} from '../storage/records';
import {removeWithUndo} from './removal';
import {selectSaved, updateSaved} from './saved';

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

export const removeFavorite = number =>
  removeWithUndo(number, update => updateSaved(FAVORITES, update));
