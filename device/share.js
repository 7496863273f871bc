import {toBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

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
export async function sendFile({name, bytes, type}) {
  const folder = `${RNFS.CachesDirectoryPath}/sent`;
  if (await RNFS.exists(folder)) {
    await RNFS.unlink(folder);
  }
  await RNFS.mkdir(folder);
  await RNFS.writeFile(`${folder}/${name}`, toBase64(bytes), 'base64');
  await openShareSheet({url: `file://${folder}/${name}`, type});
}
