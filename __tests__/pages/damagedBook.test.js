import {screen} from '@testing-library/react-native';
import book from 'bundled-book';
import {Linking} from 'react-native';

import {launch, relaunch, tapText} from '../../jest/app';
import {disk} from '../../jest/disk';

const soundLeaves = [...book.leaves];
afterEach(() => book.leaves.splice(0, Infinity, ...soundLeaves));

/** Empties the stanzas of one hymn, or of all of them. */
function damage(number) {
  const broken = text => {
    const hymn = text.includes('"stanzas"') && JSON.parse(text);
    return hymn && [hymn.number, undefined].includes(number)
      ? JSON.stringify({...hymn, stanzas: []})
      : text;
  };
  soundLeaves.forEach((leaf, index) => {
    book.leaves[index] = () => leaf().map(broken);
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
