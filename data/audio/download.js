import {audioFiles} from '../../device/audioFiles';
import {LARGEST_TUNE_BYTES, startsLikeMp3} from '../../logic/audioCache';

const STALL_MS = 20000;

let downloads = 0;

/** Deletes a file of the cache, if there is one by that name. */
export const discard = name => audioFiles.remove(name).catch(() => {});

/** Runs a download until it ends, stalls, grows too large or is aborted. */
function transfer(url, name, signal) {
  let stallTimer;
  let isOver = false;
  return new Promise((resolve, reject) => {
    const {finished, cancel} = audioFiles.download(url, name, noteProgress);
    function giveUp(reason) {
      if (!isOver) {
        cancel();
        // The file can still appear, for as long as the download takes to stop.
        Promise.allSettled([finished]).then(() => discard(name));
        reject(new Error(`The download ${reason}`));
      }
    }
    function noteProgress(bytes) {
      clearTimeout(stallTimer);
      if (bytes > LARGEST_TUNE_BYTES) {
        giveUp('is too large');
      } else if (!isOver) {
        stallTimer = setTimeout(() => giveUp('stalled'), STALL_MS);
      }
    }
    noteProgress(0);
    signal.addEventListener('abort', () => giveUp('was cancelled'));
    finished.then(resolve, reject);
  }).finally(() => {
    isOver = true;
    clearTimeout(stallTimer);
  });
}

/** Downloads an MP3 to the file `name`, which exists only if all went well. */
export async function downloadTune(url, name, signal) {
  const draft = `${Date.now()}-${++downloads}.part`;
  try {
    const {status, size, expectedSize} = await transfer(url, draft, signal);
    const isWhole =
      status === 200 && size >= expectedSize && size <= LARGEST_TUNE_BYTES;
    if (!isWhole || !startsLikeMp3(await audioFiles.head(draft, 3))) {
      throw new Error('The download is not a whole MP3');
    }
    await audioFiles.rename(draft, name);
  } catch (error) {
    await discard(draft);
    throw error;
  }
}
