import {useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import {ToggleRow} from '../../components/inputs/ToggleRow';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet} from '../../components/popups/Sheet';
import {getHymn} from '../../data/hymnal/book';
import {selectNote} from '../../data/store/notes';
import {loadNotesToShare, shareAsText} from '../../data/store/sharing';
import {say} from '../../logic/localization';
import {PdfProgress} from './PdfProgress';

/**
 * Shares the hymns in `numbers`, as a PDF named `title` or as `textOf(entries)`.
 * An entry is `{hymn, note?}`, and has its note only if the user asks for that.
 */
export function ShareSheet({title, numbers, textOf, onClose}) {
  const dispatch = useDispatch();
  const store = useStore();
  const [includesNotes, setIncludesNotes] = useState(false);
  const [isMakingPdf, setIsMakingPdf] = useState(false);
  const noteCount = useSelector(
    state => numbers.filter(number => selectNote(state, number)).length,
  );
  useEffect(() => {
    dispatch(loadNotesToShare(numbers));
  }, [dispatch, numbers]);

  const getEntries = () =>
    numbers.map(number => ({
      hymn: getHymn(number),
      ...(includesNotes && {note: selectNote(store.getState(), number)}),
    }));

  function sendAsText() {
    onClose();
    dispatch(shareAsText(textOf(getEntries())));
  }

  return (
    <Sheet onClose={onClose} testID="share" title={say('share.title')}>
      {isMakingPdf ? (
        <PdfProgress getEntries={getEntries} onClose={onClose} title={title} />
      ) : (
        <>
          {noteCount > 0 && (
            <ToggleRow
              detail={
                numbers.length > 1 && say('share.notes', {count: noteCount})
              }
              glyph="sticky-note-2"
              isOn={includesNotes}
              label={say('share.includeNote')}
              onChange={setIncludesNotes}
              testID="share.includeNote"
            />
          )}
          <MenuRow
            glyph="notes"
            label={say('share.text')}
            onPress={sendAsText}
            testID="share.text"
          />
          <MenuRow
            glyph="picture-as-pdf"
            label="PDF"
            onPress={() => setIsMakingPdf(true)}
            testID="share.pdf"
          />
        </>
      )}
    </Sheet>
  );
}
