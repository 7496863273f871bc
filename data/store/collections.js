// A collection exists when `collections` lists it. Its `items` are written before
// that and removed after, so a crash between the two leaves only unseen items.
import {createSelector} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import {
  joinCollections,
  MOST_HYMNS,
  uniqueName,
  withHymnAdded,
  withOrder,
} from '../../logic/collections';
import {Refusal} from '../../logic/refusal';
import {hasHymn} from '../hymnal/book';
import {COLLECTIONS, ITEMS} from '../storage/records';
import {removeWithUndo} from './removal';
import {changeSaved, selectIsLoaded, selectSaved, updateSaved} from './saved';

const now = () => new Date().toISOString();
const namesOf = collections => collections.map(({name}) => name);
const itemsApartFrom = (items, id) =>
  items.filter(({collectionId}) => collectionId !== id);

export const COLLECTION_RECORDS = [COLLECTIONS, ITEMS];

/** The user's collections, newest first, as `{id, name, hymnNumbers}`. */
export const selectCollections = createSelector(
  // Without their items, they would all seem to be empty.
  state =>
    selectIsLoaded(state, ITEMS)
      ? selectSaved(state, COLLECTIONS)
      : COLLECTIONS.empty,
  state => selectSaved(state, ITEMS),
  (collections, items) =>
    joinCollections(collections, items)
      .map(({id, name, hymnNumbers}) => ({
        id,
        name,
        hymnNumbers: hymnNumbers.filter(hasHymn),
      }))
      .reverse(),
);

export const selectCollection = (state, id) =>
  selectCollections(state).find(collection => collection.id === id);

function withHymns(items, id, change) {
  const item = items.find(({collectionId}) => collectionId === id);
  const before = item?.hymnNumbers ?? [];
  const hymnNumbers = change(before);
  // One that is stored with too many can still be reordered and thinned.
  if (hymnNumbers.length > Math.max(MOST_HYMNS, before.length)) {
    throw new Refusal('collections.full');
  }
  return [
    ...itemsApartFrom(items, id),
    {collectionId: id, hymnNumbers, updatedAt: now()},
  ];
}

/** Its result is the new collection's id. */
export const createCollection = (typedName, hymnNumbers, options) =>
  changeSaved(
    COLLECTION_RECORDS,
    async ({read, write}) => {
      const id = uuid.v4();
      const name = uniqueName(typedName, namesOf(read(COLLECTIONS)));
      const items = withHymns(read(ITEMS), id, () => hymnNumbers);
      await write(ITEMS, items);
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
  changeSaved(COLLECTION_RECORDS, async ({read, write}) => {
    await write(
      COLLECTIONS,
      read(COLLECTIONS).filter(collection => collection.id !== id),
    );
    // The collection is gone by now, whether or not this tidying succeeds.
    await write(ITEMS, itemsApartFrom(read(ITEMS), id)).catch(() => {});
  });

const changeHymns = (id, change, options) =>
  changeSaved(
    COLLECTION_RECORDS,
    ({read, write}) => {
      if (!read(COLLECTIONS).some(collection => collection.id === id)) {
        throw new Refusal('collections.gone');
      }
      return write(ITEMS, withHymns(read(ITEMS), id, change));
    },
    options,
  );

export const addToCollection = (id, number, options) =>
  changeHymns(id, numbers => withHymnAdded(numbers, number), options);

export const removeFromCollection = (id, number) =>
  removeWithUndo(number, update => changeHymns(id, update));

export const reorderCollection = (id, order) =>
  changeHymns(id, numbers => withOrder(numbers, order));
