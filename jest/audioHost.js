// An audio host on loopback, which the app's `audioBase` setting points at.
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import config from '../app.json';

export const TUNE = fs.readFileSync(
  path.join(__dirname, '../sample/audio/45.mp3'),
);

let server;

export const audioHost = {
  async start() {
    Object.assign(audioHost, {
      /** Each `{url, response}`, which a test may go on writing to. */
      requests: [],
      answer: response => response.end(TUNE),
    });
    server = http.createServer(({url}, response) => {
      audioHost.requests.push({url, response});
      audioHost.answer(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    config.audioBase = `http://127.0.0.1:${server.address().port}/tunes/`;
  },
  stop: () =>
    new Promise(resolve => {
      server.close(resolve);
      server.closeAllConnections();
    }),
};
