import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet, SheetBody} from '../../components/popups/Sheet';
import {Prose} from '../../components/text/Prose';
import {useSingleRun} from '../../components/useSingleRun';
import {findPrivateData, saveCopy} from '../../data/store/backup';
import {fileOutlets} from '../../device/share';
import {say} from '../../logic/localization';

const ROWS = {
  save: {glyph: 'save-alt', phrase: 'backup.title', idSuffix: ''},
  send: {glyph: 'share', phrase: 'backup.send', idSuffix: '.send'},
};

// It shows its own outcome, since a damaged book has no Page.
function OutletRow({outlet, glyph, phrase, idSuffix, testID}) {
  const title = say(phrase);
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const [{detail, problem}, setStatus] = useState({});

  const save = useSingleRun(async hasNotes => {
    setIsAsking(false);
    setStatus({detail: 'backup.busy'});
    setStatus(await dispatch(saveCopy(outlet, hasNotes)));
  });
  const start = useSingleRun(async () => {
    const {ok, result: hasPrivateData} = await dispatch(findPrivateData());
    if (!ok) {
      setStatus({problem: 'backup.unread'});
    } else if (hasPrivateData) {
      setIsAsking(true);
    } else {
      await save(false);
    }
  });

  return (
    <>
      <MenuRow
        detail={!problem && say(detail ?? 'backup.purpose')}
        glyph={glyph}
        label={title}
        onPress={start}
        problem={problem && say(problem)}
        testID={testID + idSuffix}
      />
      {isAsking && (
        <Sheet onClose={() => setIsAsking(false)} testID="backup" title={title}>
          <SheetBody>
            <Prose>{say('backup.question')}</Prose>
            <ActionButton
              label={say('backup.withNotes')}
              onPress={() => save(true)}
              testID="backup.withNotes"
            />
            <ActionButton
              label={say('backup.withoutNotes')}
              onPress={() => save(false)}
              testID="backup.withoutNotes"
            />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

/** "Save a copy", and "Send a copy" where the device does that another way. */
export const BackupRow = ({testID}) =>
  Object.entries(fileOutlets()).map(([way, outlet]) => (
    <OutletRow {...ROWS[way]} key={way} outlet={outlet} testID={testID} />
  ));
