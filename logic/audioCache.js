const CACHE_BYTES = 200e6;
export const LARGEST_TUNE_BYTES = 50e6;

export const audioUrl = (base, key) =>
  `${base.replace(/\/+$/, '')}/${encodeURIComponent(key)}.mp3`;

/** A file name that is safe in any file system and in a file:// address. */
export const cacheName = key =>
  `${key.replace(/[^a-z0-9-]/g, character => `_${character.charCodeAt(0).toString(16)}_`)}.mp3`;

/** Whether a file's first three bytes, as characters, are an ID3 tag or a frame. */
export const startsLikeMp3 = head =>
  head === 'ID3' || (head.charCodeAt(0) === 0xff && head.charCodeAt(1) >= 0xe0);

/**
 * The `{name, size}` files to delete. `played` names files, latest first. One
 * that it omits counts as the oldest, and an unfinished download always goes.
 */
export function filesToEvict(files, played) {
  const age = new Map(played.map((name, position) => [name, position]));
  const ageOf = ({name}) => age.get(name) ?? played.length;
  let kept = 0;
  return [...files]
    .sort((a, b) => ageOf(a) - ageOf(b))
    .filter(
      ({name, size}) => !name.endsWith('.mp3') || (kept += size) > CACHE_BYTES,
    );
}
