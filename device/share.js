import {Platform} from 'react-native';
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
