// A collection exists when `collections` lists it. Its `items` are written before
// that and removed after, so a crash between the two leaves only unseen items.
import {createSelector} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import {uniqueName, withHymnsAdded, withOrder} from '../../logic/collections';
import {hasHymn} from '../hymnal/book';
import {COLLECTIONS, ITEMS} from '../storage/records';
import {changeSaved, selectIsLoaded, selectSaved, updateSaved} from './saved';

const now = () => new Date().toISOString();
const namesOf = collections => collections.map(({name}) => name);
const itemsApartFrom = (items, id) =>
  items.filter(({collectionId}) => collectionId !== id);

export const selectAreCollectionsLoaded = state =>
  selectIsLoaded(state, COLLECTIONS);

/** The user's collections, newest first, as `{id, name, hymnNumbers}`. */
export const selectCollections = createSelector(
  state => selectSaved(state, COLLECTIONS),
  state => selectSaved(state, ITEMS),
  (collections, items) => {
    const numbersOf = new Map(
      items.map(item => [item.collectionId, item.hymnNumbers]),
    );
    return collections
      .map(({id, name}) => ({
        id,
        name,
        hymnNumbers: (numbersOf.get(id) ?? []).filter(hasHymn),
      }))
      .reverse();
  },
);

export const selectCollection = (state, id) =>
  selectCollections(state).find(collection => collection.id === id);

function withHymns(items, id, change) {
  const item = items.find(({collectionId}) => collectionId === id);
  const hymnNumbers = change(item?.hymnNumbers ?? []);
  return [
    ...itemsApartFrom(items, id),
    {collectionId: id, hymnNumbers, updatedAt: now()},
  ];
}

/** Its result is the new collection's id. */
export const createCollection = (typedName, hymnNumbers, options) =>
  changeSaved(
    [COLLECTIONS, ITEMS],
    async ({read, write}) => {
      const id = uuid.v4();
      const name = uniqueName(typedName, namesOf(read(COLLECTIONS)));
      const fill = none => withHymnsAdded(none, hymnNumbers);
      await write(ITEMS, withHymns(read(ITEMS), id, fill));
      await write(COLLECTIONS, [
        ...read(COLLECTIONS),
        {id, name, createdAt: now(), updatedAt: now()},
      ]);
      return id;
    },
    options,
  );

export const renameCollection = (id, typedName, options) =>
  updateSaved(
    COLLECTIONS,
    collections => {
      const others = collections.filter(collection => collection.id !== id);
      const name = uniqueName(typedName, namesOf(others));
      return collections.map(collection =>
        collection.id === id
          ? {...collection, name, updatedAt: now()}
          : collection,
      );
    },
    options,
  );

export const deleteCollection = id =>
  changeSaved([COLLECTIONS, ITEMS], async ({read, write}) => {
    await write(
      COLLECTIONS,
      read(COLLECTIONS).filter(collection => collection.id !== id),
    );
    // The collection is gone by now, whether or not this tidying succeeds.
    await write(ITEMS, itemsApartFrom(read(ITEMS), id)).catch(() => {});
  });

const changeHymns = (id, change, options) =>
  updateSaved(ITEMS, items => withHymns(items, id, change), options);

export const addToCollection = (id, number, options) =>
  changeHymns(id, numbers => withHymnsAdded(numbers, [number]), options);

export const removeFromCollection = (id, number) =>
  changeHymns(id, numbers => numbers.filter(other => other !== number));

export const reorderCollection = (id, order) =>
  changeHymns(id, numbers => withOrder(numbers, order));
