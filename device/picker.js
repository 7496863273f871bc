import {fromBase64} from '@exodus/bytes/base64.js';
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

// A second tap, before the picker has covered the row, finds it in progress.
const NO_FAULT = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function noneIfCancelled(error) {
  if (!NO_FAULT.includes(error.code)) {
    throw error;
  }
  return [];
}

/**
 * Resolves to the text of a file that the user picks, or to null if they cancel.
 * `checkSize(bytes)` is called once there is a file, and may throw to refuse it.
 */
export async function pickText(checkSize) {
  // Any type is offered, since mail and chat apps relabel a JSON file.
  const [picked] = await pick().catch(noneIfCancelled);
  if (!picked) {
    return null;
  }
  checkSize(picked.size ?? 0);
  const [local] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (local.status === 'error') {
    throw new Error(local.copyError);
  }
  const path = decodeURIComponent(local.localUri);
  try {
    // An Android provider need not tell the size beforehand.
    checkSize((await RNFS.stat(path)).size);
    return legacyHookDecode(fromBase64(await RNFS.readFile(path, 'base64')));
  } finally {
    // The picker made a folder for this one file.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

/** Opens the system's save dialog. Resolves to 'saved', unless the user cancels. */
export async function saveAs(url, {name: fileName, type: mimeType}) {
  const options = {sourceUris: [url], fileName, mimeType};
  const [target] = await saveDocuments(options).catch(noneIfCancelled);
  if (target?.error) {
    throw new Error(target.error);
  }
  return target && 'saved';
}
