// The same files as on a phone, kept in the browser's Cache Storage.
import {STORAGE_PREFIX} from './storagePrefix.web';

const openCache = () => caches.open(`${STORAGE_PREFIX}audio`);

const addressOf = name => `/audio-cache/${name}`;

async function blobOf(name) {
  const response = await (await openCache()).match(addressOf(name));
  return response.blob();
}

const put = async (name, blob) =>
  (await openCache()).put(addressOf(name), new Response(blob));

async function fetchInto(url, name, onProgress, signal) {
  const response = await fetch(url, {
    cache: 'no-store',
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    signal,
  });
  const {body, headers, status} = response;
  const reader = body.getReader();
  const chunks = [];
  let size = 0;
  for (let chunk; (chunk = (await reader.read()).value);) {
    chunks.push(chunk);
    onProgress((size += chunk.length));
  }
  await put(name, new Blob(chunks, {type: 'audio/mpeg'}));
  return {status, size, expectedSize: Number(headers.get('content-length'))};
}

let lastUri;

export const audioFiles = {
  async list() {
    const requests = await (await openCache()).keys();
    const names = requests.map(({url}) => url.split('/').pop());
    return Promise.all(
      names.map(async name => ({name, size: (await blobOf(name)).size})),
    );
  },

  download(url, name, onProgress) {
    const controller = new AbortController();
    return {
      finished: fetchInto(url, name, onProgress, controller.signal),
      cancel: () => controller.abort(),
    };
  },

  async head(name, length) {
    const start = (await blobOf(name)).slice(0, length);
    // A Blob has arrayBuffer() only from iOS 14.5.
    const bytes = await new Response(start).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(bytes));
  },
  async rename(from, to) {
    await put(to, await blobOf(from));
    await audioFiles.remove(from);
  },
  remove: async name => (await openCache()).delete(addressOf(name)),
  async uriOf(name) {
    URL.revokeObjectURL(lastUri);
    lastUri = URL.createObjectURL(await blobOf(name));
    return lastUri;
  },
  isOutOfSpace: async error => error.name === 'QuotaExceededError',
};
