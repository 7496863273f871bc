// Importing this, before any of the app, puts the real adapters and the real
// JavaScript of their libraries over fakes of the libraries' native modules.
import {bridge} from './bridge';
import {network} from './downloader';
import {caches, RNFSManager} from './files';
import {NotifeeApiModule, notifications} from './notifee';
import {HtmlToPdf, printer, RNShare, shareSheet} from './sharing';
import {speaker, TrackPlayerModule} from './trackPlayer';

export {bridge, delay, nativeError, never, SYSTEMS} from './bridge';
export {caches, network, notifications, printer, shareSheet, speaker};

jest.unmock('../../device/audioFiles');
jest.unmock('../../device/notifier');
jest.unmock('../../device/player');
jest.unmock('../../device/sampleAudio');
jest.unmock('react-native-fs');
jest.unmock('react-native-html-to-pdf');
jest.unmock('react-native-share');

function link() {
  Object.assign(require('react-native').NativeModules, {
    HtmlToPdf,
    NotifeeApiModule,
    RNFSManager,
    RNShare,
    TrackPlayerModule,
  });
}

/** Starts the JavaScript afresh on `os`. What is required next is a new copy. */
export function startOn(os) {
  jest.resetModules();
  speaker.killApp();
  bridge.os = os;
  require('react-native').Platform.OS = os;
  link();
}

link();

beforeEach(() => {
  jest.clearAllTimers();
  Object.assign(bridge, {os: 'ios', isFull: false});
  [network, caches, notifications, printer, shareSheet, speaker].forEach(part =>
    part.reset(),
  );
});

afterAll(() => {
  network.reset();
  caches.remove();
});
