import {limitAsync, withTimeout} from 'es-toolkit/promise';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {fold} from '../logic/fold';
import {PAPER} from '../logic/pdfPages';

const LONGEST_JOB_MS = 45000;
const FOLDER = `${RNFS.CachesDirectoryPath}/pdf`;

// iOS takes its margins from `padding`, and Android from the style sheet.
export const PDF_CSS_MARGIN = Platform.OS === 'ios' ? 0 : PAPER.margin;

function fileNameFor(title) {
  const words = fold(title).match(/[a-z0-9]+/g) ?? ['himnario'];
  return `${words.join('-').slice(0, 60)}.pdf`;
}

async function writePdf(html, title) {
  const options = {
    html,
    fileName: 'draft',
    width: PAPER.width,
    height: PAPER.height,
    padding: PAPER.margin,
    bgColor: '#FFFFFF',
  };
  // On iOS a page that fails to load leaves the library's promise unsettled.
  const {filePath} = await withTimeout(
    () => generatePDF(options),
    LONGEST_JOB_MS,
  );
  if (await RNFS.exists(FOLDER)) {
    await RNFS.unlink(FOLDER);
  }
  await RNFS.mkdir(FOLDER);
  // iOS reports success even if it wrote no file, and then this move rejects.
  const path = `${FOLDER}/${fileNameFor(title)}`;
  await RNFS.moveFile(filePath, path);
  return path;
}

/**
 * `createPdf(html, title)` resolves to the path of an A4 PDF. Only the latest one
 * is kept. Jobs take turns, because the library loses one if another starts.
 */
export const createPdf = limitAsync(writePdf, 1);
