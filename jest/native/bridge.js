// What the fake native modules share: their system, and the way to JavaScript.

export const SYSTEMS = ['android', 'ios'];

export const bridge = {
  /** Whose sources the fakes follow. */
  os: 'ios',
  /** Whether the phone has no room for a download. */
  isFull: false,

  /** Sends an event when the test's clock has moved on by `ms`. */
  emit(name, body, ms = 0) {
    const {DeviceEventEmitter} = require('react-native');
    setTimeout(() => DeviceEventEmitter.emit(name, body), ms);
  },
};

export const EVENT_SOURCE = {addListener() {}, removeListeners() {}};

export const delay = ms => new Promise(resolve => setTimeout(resolve, ms));

export const never = () => new Promise(() => {});

export const nativeError = code => Object.assign(new Error(code), {code});
