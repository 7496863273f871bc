import {audioBase as configuredBase} from '../../app.json';
import {audioFiles} from '../../device/audioFiles';
import {SAMPLE_AUDIO_BASE} from '../../device/sampleAudio';
import {audioUrl, cacheName, filesToEvict} from '../../logic/audioCache';
import {aboutBook} from '../hymnal/book';
import {discard, downloadTune} from './download';

const audioBase = () =>
  configuredBase || (aboutBook.sample && SAMPLE_AUDIO_BASE);

export const canListenTo = hymn => Boolean(audioBase() && hymn.audioKey);

export const forgetTune = key => discard(cacheName(key));

/**
 * Resolves to a local address for a tune, which it downloads if need be.
 * `updatePlayed(update)` changes the list of the files that have been played,
 * latest first, and resolves to the new list.
 */
export async function cachedTune(key, {signal, updatePlayed}) {
  const name = cacheName(key);
  let files = await audioFiles.list();
  if (!files.some(file => file.name === name) && !signal.aborted) {
    await downloadTune(audioUrl(audioBase(), key), name, signal);
    files = await audioFiles.list();
  }
  // A newer request may have a download under way, which eviction would delete.
  if (signal.aborted) {
    throw new Error('The tune is no longer wanted');
  }

  const present = new Set(files.map(file => file.name));
  const played = await updatePlayed(earlier => [
    name,
    ...earlier.filter(other => other !== name && present.has(other)),
  ]);
  await Promise.all(
    filesToEvict(files, played).map(file => discard(file.name)),
  );
  return audioFiles.uriOf(name);
}
