import {createPdf, PDF_CSS_MARGIN} from '../../device/pdf';
import {sendPdf, sendText} from '../../device/share';
import {sayLabel} from '../../logic/localization';
import {pdfMarkup} from '../../logic/pdfMarkup';
import {noteRecord} from '../storage/records';
import {errorShown, noticeShown} from './notice';
import {loadSaved} from './saved';

const sharing = send => async dispatch => {
  try {
    if ((await send()) === 'copied') {
      dispatch(noticeShown({phrase: 'share.copied'}));
    }
  } catch {
    dispatch(errorShown('share.failed'));
  }
};

export const loadNotesToShare = numbers => loadSaved(numbers.map(noteRecord));

export const shareAsText = text => sharing(() => sendText(text));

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
