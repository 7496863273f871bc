import {StyleSheet, useWindowDimensions} from 'react-native';

import {Tappable} from '../../components/buttons/Tappable';
import {Glyph} from '../../components/text/Glyph';
import {Prose} from '../../components/text/Prose';
import {say} from '../../logic/localization';
import {COLUMN, CORNER, SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {useNote} from './useNote';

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
          {withoutBlankLines(note).slice(0, previewLength(width))}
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
