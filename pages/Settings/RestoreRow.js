import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet, SheetBody, SheetButtons} from '../../components/popups/Sheet';
import {Prose} from '../../components/text/Prose';
import {pickCopy, restoreCopy} from '../../data/store/restore';
import {say} from '../../logic/localization';

const COUNTED = ['favorites', 'collections', 'notes', 'history'];

function Summary({
  picked: {copy, warnings, joined, leftOut},
  onConfirm,
  onClose,
}) {
  const lineFor = part =>
    `• ${say(`restore.${part}`, {count: copy[part].length})}`;
  return (
    <SheetBody>
      {warnings.map(phrase => (
        <Prose key={phrase} kind="error">
          {say(phrase, {title: copy.book.title, numbers: leftOut.join(', ')})}
        </Prose>
      ))}
      <Prose>
        {[say('restore.holds'), ...COUNTED.map(lineFor)].join('\n')}
      </Prose>
      <Prose>{say('restore.promise')}</Prose>
      {joined > 0 && <Prose>{say('restore.differing', {count: joined})}</Prose>}
      <SheetButtons>
        <ActionButton
          kind="quiet"
          label={say('actions.cancel')}
          onPress={onClose}
          testID="restore.cancel"
        />
        <ActionButton
          label={say('restore.confirm')}
          onPress={onConfirm}
          testID="restore.confirm"
        />
      </SheetButtons>
    </SheetBody>
  );
}

export function RestoreRow() {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const [picked, setPicked] = useState(null);
  const close = () => setPicked(null);

  async function pick() {
    setPicked(await dispatch(pickCopy(() => setProgress('restore.opening'))));
    setProgress(null);
  }

  async function restore() {
    close();
    setProgress('restore.busy');
    await dispatch(restoreCopy(picked.copy));
    setProgress(null);
  }

  return (
    <>
      <MenuRow
        detail={progress && say(progress)}
        glyph="settings-backup-restore"
        label={say('restore.title')}
        onPress={pick}
        testID="settings.restore"
      />
      {picked && (
        <Sheet onClose={close} testID="restore" title={say('restore.title')}>
          <Summary onClose={close} onConfirm={restore} picked={picked} />
        </Sheet>
      )}
    </>
  );
}
