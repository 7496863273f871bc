// react-native-fs's native module, on a temporary folder.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {bridge, EVENT_SOURCE, nativeError} from './bridge';
import {downloadFile, stopDownload} from './downloader';

const CACHES = fs.mkdtempSync(path.join(os.tmpdir(), 'hymnal-caches-'));

/** The app's cache folder. */
export const caches = {
  pathOf: (...names) => path.join(CACHES, ...names),
  namesIn(folder) {
    const place = caches.pathOf(folder);
    return fs.existsSync(place) ? fs.readdirSync(place).sort() : [];
  },
  /** A file of any size, which takes no room on the disk. */
  put(name, size = 1000) {
    const file = caches.pathOf(name);
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, '');
    fs.truncateSync(file, size);
    return file;
  },
  remove: () => fs.rmSync(CACHES, {force: true, recursive: true}),
  reset() {
    caches.remove();
    fs.mkdirSync(CACHES);
  },
};

export const RNFSManager = {
  ...EVENT_SOURCE,
  RNFSCachesDirectoryPath: CACHES,
  downloadFile,
  stopDownload,
  // Android's figure includes the blocks that the system reserves for itself.
  getFSInfo: async () => ({
    freeSpace: bridge.isFull && bridge.os === 'ios' ? 0 : 128e6,
  }),
  exists: async file => fs.existsSync(file),
  mkdir: async folder => fs.mkdirSync(folder, {recursive: true}),
  unlink: async file => fs.rmSync(file, {recursive: true}),
  readDir: async folder =>
    fs
      .readdirSync(folder)
      .map(name => ({name, size: fs.statSync(path.join(folder, name)).size})),
  read: async (file, length, position) =>
    fs.readFileSync(file).toString('base64', position, position + length),
  async moveFile(from, to) {
    if (bridge.os === 'ios' && fs.existsSync(to)) {
      throw nativeError('ENSCOCOAERRORDOMAIN516');
    }
    fs.renameSync(from, to);
  },
};
