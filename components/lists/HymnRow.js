import {StyleSheet, Text, View} from 'react-native';

import {CHORUS_LABEL} from '../../logic/hymnLayout';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize, SERIF} from '../../styles/type';
import {Tappable} from '../buttons/Tappable';
import {Glyph} from '../text/Glyph';
import {Marked} from '../text/Marked';

const labelOf = ({kind, index}) =>
  kind === 'chorus' ? CHORUS_LABEL : say('hymn.stanza', {stanza: index});

/**
 * A hymn in a list, by its `number` and an `excerpt` from excerptOf. `handle`
 * sits at its end, outside the part that opens it. If it `isBrief` its title grows
 * less, so that a service's hymns can be seen together.
 */
export function HymnRow({
  number,
  excerpt,
  handle,
  isBrief,
  isChecked,
  textSize,
  ...props
}) {
  const styles = useStyles();
  const {title, line, part} = excerpt;
  return (
    <View style={styles.row}>
      <Tappable
        style={[styles.opener, handle && styles.besideHandle]}
        {...props}>
        <Text style={[styles.number, NUMBER_SIZE[textSize]]}>{number}</Text>
        <View style={styles.words}>
          <Text
            style={[
              styles.title,
              (isBrief ? BRIEF_SIZE : TITLE_SIZE)[textSize],
            ]}>
            <Marked spans={title} />
          </Text>
          {line && (
            <Text style={[styles.line, LINE_SIZE[textSize]]}>
              {part && <Text style={styles.part}>{labelOf(part)}: </Text>}
              <Marked spans={line} />
            </Text>
          )}
        </View>
        {isChecked && (
          <View
            aria-label={say('collections.already')}
            role="img"
            testID={`${props.testID}.check`}>
            <Glyph name="check-circle" style={styles.check} />
          </View>
        )}
      </Tappable>
      {handle}
    </View>
  );
}

const NUMBER_SIZE = forEachTextSize(points => {
  const fontSize = Math.round(13 + points * 0.68);
  // Wide enough for three digits, so that the titles line up.
  return {fontSize, minWidth: Math.round(fontSize * 1.85)};
});

const sizeByLyrics = pointsFor =>
  forEachTextSize(points => ({
    fontSize: Math.round(pointsFor(points)),
    lineHeight: Math.round(pointsFor(points) * 1.37),
  }));
const TITLE_SIZE = sizeByLyrics(points => points);
const BRIEF_SIZE = sizeByLyrics(points => points / 2 + 9);
const LINE_SIZE = sizeByLyrics(points => points * 0.85);

const useStyles = themed(palette =>
  StyleSheet.create({
    row: {
      backgroundColor: palette.card,
      borderBottomColor: palette.page,
      borderBottomWidth: 1,
      flexDirection: 'row',
    },
    opener: {
      alignItems: 'center',
      columnGap: SPACE.m,
      flex: 1,
      flexDirection: 'row',
      minHeight: 60,
      padding: SPACE.m,
    },
    besideHandle: {paddingRight: 0},
    number: {
      color: palette.accent,
      fontVariant: ['tabular-nums'],
      fontWeight: '700',
      textAlign: 'right',
    },
    check: {color: palette.accent},
    words: {flex: 1},
    title: {color: palette.ink, fontFamily: SERIF},
    line: {color: palette.softInk},
    part: {color: palette.deepAccent, fontWeight: '700'},
  }),
);
