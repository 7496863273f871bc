import {screen} from '@testing-library/react-native';

import {readRecord, writeRecord} from '../../data/storage/disk';
import {launch, recent, relaunch, tap, visit} from '../../jest/app';
import {disk} from '../../jest/disk';
import {historyOf} from '../../tools/book/userData';

const setAside = () =>
  Object.entries(disk.contents())
    .filter(([key]) => key.startsWith('damaged.'))
    .map(([, text]) => text);

test.each([
  '{"version":1,"data":[{"hym',
  'null',
  '[]',
  '{"version":1,"data":7}',
])('damaged history %j is set aside, and the user is told once', async text => {
  await disk.putText('history', text);
  await launch();
  expect(screen.getByText(/damaged/)).toBeVisible();
  await visit(12);
  await relaunch();
  expect(screen.queryByText(/damaged/)).toBeNull();
  expect(recent()).toEqual([12]);
  expect(setAside()).toEqual([text]);
});

test('damaged text that cannot be set aside is not replaced', async () => {
  await disk.putText('history', 'half a val');
  disk.beforeWrite = key => key.startsWith('damaged.') && disk.fail();
  await launch();
  await visit(12);
  expect(disk.contents().history).toBe('half a val');
});

test('on a full disk, what is readable still shows, and is set aside only once', async () => {
  const text = JSON.stringify({version: 1, data: historyOf(1, 2)}).slice(0, -1);
  await disk.putText('history', text);
  disk.beforeWrite = disk.fail;
  await launch();
  expect(recent()).toEqual([1, 2]);
  disk.beforeWrite = key => key === 'history' && disk.fail();
  await visit(12);
  disk.beforeWrite = null;
  await visit(45);
  expect(recent()).toEqual([45, 1, 2]);
  expect(setAside()).toEqual([text]);
});

test("damage is named, and only when the data is the user's", async () => {
  await disk.putText('validatedBook', '{');
  await launch();
  expect(screen.queryByTestId('notice')).toBeNull();
  await disk.putAll({favorites: 7, collections: 7, items: 7});
  await relaunch();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /in: Collections, Favorites\./,
  );
});

test('sound settings survive a damaged one', async () => {
  await disk.put('settings', {fontSize: 'XL', notifyTime: '25:61'});
  await launch();
  expect(disk.get('settings')).toEqual({
    fontSize: 'XL',
    notifyEnabled: false,
    notifyTime: '08:00',
  });
});

test('data from a newer format is never overwritten, and hymns still open', async () => {
  await disk.put('history', {shape: 'unknown'}, 2);
  const before = disk.contents().history;
  await launch();
  await tap('home.daily.open');
  expect(screen.getByTestId('hymn.stanza.1')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/newer version/);
  expect(disk.contents().history).toBe(before);
});

test('a failed read blocks writes until a read succeeds', async () => {
  await disk.put('history', historyOf(1, 2));
  disk.beforeRead = key => key === 'history' && disk.fail();
  await launch();
  await visit(12);
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not read/);
  expect(disk.get('history')).toEqual(historyOf(1, 2));

  disk.beforeRead = null;
  await visit(45);
  expect(recent()).toEqual([45, 1, 2]);
});

describe('a record', () => {
  const record = {key: 'trial', salvage: data => data};

  test('is upgraded one step at a time from its stored version', async () => {
    const upgrades = [data => `${data} two`, data => `${data} three`];
    await disk.put('trial', 'one', 1);
    expect((await readRecord({...record, upgrades})).value).toBe(
      'one two three',
    );
    await disk.put('trial', 'two', 2);
    expect((await readRecord({...record, upgrades})).value).toBe('two three');
  });

  test('is refused if Android could not read it back', async () => {
    const largest = '€'.repeat(649000);
    await writeRecord(record, largest);
    await expect(writeRecord(record, '€'.repeat(700000))).rejects.toThrow(
      'tooLarge',
    );
    expect((await readRecord(record)).value).toBe(largest);
  });
});
