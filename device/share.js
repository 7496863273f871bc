import {toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import {saveAs} from './picker';

// iOS loses its share sheet if one of our popups is still closing.
const POPUP_CLOSING_MS = Platform.OS === 'ios' ? 400 : 0;

async function openShareSheet(content) {
  await new Promise(resolve => setTimeout(resolve, POPUP_CLOSING_MS));
  await Share.open({...content, failOnCancel: false});
}

export const sendText = message => openShareSheet({message});

export const sendPdf = path =>
  openShareSheet({url: `file://${path}`, type: 'application/pdf'});

/** Only the latest file is kept, since it may hold notes that were since deleted. */
async function fileUrlOf({name, bytes}) {
  const folder = `${RNFS.CachesDirectoryPath}/sent`;
  if (await RNFS.exists(folder)) {
    await RNFS.unlink(folder);
  }
  await RNFS.mkdir(folder);
  await RNFS.writeFile(`${folder}/${name}`, toBase64(bytes), 'base64');
  return `file://${folder}/${name}`;
}

const sendFile = async file =>
  openShareSheet({url: await fileUrlOf(file), type: file.type});

const saveFile = async file => saveAs(await fileUrlOf(file), file);

/**
 * The functions that take a file's `{name, bytes, type}` out of the app. iOS's
 * share sheet can also save it, but Android's lists only apps that take one.
 */
export const fileOutlets = () =>
  Platform.OS === 'android'
    ? {save: saveFile, send: sendFile}
    : {save: sendFile};
