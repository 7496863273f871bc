import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {fold} from '../logic/fold';
import {PAPER} from '../logic/pdfPages';
import {createQueue} from '../logic/queue';
import {withTimeLimit} from '../logic/timeLimit';

const LONGEST_JOB_MS = 45000;
const FOLDER = `${RNFS.CachesDirectoryPath}/pdf`;

// iOS takes its margins from `padding`, and Android from the style sheet.
export const PDF_CSS_MARGIN = Platform.OS === 'ios' ? 0 : PAPER.margin;

// PDFs are made one at a time, because the library loses a job if another starts.
const enqueue = createQueue();

function fileNameFor(title) {
  const words = fold(title).match(/[a-z0-9]+/g) ?? ['himnario'];
  return `${words.join('-').slice(0, 60)}.pdf`;
}

/** Resolves to the path of an A4 PDF. Only the latest one is kept. */
export const createPdf = (html, title) =>
  enqueue(async () => {
    // On iOS a page that fails to load leaves the library's promise unsettled.
    const {filePath} = await withTimeLimit(
      LONGEST_JOB_MS,
      generatePDF({
        html,
        fileName: 'draft',
        width: PAPER.width,
        height: PAPER.height,
        padding: PAPER.margin,
        bgColor: '#FFFFFF',
      }),
    );
    if (await RNFS.exists(FOLDER)) {
      await RNFS.unlink(FOLDER);
    }
    await RNFS.mkdir(FOLDER);
    // iOS reports success even if it wrote no file, and then this move rejects.
    const path = `${FOLDER}/${fileNameFor(title)}`;
    await RNFS.moveFile(filePath, path);
    return path;
  });
