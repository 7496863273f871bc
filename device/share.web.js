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

let download;

export async function sendFile({name, bytes, type}) {
  // A browser may ask before it downloads, so an address lasts until the next.
  URL.revokeObjectURL(download);
  download = URL.createObjectURL(new Blob([bytes], {type}));
  Object.assign(document.createElement('a'), {
    download: name,
    href: download,
  }).click();
  return 'downloaded';
}
