import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Tappable} from '../../components/buttons/Tappable';
import {Glyph} from '../../components/text/Glyph';
import {Prose} from '../../components/text/Prose';
import {loadNote, selectHasDraft, selectNote} from '../../data/store/notes';
import {say} from '../../logic/localization';
import {COLUMN, CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';

// A little more than two lines' worth. Laying out more would slow the hymn.
const previewLength = width => Math.min(width, COLUMN.maxWidth) / 3;

const withoutBlankLines = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');

export function NotePreview({number, onPress}) {
  const styles = useStyles();
  const palette = usePalette();
  const {width} = useWindowDimensions();
  const dispatch = useDispatch();
  const note = useSelector(state => selectNote(state, number));
  const hasDraft = useSelector(state => selectHasDraft(state, number));
  useEffect(() => {
    dispatch(loadNote(number));
  }, [dispatch, number]);

  return (
    (note !== '' || hasDraft) && (
      <Tappable
        accessibilityHint={say('note.edit')}
        onPress={onPress}
        style={styles.preview}
        testID="hymn.notePreview">
        <Glyph color={palette.deepAccent} name="sticky-note-2" size={20} />
        <View style={styles.texts}>
          {hasDraft && (
            <Prose kind="aside" style={styles.draft} testID="hymn.noteDraft">
              {say('note.hasDraft')}
            </Prose>
          )}
          {note !== '' && (
            <Prose kind="aside" numberOfLines={2} style={styles.note}>
              {withoutBlankLines(note).slice(0, previewLength(width))}
            </Prose>
          )}
        </View>
      </Tappable>
    )
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    preview: {
      alignItems: 'center',
      backgroundColor: palette.page,
      borderRadius: CORNER,
      columnGap: SPACE.m,
      flexDirection: 'row',
      marginBottom: SPACE.l,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
    },
    texts: {flex: 1},
    note: {color: palette.ink},
    draft: {color: palette.ink, fontWeight: '700'},
  }),
);
