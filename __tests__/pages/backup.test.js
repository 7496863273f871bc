import {picker} from '../../jest/native/picker';

import fs from 'node:fs';

import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  launch,
  numbersShown,
  openHymn,
  relaunch,
  tap,
  type,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';
import {bridge, never, shareSheet} from '../../jest/native';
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
  const [url] = shareSheet.shown[0].urls;
  expect(url).toMatch(/^file:.*\/himnario-copia-2027-01-10\.json$/);
  expect(shareSheet.shown[0].type).toBe('application/json');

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

test('a note that differs keeps both texts, with no question', async () => {
  await openSettings(noteOn(1, 'Mía'));
  await pick();
  expect(sheet()).toHaveTextContent(/1 note differs/);
  await tap('restore.confirm');
  await openHymn(1);
  await tap('hymn.note');
  expect(screen.getByTestId('note.input').props.value).toBe(
    `Mía\n\n(What follows is from a copy)\n${version1.notes[0].body}`,
  );
});

test.each([
  [/5,000 characters: 1\./, 'x'.repeat(4990), {}],
  [/other hymnal's is not added: 1\./, 'Mía', {book: {title: 'Gloria'}}],
])('a note that stays as it is gets %s', async (reason, body, changes) => {
  await openSettings(noteOn(1, body));
  await pick(changes);
  expect(sheet()).toHaveTextContent(reason);
  await tap('restore.confirm');
  expect(screen.getByTestId('notice')).toHaveTextContent(/except.*: 1/);
  expect(disk.get('notes.1').body).toBe(body);
});

test('a draft does not replace a note that was restored beneath it, unasked', async () => {
  await launch();
  await openHymn(1);
  await tap('hymn.note');
  await type('note.input', 'Borrador');
  await relaunch();
  await tap('tab.settings');
  await pick();
  await tap('restore.confirm');
  await openHymn(1);
  await tap('hymn.note', 'note.save');
  expect(screen.getByTestId('confirm')).toHaveTextContent(/Más lento/);
  expect(disk.get('notes.1').body).toBe(version1.notes[0].body);
});

test('a picker that never answers leaves nothing waiting', async () => {
  await openSettings();
  picker.choice = never();
  await tap('settings.restore');
  expect(screen.queryByText(/Opening the file/)).toBeNull();
});

describe('on Android', () => {
  const row = () => screen.getByTestId('settings.backup');
  beforeEach(async () => {
    bridge.os = Platform.OS = 'android';
    await openSettings({favorites: favoritesOf(2)});
  });
  afterEach(() => {
    Platform.OS = 'ios';
  });

  test("a copy goes to the system's save dialog, or to the share sheet", async () => {
    await tap('settings.backup');
    expect(picker.saved).toEqual([
      {
        fileName: 'himnario-copia-2027-01-10.json',
        mimeType: 'application/json',
        text: expect.stringContaining(JSON.stringify(favoritesOf(2))),
      },
    ]);
    expect(row()).toHaveTextContent(/was saved/);
    expect(shareSheet.shown).toEqual([]);
    await tap('settings.backup.send');
    expect(shareSheet.shown).toMatchObject([{type: 'application/json'}]);
  });

  test('one that is cancelled or not written is not called saved', async () => {
    picker.isDismissed = true;
    await tap('settings.backup');
    expect(row()).not.toHaveTextContent(/was saved|Could not/);
    Object.assign(picker, {isDismissed: false, copyError: 'No output stream'});
    await tap('settings.backup');
    expect(row()).toHaveTextContent(/Could not save the copy/);
  });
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

test('the message about a wrong file waits on its own page, and on no other', async () => {
  await openSettings();
  await pick({version: 2});
  await wait(60000);
  expect(screen.getByTestId('notice')).toBeVisible();
  await tap('tab.home');
  expect(screen.queryByTestId('notice')).toBeNull();
});

test('the message about a wrong file goes when a right one is picked', async () => {
  await openSettings();
  await pick({version: 2});
  expect(screen.getByTestId('notice')).toHaveTextContent(/newer version/);
  await pick();
  await tap('restore.cancel');
  expect(screen.queryByTestId('notice')).toBeNull();
});
