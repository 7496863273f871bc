// react-native-fs's two downloaders, over real HTTP. Each outcome reaches the
// JavaScript when the test's clock next moves.
import fs from 'node:fs';
import http from 'node:http';

import {bridge} from './bridge';

const jobs = new Map();

/** Writes as it reads, and notices a stop only when a read returns. */
const androidDownloader = ({toFile}, {resolve, reject, hangUp}) => {
  let isStopped = false;
  return {
    begin: () => fs.writeFileSync(toFile, ''),
    receive(chunk) {
      if (isStopped) {
        hangUp();
        reject(new Error('Download has been aborted'));
      } else if (bridge.isFull) {
        hangUp();
        reject(new Error('write failed: ENOSPC (No space left on device)'));
      } else {
        fs.appendFileSync(toFile, chunk);
      }
    },
    finish: resolve,
    fail: reject,
    stop() {
      isStopped = true;
    },
  };
};

/** Writes only at the end. A fault after the first bytes leaves it unsettled. */
const iosDownloader = (options, {resolve, reject, hangUp}) => {
  const {jobId, toFile, hasResumableCallback} = options;
  const chunks = [];
  function fail(error) {
    if (chunks.length === 0) {
      reject(error);
    } else if (hasResumableCallback) {
      bridge.emit('DownloadResumable', {jobId});
    }
  }
  return {
    begin() {},
    receive(chunk) {
      chunks.push(chunk);
      if (bridge.isFull) {
        hangUp();
        fail();
      }
    },
    finish(result) {
      fs.writeFileSync(toFile, Buffer.concat(chunks));
      resolve(result);
    },
    fail,
    stop() {
      hangUp();
      fail(new Error('Download has been aborted'));
    },
  };
};

export const network = {
  /** The bytes that have reached the phone, over all downloads. */
  received: 0,
  /** How many connections are open. */
  connections: () => jobs.size,
  reset() {
    jobs.forEach(({hangUp}) => hangUp());
    network.received = 0;
  },
};

export const downloadFile = options =>
  new Promise((resolveNow, rejectNow) => {
    const {jobId, fromUrl, hasBeginCallback, hasProgressCallback} = options;
    const resolve = result => setTimeout(() => resolveNow(result));
    const reject = error => setTimeout(() => rejectNow(error));
    const request = http.get(fromUrl, {agent: false});
    const hangUp = () => {
      jobs.delete(jobId);
      request.destroy();
    };
    const isIos = bridge.os === 'ios';
    const downloader = (isIos ? iosDownloader : androidDownloader)(options, {
      resolve,
      reject,
      hangUp,
    });
    jobs.set(jobId, {hangUp, stop: downloader.stop});

    const whileOpen = handler => value => jobs.has(jobId) && handler(value);
    const endWith = outcome =>
      whileOpen(value => {
        hangUp();
        outcome(value);
      });

    request.on('error', endWith(downloader.fail));
    request.on('response', response => {
      const {statusCode, headers} = response;
      const contentLength = Number(headers['content-length'] ?? -1);
      let bytesWritten = 0;
      const result = () => ({jobId, statusCode, bytesWritten});
      response.on('error', endWith(downloader.fail));
      if (statusCode >= 300) {
        endWith(resolve)(result());
        return;
      }
      if (hasBeginCallback) {
        bridge.emit('DownloadBegin', {jobId, statusCode, contentLength});
      }
      downloader.begin();
      response.on(
        'data',
        whileOpen(chunk => {
          bytesWritten += chunk.length;
          network.received += chunk.length;
          if (hasProgressCallback && (hasBeginCallback || !isIos)) {
            bridge.emit('DownloadProgress', {jobId, bytesWritten});
          }
          downloader.receive(chunk);
        }),
      );
      response.on(
        'end',
        endWith(() => downloader.finish(result())),
      );
    });
  });

export const stopDownload = jobId => jobs.get(jobId)?.stop();
