import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../components/buttons/ActionButton';
import {TextField} from '../components/inputs/TextField';
import {ConfirmSheet} from '../components/popups/ConfirmSheet';
import {Prose} from '../components/text/Prose';
import {useThrottled} from '../components/useDelayed';
import {draftRecord, noteRecord} from '../data/storage/records';
import {
  keepDraft,
  saveNote,
  selectDraft,
  selectNote,
} from '../data/store/notes';
import {onAppLeave} from '../device/appState';
import {say} from '../logic/localization';
import {LONGEST_NOTE, withinNoteLimit} from '../logic/noteLimit';
import {COLUMN, SPACE} from '../styles/metrics';
import {BAR_TEXT_GROWTH} from '../styles/type';
import {OnceRead} from './shared/OnceRead';
import {Page} from './shared/Page';

const DRAFT_EVERY_MS = 500;

/** What has been typed, or null if nothing has. Storage keeps it as a draft. */
function useNoteDraft(number, saved) {
  const dispatch = useDispatch();
  const stored = useSelector(state => selectDraft(state, number));
  const [typed, setTyped] = useState(stored);
  const keep = useThrottled(
    body => dispatch(keepDraft(number, body)),
    DRAFT_EVERY_MS,
  );
  useEffect(() => onAppLeave(keep.flush), [keep]);

  function change(text) {
    const draft = text === saved ? null : text;
    setTyped(draft);
    keep(draft);
  }
  return {typed, change, flush: keep.flush};
}

function Editor({number, navigation}) {
  const dispatch = useDispatch();
  const saved = useSelector(state => selectNote(state, number));
  const draft = useNoteDraft(number, saved);
  const text = draft.typed ?? saved;
  const [remark, setRemark] = useState(text !== saved && 'note.draft');
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [blockedExit, setBlockedExit] = useState(null);

  // This catches every way out: the header, Android's back and iOS's swipe.
  usePreventRemove(text !== saved && !isFinished, ({data: {action}}) =>
    // A notification or a link opens its hymn at once, and the draft is kept.
    action.type === 'RESET'
      ? navigation.dispatch(action)
      : setBlockedExit(action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function edit(edited) {
    const fitted = withinNoteLimit(text, edited);
    draft.change(fitted);
    setRemark(fitted !== edited && 'note.cut');
  }

  function discard() {
    draft.change(saved);
    draft.flush();
    navigation.dispatch(blockedExit);
  }

  async function finishWith(body) {
    draft.flush();
    const {ok} = await dispatch(saveNote(number, body));
    setIsFinished(ok);
  }

  return (
    <View style={styles.editor}>
      <TextField
        autoFocus
        label={say('note.hint')}
        multiline
        onChangeText={edit}
        style={styles.field}
        testID="note.input"
        value={text}
      />
      {remark && (
        <Prose
          kind="error"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          testID="note.remark">
          {say(remark)}
        </Prose>
      )}
      <View style={styles.buttons}>
        <Prose
          kind="aside"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={styles.counter}
          testID="note.counter">
          {`${text.length} / ${LONGEST_NOTE}`}
        </Prose>
        {saved !== '' && (
          <ActionButton
            kind="quiet"
            label={say('actions.delete')}
            onPress={() => setIsDeleting(true)}
            testID="note.delete"
          />
        )}
        <ActionButton
          label={say('actions.save')}
          onPress={() => finishWith(text)}
          testID="note.save"
        />
      </View>
      {isDeleting && (
        <ConfirmSheet
          confirmLabel={say('actions.delete')}
          message={say('cannotUndo')}
          onClose={() => setIsDeleting(false)}
          onConfirm={() => finishWith('')}
          title={say('note.deleteQuestion')}
        />
      )}
      {blockedExit && (
        <ConfirmSheet
          cancelLabel={say('note.keepEditing')}
          confirmLabel={say('note.discard')}
          message={say('note.unsaved')}
          onClose={() => setBlockedExit(null)}
          onConfirm={discard}
          title={say('note.discardQuestion')}
        />
      )}
    </View>
  );
}

export function NotePage({navigation, route}) {
  const {number} = route.params;
  const records = useMemo(
    () => [noteRecord(number), draftRecord(number)],
    [number],
  );
  // A blank editor over a note that could not be read would overwrite it unseen.
  return (
    <Page
      hasKeyboard
      onBack={navigation.goBack}
      title={say('note.title', {number})}>
      <OnceRead records={records}>
        <Editor navigation={navigation} number={number} />
      </OnceRead>
    </Page>
  );
}

const styles = StyleSheet.create({
  editor: {...COLUMN, flex: 1, gap: SPACE.s, padding: SPACE.m},
  field: {flex: 1, lineHeight: 26, textAlignVertical: 'top'},
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  counter: {flexGrow: 1},
});
