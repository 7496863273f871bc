import {once} from 'node:events';
import http from 'node:http';

import sirv from 'sirv';

/** Serves a folder on loopback. Port 0 takes any free one. */
export async function serveFolder(folder, port = 0) {
  const server = http.createServer(sirv(folder, {dev: true, etag: true}));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

// A fixed port keeps the browser's saved data from one run to the next.
const USUAL_PORT = '8645';

export const PORT_OPTION = {port: {type: 'string', default: USUAL_PORT}};

/** Serves the preview for a person, and prints its address. */
export async function announcePreview(folder, port) {
  if (!/^\d+$/.test(port) || port > 65535) {
    throw new Error(`--port takes a number up to 65535, not "${port}".`);
  }
  try {
    const {url} = await serveFolder(folder, Number(port));
    console.log(`Hymnal Reader is at ${url} (Ctrl+C stops it)`);
  } catch (error) {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  }
}
