import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {MenuRow} from '../../components/lists/MenuRow';
import {Sheet, SheetBody, SheetButtons} from '../../components/popups/Sheet';
import {Busy} from '../../components/text/Busy';
import {Prose} from '../../components/text/Prose';
import {pickCopy, restoreCopy} from '../../data/store/restore';
import {say} from '../../logic/localization';

const COUNTED = ['favorites', 'collections', 'notes', 'history'];

function Summary({
  picked: {copy, warnings, differingNotes},
  onConfirm,
  onClose,
}) {
  const lineFor = part =>
    `• ${say(`restore.${part}`, {count: copy[part].length})}`;
  return (
    <SheetBody>
      {warnings.map(phrase => (
        <Prose key={phrase} kind="error">
          {say(phrase, {title: copy.book.title})}
        </Prose>
      ))}
      <Prose>
        {[say('restore.holds'), ...COUNTED.map(lineFor)].join('\n')}
      </Prose>
      <Prose>{say('restore.promise')}</Prose>
      {differingNotes > 0 && (
        <Prose>{say('restore.differing', {count: differingNotes})}</Prose>
      )}
      <SheetButtons>
        <ActionButton
          kind="quiet"
          label={say('actions.cancel')}
          onPress={onClose}
          testID="restore.cancel"
        />
        <ActionButton
          label={say(differingNotes > 0 ? 'restore.next' : 'restore.confirm')}
          onPress={onConfirm}
          testID="restore.confirm"
        />
      </SheetButtons>
    </SheetBody>
  );
}

function NotesQuestion({count, onAnswer}) {
  return (
    <SheetBody>
      <Prose>{say('restore.differing', {count})}</Prose>
      <Prose>{say('restore.whose', {count})}</Prose>
      <ActionButton
        label={say('restore.keepMine', {count})}
        onPress={() => onAnswer(false)}
        testID="restore.keepMine"
      />
      <ActionButton
        label={say('restore.keepCopy', {count})}
        onPress={() => onAnswer(true)}
        testID="restore.keepCopy"
      />
    </SheetBody>
  );
}

function RestoreSheet({picked, onClose}) {
  const dispatch = useDispatch();
  const [step, setStep] = useState('summary');

  async function restore(replacesNotes) {
    setStep('busy');
    await dispatch(restoreCopy(picked.copy, replacesNotes));
    onClose();
  }
  const confirm = () =>
    picked.differingNotes > 0 ? setStep('notes') : restore(false);

  return (
    <Sheet onClose={onClose} testID="restore" title={say('restore.title')}>
      {step === 'summary' && (
        <Summary onClose={onClose} onConfirm={confirm} picked={picked} />
      )}
      {step === 'notes' && (
        <NotesQuestion count={picked.differingNotes} onAnswer={restore} />
      )}
      {step === 'busy' && <Busy message={say('restore.busy')} />}
    </Sheet>
  );
}

export function RestoreRow() {
  const dispatch = useDispatch();
  const [isOpening, setIsOpening] = useState(false);
  const [picked, setPicked] = useState(null);

  async function pick() {
    setIsOpening(true);
    setPicked(await dispatch(pickCopy()));
    setIsOpening(false);
  }

  return (
    <>
      <MenuRow
        detail={isOpening && say('restore.opening')}
        glyph="settings-backup-restore"
        label={say('restore.title')}
        onPress={pick}
        testID="settings.restore"
      />
      {picked && (
        <RestoreSheet onClose={() => setPicked(null)} picked={picked} />
      )}
    </>
  );
}
