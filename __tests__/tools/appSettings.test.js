import fs from 'node:fs';

import {appSettings, checkAudioBase} from '../../tools/appSettings.js';

const platformsThatTake = address =>
  ['android', 'ios', 'web'].filter(platform => {
    try {
      checkAudioBase(address, platform);
      return true;
    } catch {
      return false;
    }
  });

test.each([
  [null, ['android', 'ios', 'web']],
  ['https://audio.example/tunes', ['android', 'ios', 'web']],
  ['http://127.0.0.1:9000/tunes/', ['web']],
  ['http://localhost', ['web']],
  ['http://[::1]:9000', ['web']],
  ['http://audio.example', []],
  ['http://localhost.example', []],
  ['http://127.0.0.1:80@audio.example', []],
])('an audioBase of %s builds for %j', (address, platforms) => {
  expect(platformsThatTake(address)).toEqual(platforms);
});

describe('webAddress', () => {
  function settingsWith(webAddress) {
    jest
      .spyOn(fs, 'readFileSync')
      .mockReturnValueOnce(Buffer.from(JSON.stringify({webAddress})));
    return appSettings();
  }
  afterEach(() => jest.restoreAllMocks());

  test.each([null, undefined, 'https://example.org/himnario/'])(
    'may be %s',
    address => expect(settingsWith(address).webAddress).toBe(address),
  );

  test.each([
    '',
    false,
    'example.org/himnario/',
    'http://example.org/',
    'https://example.org/mi himnario/',
    'https://example.org/#/himno/45',
  ])('may not be "%s"', address =>
    expect(() => settingsWith(address)).toThrow(/webAddress must be.*https/),
  );
});
