import {createPdf, PDF_CSS_MARGIN} from '../../device/pdf';
import {sendPdf, sendText} from '../../device/share';
import {sayLabel} from '../../logic/localization';
import {pdfMarkup} from '../../logic/pdfMarkup';
import {shareText} from '../../logic/shareText';
import {errorShown, noticeShown} from './notice';

const sharing = send => async dispatch => {
  try {
    if ((await send()) === 'copied') {
      dispatch(noticeShown({phrase: 'share.copied'}));
    }
  } catch {
    dispatch(errorShown('share.failed'));
  }
};

/** `entry` is `{hymn, note?}`. A note is shared only if it is passed here. */
export const shareAsText = entry =>
  sharing(() => sendText(shareText(entry, sayLabel)));

export const sharePdf = pdf => sharing(() => sendPdf(pdf));

/** Resolves to a PDF for `sharePdf`, or shows the failure and resolves to null. */
export const preparePdf = (title, entries) => async dispatch => {
  try {
    const margin = PDF_CSS_MARGIN;
    const html = pdfMarkup({title, entries, labelOf: sayLabel, margin});
    return await createPdf(html, title);
  } catch {
    dispatch(errorShown('share.pdfFailed'));
    return null;
  }
};
