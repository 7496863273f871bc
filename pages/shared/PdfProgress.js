import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {Busy} from '../../components/text/Busy';
import {preparePdf, sharePdf} from '../../data/store/sharing';
import {say} from '../../logic/localization';
import {afterPaint} from './afterPaint';

/**
 * Inside a Sheet: makes a PDF of `getEntries()`, closes the sheet and shares it.
 * If the sheet is closed first, nothing is shared.
 */
export function PdfProgress({title, getEntries, onClose}) {
  const dispatch = useDispatch();
  useEffect(() => {
    let isWanted = true;
    const cancel = afterPaint(async () => {
      const pdf = await dispatch(preparePdf(title, getEntries()));
      if (isWanted) {
        onClose();
        if (pdf) {
          dispatch(sharePdf(pdf));
        }
      }
    });
    return () => {
      isWanted = false;
      cancel();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- one PDF for each showing
  }, []);

  return <Busy message={say('share.creatingPdf')} testID="share.busy" />;
}
