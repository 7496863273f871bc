// Acceptance checks 6 to 10.
import {screen} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import {getHymn} from '../../data/hymnal/book';
import {
  accessibilityAction,
  launch,
  numbersShown,
  openHymn,
  recent,
  relaunch,
  tap,
  tapText,
  type,
} from '../../jest/app';
import {disk} from '../../jest/disk';

const order = () => numbersShown('collection.row');
const shared = () => Share.open.mock.lastCall[0];

async function writeNote(text) {
  await tap('hymn.note');
  await type('note.input', text);
  await tap('note.save');
}

beforeEach(launch);

test('check 6: a collection is built, reordered and kept', async () => {
  await tap('tab.collections', 'collections.new');
  await type('name.input', 'Domingo');
  await tap('name.save', 'nav.back');
  for (const number of [1, 2, 3]) {
    await openHymn(number);
    await tap('hymn.addToCollection', 'addTo.row.1', 'nav.back');
  }
  await tap('tab.collections', 'collections.collection.1');
  await accessibilityAction('collection.row.3', 'moveUp');
  await accessibilityAction('collection.row.3', 'moveUp');
  await relaunch();
  await tap('tab.collections', 'collections.collection.1');
  expect(order()).toEqual([3, 1, 2]);
  await tap('collection.row.1', 'hymn.addToCollection', 'addTo.row.1');
  expect(screen.getByText('Already in this collection')).toBeVisible();
  expect(disk.get('history')[0].hymnNumber).toBe(1);
});

test('check 7: a theme is read-only, and its copy is editable', async () => {
  await tap('tab.collections');
  await tapText('Navidad');
  expect(
    screen.getByTestId('theme.row.110').props.accessibilityActions,
  ).toBeUndefined();
  await tapText('Copy to my collections');
  await accessibilityAction('collection.row.111', 'remove');
  expect(order()).toEqual([110, 112, 118]);
});

test('check 8: a note shows, survives a failed save, and goes when emptied', async () => {
  await openHymn(4);
  disk.beforeWrite = disk.fail;
  await writeNote('En Sol');
  await tap('nav.back');
  await tapText('Keep editing');
  expect(screen.getByTestId('note.input')).toHaveDisplayValue('En Sol');
  disk.beforeWrite = null;
  await tap('note.save');
  await relaunch();
  await openHymn(4);
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Sol/);
  expect(screen.getByTestId('hymn.note')).toHaveAccessibleName('Edit the note');
  await writeNote('  ');
  expect(screen.queryByTestId('hymn.notePreview')).toBeNull();
  expect(disk.get('notes.4')).toBeUndefined();
});

test('check 9: a note is shared only when asked for, each time', async () => {
  await openHymn(1);
  await writeNote('privado');
  await tap('hymn.share', 'share.includeNote', 'share.text');
  expect(shared().message).toContain('privado');
  await tap('hymn.share', 'share.text');
  expect(shared().message).toContain(getHymn(1).stanzas[2]);
  expect(shared().message).toMatch(/Tune: Olivar$/);
});

test('check 10: three hymns reach the share sheet as a PDF, or it says why not', async () => {
  generatePDF.mockRejectedValueOnce(new Error('failed'));
  await tap(
    'tab.collections',
    'collections.theme.2',
    'theme.copy',
    'collection.share',
    'share.pdf',
  );
  expect(screen.getByText('Could not create PDF')).toBeVisible();
  generatePDF.mockResolvedValueOnce({filePath: '/cache/draft.pdf'});
  await tap('collection.share', 'share.pdf');
  expect(generatePDF.mock.lastCall[0].html.match(/<section>/g)).toHaveLength(3);
  expect(shared()).toEqual({
    url: 'file:///cache/pdf/bautismo.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('favorites are newest first, open into Recent, and can be removed', async () => {
  for (const number of [2, 1]) {
    await openHymn(number);
    await tap('hymn.favorite', 'nav.back');
  }
  await tap('tab.favorites', 'favorites.row.2', 'nav.back');
  expect(numbersShown('favorites.row')).toEqual([1, 2]);
  await accessibilityAction('favorites.row.1', 'remove');
  expect(numbersShown('favorites.row')).toEqual([2]);
  await tap('tab.home');
  expect(recent()).toEqual([2, 1]);
});

test('the heart unfavorites too', async () => {
  await openHymn(2);
  await tap('hymn.favorite', 'hymn.favorite');
  expect(disk.get('favorites')).toEqual([]);
});

test('a new collection made from a hymn holds that hymn', async () => {
  await openHymn(2);
  await tap('hymn.addToCollection', 'addTo.new');
  await type('name.input', 'Retiro');
  await tap(
    'name.save',
    'nav.back',
    'tab.collections',
    'collections.collection.1',
  );
  expect(order()).toEqual([2]);
});
