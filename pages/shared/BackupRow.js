import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet, SheetBody} from '../../components/popups/Sheet';
import {Prose} from '../../components/text/Prose';
import {useSingleRun} from '../../components/useSingleRun';
import {findPrivateData, saveCopy} from '../../data/store/backup';
import {say} from '../../logic/localization';

/** "Save a copy". It shows its own outcome, since a damaged book has no Page. */
export function BackupRow({testID}) {
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const [{detail, problem}, setStatus] = useState({detail: 'backup.purpose'});

  const save = useSingleRun(async hasNotes => {
    setIsAsking(false);
    setStatus({detail: 'backup.busy'});
    setStatus(await dispatch(saveCopy(hasNotes)));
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
        detail={detail && say(detail)}
        glyph="save-alt"
        label={say('backup.title')}
        onPress={start}
        problem={problem && say(problem)}
        testID={testID}
      />
      {isAsking && (
        <Sheet
          onClose={() => setIsAsking(false)}
          testID="backup"
          title={say('backup.title')}>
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
