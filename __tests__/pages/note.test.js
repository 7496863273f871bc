import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {hymnNumbers} from '../../data/hymnal/book';
import {
  launch,
  openHymn,
  tap,
  tapText,
  type,
  visit,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';

const listen = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  listen.mockClear();
  await disk.put('notes.4', {body: 'En Sol', updatedAt: '2027-01-03'});
  await launch();
  await openHymn(4);
  await tap('hymn.note');
});

test("the system's back asks before discarding changes", async () => {
  await type('note.input', 'En Re');
  expect(screen.getByText('5 / 5000')).toBeVisible();
  act(() => listen.mock.calls.some(([, onBack]) => onBack()));
  await wait();
  await tapText('Discard');
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Sol/);
});

test('Delete asks first, and coming back records no open', async () => {
  disk.writes = [];
  await tap('note.delete', 'confirm.no', 'note.delete', 'confirm.yes');
  expect(screen.getByTestId('hymn.note')).toHaveAccessibleName('Add a note');
  expect(disk.writes).toEqual(['notes.4']);
});

test('a note is still there after more hymns than are kept in memory', async () => {
  await tap('note.save', 'nav.back');
  await visit(...hymnNumbers.slice(-21));
  await openHymn(4);
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Sol/);
});
