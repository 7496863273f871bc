import {StyleSheet} from 'react-native';

import {Tappable} from '../../components/buttons/Tappable';
import {Glyph} from '../../components/text/Glyph';
import {Prose} from '../../components/text/Prose';
import {say} from '../../logic/localization';
import {CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {useNote} from '../useNote';

// More than two lines' worth. Laying out a whole long note would slow the hymn.
const PREVIEW_LENGTH = 240;

export function NotePreview({number, onPress}) {
  const styles = useStyles();
  const palette = usePalette();
  const note = useNote(number);
  return (
    note !== '' && (
      <Tappable
        accessibilityHint={say('note.edit')}
        onPress={onPress}
        style={styles.preview}
        testID="hymn.notePreview">
        <Glyph color={palette.deepAccent} name="sticky-note-2" size={20} />
        <Prose kind="aside" numberOfLines={2} style={styles.text}>
          {note.trim().slice(0, PREVIEW_LENGTH)}
        </Prose>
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
    text: {color: palette.ink, flex: 1},
  }),
);
