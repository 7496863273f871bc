import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

const SUB_FOLDER = '/iglesia/himnario/';
const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.png': 'image/png',
};

/**
 * A web host that gzips, and serves `host.folder` from a sub-folder. A test may
 * change that, its `cacheControl`, and `alter`, which gets a file's name and
 * bytes and gives the bytes to send, null for a 404, or 'cut' to hang up halfway.
 */
export async function startHost(folder) {
  const host = {
    folder,
    cacheControl: 'no-cache',
    alter: (name, bytes) => bytes,
    sent: [],
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  const server = http.createServer(async (request, response) => {
    const {pathname} = new URL(request.url, host.url);
    const name = pathname.slice(SUB_FOLDER.length) || 'index.html';
    const file = path.join(host.folder, name);
    const bytes =
      pathname.startsWith(SUB_FOLDER) &&
      fs.existsSync(file) &&
      fs.readFileSync(file);
    const answer = bytes && (await host.alter(name, bytes));
    const body = gzipSync(answer === 'cut' ? bytes : answer || 'Not found');
    host.sent.push({name, size: body.length});
    response.writeHead(answer ? 200 : 404, {
      'Cache-Control': host.cacheControl,
      'Content-Encoding': 'gzip',
      'Content-Length': body.length,
      'Content-Type': TYPES[path.extname(name)] ?? 'text/plain',
      Vary: 'Accept-Encoding, User-Agent',
    });
    if (answer === 'cut') {
      response.write(body.subarray(0, body.length / 2), () =>
        response.destroy(),
      );
    } else {
      response.end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  host.url = `http://127.0.0.1:${server.address().port}${SUB_FOLDER}`;
  return host;
}
