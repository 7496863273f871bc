import {Refusal} from '../logic/refusal';

/** Resolves to 'copied' where the browser has no share sheet. */
export async function sendText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({text}).catch(error => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}

export const sendPdf = frame => frame.contentWindow.print();

// A page is never told whether a download began. The browser inside another app
// ignores one, and can be known only by its name.
const INSIDE_AN_APP = /; wv\)|FBAN|FBAV|Instagram/;

async function downloadFile({name, bytes, type}) {
  const link = document.createElement('a');
  if (!('download' in link) || INSIDE_AN_APP.test(navigator.userAgent)) {
    throw new Refusal('backup.noDownloads');
  }
  // A browser may ask before it downloads, so the address lasts as long as the page.
  const href = URL.createObjectURL(new Blob([bytes], {type}));
  Object.assign(link, {download: name, href}).click();
  return 'downloaded';
}

export const fileOutlets = () => ({save: downloadFile});
