import {picker} from '../../jest/native/picker';

import {Platform} from 'react-native';

import {pickText} from '../../device/picker';
import {bridge, caches, SYSTEMS} from '../../jest/native';

function checkSize(bytes) {
  if (bytes > 100) {
    throw new Error('too large');
  }
}

describe.each(SYSTEMS)('on %s', os => {
  beforeEach(() => {
    bridge.os = Platform.OS = os;
  });
  afterEach(() => expect(caches.namesIn('.')).toEqual([]));

  test('a picked file gives its text, and cancelling gives null', async () => {
    expect(await pickText(checkSize)).toBeNull();
    picker.choice = 'Señor 🎵';
    expect(await pickText(checkSize)).toBe('Señor 🎵');
  });

  test('a second tap leaves the first picker to answer', async () => {
    picker.choice = 'uno';
    const answers = [pickText(checkSize), pickText(checkSize)];
    expect(await Promise.all(answers)).toEqual(['uno', null]);
  });

  test.each([false, true])(
    'a large file is refused (size hidden: %s)',
    async hidesSize => {
      Object.assign(picker, {choice: 'x'.repeat(101), hidesSize});
      await expect(pickText(checkSize)).rejects.toThrow('too large');
    },
  );

  test('a file that cannot be fetched is an error', async () => {
    Object.assign(picker, {choice: 'uno', copyError: 'Network is down'});
    await expect(pickText(checkSize)).rejects.toThrow('Network is down');
  });
});
