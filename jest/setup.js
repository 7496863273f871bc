import {resetDevice} from './device';
import {disk} from './disk';
import {phone} from './phone';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./disk').asyncStorage,
);
jest.mock(
  '@sayem314/react-native-keep-awake',
  () => require('./phone').keepAwake,
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'en'}],
  uses24HourClock: () => require('./phone').phone.uses24HourClock,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('../device/notifier', () => require('./device'));
jest.mock('../device/player', () => require('./device'));
jest.mock('../device/audioFiles', () => require('./device'));
jest.mock('../device/sampleAudio', () => ({SAMPLE_AUDIO_BASE: 'audio'}));
jest.mock('@react-native-documents/picker', () => ({errorCodes: {}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  writeFile: jest.fn(),
}));

// The stack navigator uses InteractionManager, and React Native says once that
// it is deprecated. This can go when the navigator stops.
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
require('react-native').InteractionManager;
warn.mockRestore();

// The draggable list passes Reanimated's hooks an argument that phones ignore.
// This can go when it stops.
const DRAG_NOISE = 'Dependencies should only be used on the web';
const warnings = [];

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 10, 30)});
  await disk.reset();
  phone.reset();
  resetDevice();
  // A warning from React or a library fails the test that caused it.
  warnings.length = 0;
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockClear()
      .mockImplementation((...words) => warnings.push(words.join(' ')));
  }
});

afterEach(() => {
  expect(warnings.filter(text => !text.includes(DRAG_NOISE))).toEqual([]);
});
