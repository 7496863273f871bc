import {screen} from '@testing-library/react-native';
import book from 'bundled-book';
import {Linking} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import {launch, relaunch, tap, tapText} from '../../jest/app';
import {disk} from '../../jest/disk';
import {noteOn} from '../../tools/book/userData';

const soundTexts = [...book.texts];
const rewriteTexts = rewrite =>
  Object.assign(book.texts, soundTexts.map(rewrite));
afterEach(() => rewriteTexts(text => text));

/** Empties the stanzas of one hymn, or of all of them. */
function damage(number) {
  rewriteTexts(text => {
    const hymn = text.includes('"stanzas"') && JSON.parse(text);
    return hymn && [hymn.number, undefined].includes(number)
      ? JSON.stringify({...hymn, stanzas: []})
      : text;
  });
}

test('a book that fails validation offers "Reinstall the app", on every launch', async () => {
  damage(645);
  await launch();
  await relaunch();
  expect(screen.queryByTestId('home.daily')).toBeNull();
  await tapText('Reinstall the app');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('damage that breaks Home itself ends on the same screen', async () => {
  damage();
  console.error.mockImplementationOnce(() => {});
  await launch();
  expect(screen.getByText('Reinstall the app')).toBeVisible();
});

test('a book is validated once, and again when it changes', async () => {
  await launch();
  expect(disk.get('validatedBook')).toBe(book.hash);
  damage(645);
  await relaunch();
  expect(screen.getByTestId('home.daily')).toBeVisible();

  await disk.put('validatedBook', 'the hash of an earlier book');
  await relaunch();
  expect(screen.getByText('Reinstall the app')).toBeVisible();
});

test.each([
  ['one hymn', '"number":645'],
  ['every text', ''],
])(
  'where %s does not parse, the screen warns and saves a copy',
  async (_, mark) => {
    rewriteTexts(text => (text.includes(mark) ? text.slice(0, -1) : text));
    console.error.mockImplementation(() => {});
    await disk.putAll(noteOn(1, 'En Sol'));
    await launch();
    expect(screen.getByText(/Reinstalling erases/)).toBeVisible();
    await tap('damagedBook.backup', 'backup.withNotes');
    const [path, base64] = RNFS.writeFile.mock.lastCall;
    expect(Buffer.from(base64, 'base64').toString()).toContain('En Sol');
    expect(Share.open.mock.lastCall[0].url).toBe(`file://${path}`);
  },
);
