import {checkAudioBase} from '../../tools/appSettings.js';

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
