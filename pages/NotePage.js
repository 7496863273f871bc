import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {ActionButton} from '../components/buttons/ActionButton';
import {TextField} from '../components/inputs/TextField';
import {ConfirmSheet} from '../components/popups/ConfirmSheet';
import {Prose} from '../components/text/Prose';
import {LONGEST_NOTE, saveNote, selectIsNoteLoaded} from '../data/store/notes';
import {say} from '../logic/localization';
import {COLUMN, SPACE} from '../styles/metrics';
import {BAR_TEXT_GROWTH} from '../styles/type';
import {Page} from './shared/Page';
import {useNote} from './shared/useNote';

function Editor({number, saved, navigation}) {
  const dispatch = useDispatch();
  const [text, setText] = useState(saved);
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [blockedExit, setBlockedExit] = useState(null);

  // This catches every way out: the header, Android's back and iOS's swipe.
  usePreventRemove(text !== saved && !isFinished, ({data}) =>
    setBlockedExit(data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function finishWith(body) {
    const {ok} = await dispatch(saveNote(number, body));
    setIsFinished(ok);
  }

  return (
    <View style={styles.editor}>
      <TextField
        autoFocus
        label={say('note.hint')}
        maxLength={LONGEST_NOTE}
        multiline
        onChangeText={setText}
        style={styles.field}
        testID="note.input"
        value={text}
      />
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
          onConfirm={() => navigation.dispatch(blockedExit)}
          title={say('note.discardQuestion')}
        />
      )}
    </View>
  );
}

export function NotePage({navigation, route}) {
  const {number} = route.params;
  const saved = useNote(number);
  // A blank editor over a note that could not be read would overwrite it unseen.
  const isLoaded = useSelector(state => selectIsNoteLoaded(state, number));
  return (
    <Page
      hasKeyboard
      onBack={navigation.goBack}
      title={say('note.title', {number})}>
      {isLoaded && (
        <Editor navigation={navigation} number={number} saved={saved} />
      )}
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
