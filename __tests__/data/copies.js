// Saves and restores copies through the store, on the disk of jest/disk.js.
import {picker} from '../../jest/native/picker';

import fs from 'node:fs';

import {saveCopy} from '../../data/store/backup';
import {createStore} from '../../data/store/createStore';
import {selectNotice} from '../../data/store/notice';
import {pickCopy, restoreCopy} from '../../data/store/restore';
import {fileOutlets} from '../../device/share';
import {disk} from '../../jest/disk';
import {shareSheet} from '../../jest/native';

export async function startOn(values = {}) {
  await disk.reset();
  await disk.putAll(values);
}

export async function save(hasNotes) {
  const saving = createStore().dispatch(saveCopy(fileOutlets().save, hasNotes));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await saving).not.toHaveProperty('problem');
  return fs.readFileSync(
    shareSheet.shown.at(-1).urls[0].replace('file://', ''),
    'utf8',
  );
}

/** Resolves to what the summary shows before anything is restored. */
export function pick(file, {dispatch} = createStore()) {
  picker.choice = file;
  return dispatch(pickCopy(() => {}));
}

/** Resolves to the phrase that the user is left with. */
export async function restore(file) {
  const store = createStore();
  const picked = await pick(file, store);
  if (picked) {
    await store.dispatch(restoreCopy(picked.copy));
  }
  return selectNotice(store.getState()).phrase;
}

/** What the user has, without the dates. */
export function holdings() {
  const numbersIn = key => (disk.get(key) ?? []).map(entry => entry.hymnNumber);
  const items = disk.get('items');
  const hymnsOf = id =>
    items.find(item => item.collectionId === id).hymnNumbers;
  const notes = Object.keys(disk.contents()).filter(key => /^notes/.test(key));
  return {
    favorites: numbersIn('favorites'),
    history: numbersIn('history'),
    collections: (disk.get('collections') ?? []).map(({id, name}) => ({
      id,
      name,
      hymns: hymnsOf(id),
    })),
    notes: Object.fromEntries(notes.map(key => [key, disk.get(key).body])),
  };
}
