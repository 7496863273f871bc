// A browser gives all of a host's folders one storage, so two books there would
// share their notes. The first folder that is opened uses plain names, and any
// other puts its path before them.
const FIRST_FOLDER = 'firstFolder';

const folder = new URL('.', location.href).pathname;

function firstFolder() {
  try {
    if (localStorage.getItem(FIRST_FOLDER) === null) {
      localStorage.setItem(FIRST_FOLDER, folder);
    }
    return localStorage.getItem(FIRST_FOLDER);
  } catch {
    // Storage that is blocked or full is reported when the user's data meets it.
    return folder;
  }
}

export const STORAGE_PREFIX = firstFolder() === folder ? '' : folder;
