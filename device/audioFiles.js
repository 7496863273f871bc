import RNFS from 'react-native-fs';

// The folder's path changes between installs, so only names are ever stored.
const FOLDER = `${RNFS.CachesDirectoryPath}/audio`;
const PROGRESS_EVERY_MS = 250;
const USUAL_TUNE_BYTES = 5e6;

// What Android says when it has no room to fill a file, or to create a file or a
// folder. The library rewords a file that cannot be created as a missing one.
const NO_SPACE_MESSAGE = /ENOSPC|ENOENT|Directory could not be created/;

const pathOf = name => `${FOLDER}/${name}`;

export const audioFiles = {
  /** Resolves to the `{name, size}` of each file. */
  async list() {
    // The system may have purged the folder.
    await RNFS.mkdir(FOLDER);
    const entries = await RNFS.readDir(FOLDER);
    return entries.map(({name, size}) => ({name, size: Number(size)}));
  },

  /**
   * Gives `{finished, cancel}`. `finished` resolves to `{status, size,
   * expectedSize}` for any answer. On Android a cancelled download goes on
   * until its next read, and can create its file before then.
   */
  download(url, name, onProgress) {
    let expectedSize = 0;
    let interrupt;
    const interrupted = new Promise((_, reject) => {
      interrupt = () => reject(new Error('The download was interrupted'));
    });
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile: pathOf(name),
      cacheable: false,
      connectionTimeout: 15000,
      progressInterval: PROGRESS_EVERY_MS,
      // iOS reports progress only if `begin` is given too.
      begin: ({contentLength}) => {
        expectedSize = contentLength;
        onProgress(contentLength);
      },
      progress: ({bytesWritten}) => onProgress(bytesWritten),
      // When a broken download could be resumed, iOS calls this and never settles.
      resumable: interrupt,
    });
    return {
      finished: Promise.race([promise, interrupted]).then(
        ({statusCode, bytesWritten}) => ({
          status: statusCode,
          size: bytesWritten,
          expectedSize,
        }),
      ),
      cancel: () => RNFS.stopDownload(jobId),
    };
  },

  head: (name, length) => RNFS.read(pathOf(name), length, 0, 'ascii'),
  rename: (from, to) => RNFS.moveFile(pathOf(from), pathOf(to)),
  /** Rejects if there is no such file. */
  remove: name => RNFS.unlink(pathOf(name)),
  uriOf: async name => `file://${pathOf(name)}`,

  /**
   * Whether a full phone explains `error`. It takes both signs: iOS can drop a
   * download's error, and Android's free space counts blocks that no app may use.
   */
  isOutOfSpace: async error =>
    NO_SPACE_MESSAGE.test(error.message) ||
    RNFS.getFSInfo().then(
      ({freeSpace}) => freeSpace < USUAL_TUNE_BYTES,
      () => false,
    ),
};
