import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {NoticeBar} from '../../components/bars/NoticeBar';
import {noticeClosed, selectNotice, takeUndo} from '../../data/store/notice';
import {say} from '../../logic/localization';

// Long enough to read slowly and then reach Undo.
const SHOWN_FOR_MS = 12000;

function NoticeIfFocused({notice}) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const close = useCallback(
    () => dispatch(noticeClosed(notice)),
    [dispatch, notice],
  );
  useEffect(() => {
    if (isFocused) {
      const timer = notice.staysOpen ? null : setTimeout(close, SHOWN_FOR_MS);
      return () => {
        clearTimeout(timer);
        if (!notice.follows) {
          close();
        }
      };
    }
  }, [close, isFocused, notice]);

  return (
    isFocused && (
      <NoticeBar
        isError={notice.isError}
        message={say(notice.phrase, notice.values)}
        onClose={close}
        onUndo={notice.canUndo && (() => dispatch(takeUndo()))}
      />
    )
  );
}

/** The store's message. Every page has one, and the page in front shows it. */
export function Notice() {
  const notice = useSelector(selectNotice);
  return notice && <NoticeIfFocused notice={notice} />;
}
