// A browser gives all of a host's pages one storage, so the app puts its folder's
// path before each name. Versions 1 and 2 gave plain names to the first folder
// that was opened on a host, and that folder keeps them.
const FIRST_FOLDER = 'firstFolder';
const VERSION_1_KEY =
  /^(settings|history|favorites|collections|items|notes\.\d+|playedAudio|validatedBook)$/;

const folder = new URL('.', location.href).pathname;

const hasDataUnder = prefix =>
  Object.keys(localStorage).some(
    key =>
      key.startsWith(prefix) &&
      VERSION_1_KEY.test(key.slice(prefix.length)) &&
      localStorage.getItem(key).startsWith('{"version":1,"data":'),
  );

function firstFolder() {
  let first = null;
  try {
    first = localStorage.getItem(FIRST_FOLDER);
    // Version 1 did not note its folder, and two books must not both take its data.
    if (first === null && hasDataUnder('') && !hasDataUnder(folder)) {
      first = folder;
      localStorage.setItem(FIRST_FOLDER, folder);
    }
  } catch {
    // Storage that is blocked or full is reported when the user's data meets it.
  }
  return first;
}

export const STORAGE_PREFIX = firstFolder() === folder ? '' : folder;
