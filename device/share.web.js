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
