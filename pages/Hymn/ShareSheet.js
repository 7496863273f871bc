import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ToggleRow} from '../../components/inputs/ToggleRow';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet} from '../../components/popups/Sheet';
import {shareAsText} from '../../data/store/sharing';
import {hymnHeading} from '../../logic/hymnLayout';
import {say} from '../../logic/localization';
import {PdfProgress} from '../shared/PdfProgress';

export function ShareSheet({hymn, note, onClose}) {
  const dispatch = useDispatch();
  const [includesNote, setIncludesNote] = useState(false);
  const [isMakingPdf, setIsMakingPdf] = useState(false);
  const entry = includesNote ? {hymn, note} : {hymn};

  function sendAsText() {
    onClose();
    dispatch(shareAsText(entry));
  }

  return (
    <Sheet onClose={onClose} testID="share" title={say('share.title')}>
      {isMakingPdf ? (
        <PdfProgress
          getEntries={() => [entry]}
          onClose={onClose}
          title={hymnHeading(hymn)}
        />
      ) : (
        <>
          {note !== '' && (
            <ToggleRow
              glyph="sticky-note-2"
              isOn={includesNote}
              label={say('share.includeNote')}
              onChange={setIncludesNote}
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
