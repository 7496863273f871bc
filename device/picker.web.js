import {legacyHookDecode} from '@exodus/bytes/encoding-browser.js';

const ID = 'file-picker';

export async function pickText(checkSize) {
  // An old browser sends no event when its picker is closed, which leaves this.
  document.getElementById(ID)?.remove();
  const input = Object.assign(document.createElement('input'), {
    hidden: true,
    id: ID,
    type: 'file',
  });
  // In the page, it cannot be collected while the picker is open.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const [file] = input.files;
  if (!file) {
    return null;
  }
  checkSize(file.size);
  return legacyHookDecode(
    new Uint8Array(await new Response(file).arrayBuffer()),
  );
}
