// The native modules of html-to-pdf and share. A "PDF" here holds its markup.
import fs from 'node:fs';

import {delay, nativeError, never} from './bridge';
import {caches} from './files';

const PRINT_MS = 100;

let isPrinting;

export const printer = {
  reset() {
    isPrinting = false;
    /** `fault` is 'never loads' or 'writes nothing', which are both iOS's. */
    Object.assign(printer, {fault: null, jobs: []});
  },
};

export const HtmlToPdf = {
  async convert(options) {
    if (isPrinting) {
      throw nativeError('CONVERSION_IN_PROGRESS');
    }
    if (options.fileName.length < 3) {
      throw nativeError('PDF_GENERATION_ERROR');
    }
    printer.jobs.push(options);
    if (printer.fault === 'never loads') {
      return never();
    }
    isPrinting = true;
    await delay(PRINT_MS);
    isPrinting = false;
    const filePath = caches.pathOf(`${options.fileName}.pdf`);
    if (printer.fault !== 'writes nothing') {
      fs.writeFileSync(filePath, options.html);
    }
    return {filePath};
  },
};

export const shareSheet = {
  reset() {
    Object.assign(shareSheet, {isDismissed: false, shown: []});
  },
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open(options) {
    shareSheet.shown.push(options);
    return {success: !shareSheet.isDismissed, message: ''};
  },
};
