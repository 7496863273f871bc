// Each fixture is the text that a release wrote, when its own screens were driven
// under Jest through the same steps.
import {pick, restore} from './copies';

import {screen} from '@testing-library/react-native';

import {launch, numbersShown, recent, tap, tapText} from '../../jest/app';
import {disk} from '../../jest/disk';
import {notifications} from '../../jest/native';
import release1 from './writtenBy1.0.0.json';
import release2 from './writtenBy2.0.0.json';

const store = ({stored}) =>
  Promise.all(Object.entries(stored).map(entry => disk.putText(...entry)));

beforeEach(() => {
  notifications.permission = 'granted';
});

test.each([
  ['what 1.0.0 stored', () => store(release1)],
  ['what 2.0.0 stored', () => store(release2)],
  ["2.0.0's copy", () => restore(release2.copy)],
])('%s opens whole', async (_, bring) => {
  await bring();
  const {validatedBook, ...before} = disk.contents();
  await launch();
  expect(screen.queryByTestId('notice')).toBeNull();
  expect(disk.contents()).toMatchObject(before);
  expect(recent()).toEqual([2, 3, 1]);
  expect(disk.get('history')[1].place.stanza).toBe(2);
  expect(disk.get('settings').fontSize).toBe('XL');

  await tap('tab.favorites');
  expect(numbersShown('favorites.row')).toEqual([2, 1]);
  await tap('tab.collections');
  expect(screen.getByTestId('collections.collection.1')).toHaveTextContent(
    /Navidad.*4 hymns/,
  );
  await tapText('Día del Señor 🎵');
  expect(numbersShown('collection.row')).toEqual([3, 1, 2]);
  await tap('collection.row.1', 'hymn.note');
  expect(screen.getByTestId('note.input').props.value).toBe(
    'Más lento, en "Sol"\n\nJuan 3:16 🎵',
  );
});

test("2.0.0's draft opens, and is saved", async () => {
  await store(release2);
  await launch();
  await tap('home.recent.card.2', 'hymn.notePreview', 'note.save');
  expect(disk.get('notes.2').body).toBe('Sin guardar');
});

test("2.0.0's copy is sound, and changes nothing on the device that saved it", async () => {
  await store(release2);
  expect((await pick(release2.copy)).copy.wasDamaged).toBe(false);
  expect(await restore(release2.copy)).toBe('restore.done');
  expect(disk.contents()).toEqual(release2.stored);
});
