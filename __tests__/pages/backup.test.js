import {picker} from '../../jest/native/picker';

import fs from 'node:fs';

import {screen} from '@testing-library/react-native';

import {launch, numbersShown, openHymn, relaunch, tap} from '../../jest/app';
import {disk} from '../../jest/disk';
import {shareSheet} from '../../jest/native';
import {collectionsOf, favoritesOf, noteOn} from '../../tools/book/userData';
import version1 from '../data/copyVersion1.json';

async function openSettings(values = {}) {
  await disk.putAll(values);
  await launch();
  await tap('tab.settings');
}

async function pick(changes) {
  picker.choice = JSON.stringify({...version1, ...changes});
  await tap('settings.restore');
}

const sheet = () => screen.getByTestId('restore');

test('a copy brings favorites, collections and notes to a new phone', async () => {
  await openSettings({
    favorites: favoritesOf(2, 1),
    ...collectionsOf({Domingo: [3, 1, 2]}),
    ...noteOn(3, 'En Sol'),
  });
  await tap('settings.backup');
  expect(shareSheet.shown).toEqual([]);
  await tap('backup.withNotes');
  const [
    {
      urls: [url],
      type,
    },
  ] = shareSheet.shown;
  expect(url).toMatch(/^file:.*\/himnario-copia-2027-01-10\.json$/);
  expect(type).toBe('application/json');

  await disk.reset();
  await relaunch();
  picker.choice = fs.readFileSync(url.replace('file://', ''));
  await openHymn(3);
  await tap('nav.back', 'tab.settings', 'settings.restore');
  expect(sheet()).toHaveTextContent(/2 favorites.*1 collection.*1 note/);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(disk.get('favorites')).toBeUndefined();
  await tap('restore.confirm');
  expect(screen.getByText('The copy was restored')).toBeVisible();
  await tap('tab.favorites');
  expect(numbersShown('favorites.row')).toEqual([2, 1]);
  await tap('tab.collections', 'collections.collection.1');
  expect(numbersShown('collection.row')).toEqual([3, 1, 2]);
  await tap('collection.row.3');
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Sol/);
});

test('no copy is made of data that could not be read, and with no notes nothing is asked', async () => {
  await openSettings({favorites: favoritesOf(1)});
  disk.beforeRead = key => key === 'favorites' && disk.fail();
  await tap('settings.backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/was not saved/);
  disk.beforeRead = null;
  await tap('settings.backup');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(shareSheet.shown).toHaveLength(1);
});

test.each([
  ['restore.keepMine', 'Mía'],
  ['restore.close', 'Mía'],
  ['restore.keepCopy', version1.notes[0].body],
])('where a note differs it asks, and %s leaves %j', async (answer, body) => {
  await openSettings(noteOn(1, 'Mía'));
  await pick();
  await tap('restore.confirm');
  expect(sheet()).toHaveTextContent(/1 note differs/);
  await tap(answer);
  expect(disk.get('notes.1').body).toBe(body);
});

test.each([
  [/another hymnal: Gloria.*holds/, {book: {title: 'Gloria'}}],
  [/another edition.*holds/, {}],
  [
    /Part of the copy is damaged.*1 favorite/,
    {favorites: [null, ...favoritesOf(4)]},
  ],
])('the summary first says %s', async (warning, changes) => {
  await openSettings();
  await pick(changes);
  expect(sheet()).toHaveTextContent(warning);
});

test('the message about a wrong file goes when a right one is picked', async () => {
  await openSettings();
  await pick({version: 2});
  expect(screen.getByTestId('notice')).toHaveTextContent(/newer version/);
  await pick();
  await tap('restore.cancel');
  expect(screen.queryByTestId('notice')).toBeNull();
});
