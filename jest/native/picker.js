// The document picker's native module, with the calls of react-native-fs that
// only the picker and a sent file use. Import it in place of ./index.
import './index';

import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {bridge, nativeError} from './bridge';
import {caches, RNFSManager} from './files';

jest.unmock('@react-native-documents/picker');

const URIS = {
  android: 'content://com.android.providers.downloads.documents/document/7',
  ios: 'file:///tmp/Inbox/mi%20copia.json',
};

let isOpen;
let beingSaved;

export const picker = {
  reset() {
    isOpen = false;
    /** `choice` is the picked file's contents, or a promise of them. Null cancels. */
    Object.assign(picker, {choice: null, hidesSize: false, copyError: null});
    /** What the save dialog has written, unless it `isDismissed`. */
    Object.assign(picker, {saved: [], isDismissed: false});
  },
};

const RNDocumentPicker = {
  async pick() {
    if (isOpen) {
      throw nativeError('ASYNC_OP_IN_PROGRESS');
    }
    isOpen = true;
    const choice = await picker.choice;
    isOpen = false;
    if (choice === null) {
      throw nativeError('OPERATION_CANCELED');
    }
    const size = picker.hidesSize ? null : Buffer.byteLength(choice);
    return [
      {uri: URIS[bridge.os], name: 'mi copia.json', nativeType: null, size},
    ];
  },

  // Android saves in two calls: the dialog, and then the writing.
  async saveDocument(options) {
    if (picker.isDismissed) {
      throw nativeError('OPERATION_CANCELED');
    }
    beingSaved = options;
    return {uri: URIS.android};
  },

  async writeDocuments({uri}) {
    const {sourceUris, ...file} = beingSaved;
    if (!picker.copyError) {
      const text = fs.readFileSync(fileURLToPath(sourceUris[0]), 'utf8');
      picker.saved.push({...file, text});
    }
    return [{uri, name: file.fileName, error: picker.copyError}];
  },

  // It reports a failure in its result, and never rejects.
  async keepLocalCopy({files: [{uri: sourceUri, fileName}]}) {
    const copyError =
      sourceUri === URIS[bridge.os] ? picker.copyError : 'No such file';
    if (copyError) {
      return [{status: 'error', sourceUri, copyError}];
    }
    const file = caches.put(`${randomUUID()}/${fileName}`);
    fs.writeFileSync(file, await picker.choice);
    return [{status: 'success', sourceUri, localUri: pathToFileURL(file).href}];
  },
};

Object.assign(RNFSManager, {
  stat: async file => ({size: fs.statSync(file).size}),
  readFile: async file => fs.readFileSync(file, 'base64'),
  writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
});
Object.assign(require('react-native').NativeModules, {RNDocumentPicker});

beforeEach(picker.reset);
