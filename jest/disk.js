// AsyncStorage's own in-memory mock, with the faults and limits of a phone.
import memory from '@react-native-async-storage/async-storage/jest/async-storage-mock';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export const disk = {
  /** The key of each write that was attempted. */
  writes: [],
  /** Awaited before each operation, to delay it or, by throwing, fail it. */
  beforeWrite: null,
  beforeRead: null,

  async reset() {
    Object.assign(disk, {writes: [], beforeWrite: null, beforeRead: null});
    await memory.clear();
  },
  contents: () => ({...memory.__INTERNAL_MOCK_STORAGE__}),
  get: key => JSON.parse(disk.contents()[key] ?? '{}').data,
  put: (key, data, version = 1) =>
    disk.putText(key, JSON.stringify({version, data})),
  putAll: values =>
    Promise.all(Object.entries(values).map(entry => disk.put(...entry))),
  putText: (key, text) => memory.setItem(key, text),

  fail() {
    throw new Error('database or disk is full');
  },
  /** Holds up every write, or read, until the returned function is called. */
  stall(hook = 'beforeWrite') {
    let release;
    const gate = new Promise(resolve => (release = resolve));
    disk[hook] = () => gate;
    return release;
  },
};

const writing =
  method =>
  async (key, ...rest) => {
    disk.writes.push(key);
    await disk.beforeWrite?.(key);
    return memory[method](key, ...rest);
  };

export const asyncStorage = {
  setItem: writing('setItem'),
  removeItem: writing('removeItem'),
  getAllKeys: () => memory.getAllKeys(),
  async getItem(key) {
    await disk.beforeRead?.(key);
    const text = await memory.getItem(key);
    if (Buffer.byteLength(text ?? '') > ANDROID_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return text;
  },
};
