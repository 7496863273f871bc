import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {TextField} from '../../components/inputs/TextField';
import {ConfirmSheet} from '../../components/popups/ConfirmSheet';
import {Prose} from '../../components/text/Prose';
import {saveNote, selectNote} from '../../data/store/notes';
import {say} from '../../logic/localization';
import {LONGEST_NOTE, withinNoteLimit} from '../../logic/noteLimit';
import {COLUMN, SPACE} from '../../styles/metrics';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {useNoteDraft} from './useNoteDraft';

export function NoteEditor({number, navigation}) {
  const dispatch = useDispatch();
  const saved = useSelector(state => selectNote(state, number));
  const draft = useNoteDraft(number, saved);
  const {text} = draft;
  const [remark, setRemark] = useState(text !== saved && 'note.draft');
  const [isFinished, setIsFinished] = useState(false);
  const [sheet, setSheet] = useState(null);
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
        {/* Both fit the lowest row: one higher is where their questions confirm. */}
        <View style={styles.buttons}>
          {saved !== '' && (
            <ActionButton
              kind="quiet"
              label={say('actions.delete')}
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              onPress={() => setSheet('delete')}
              testID="note.delete"
            />
          )}
          <ActionButton
            label={say('actions.save')}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            onPress={() =>
              draft.isStale ? setSheet('replace') : finishWith(text)
            }
            testID="note.save"
          />
        </View>
      </View>
      {sheet === 'delete' && (
        <ConfirmSheet
          confirmLabel={say('actions.delete')}
          message={say(draft.isStale ? 'note.savedElsewhere' : 'cannotUndo', {
            saved,
          })}
          onClose={() => setSheet(null)}
          onConfirm={() => finishWith('')}
          title={say('note.deleteQuestion')}
        />
      )}
      {sheet === 'replace' && (
        <ConfirmSheet
          cancelLabel={say('note.keepEditing')}
          confirmLabel={say('note.replace')}
          message={say('note.savedElsewhere', {saved})}
          onClose={() => setSheet(null)}
          onConfirm={() => finishWith(text)}
          title={say('note.replaceQuestion')}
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

const styles = StyleSheet.create({
  editor: {...COLUMN, flex: 1, gap: SPACE.s, padding: SPACE.m},
  field: {flex: 1, lineHeight: 26, textAlignVertical: 'top'},
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
  },
  counter: {flexGrow: 1},
});
