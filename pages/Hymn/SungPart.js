import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {LyricLines} from '../../components/text/LyricLines';
import {CHORUS_LABEL} from '../../logic/hymnLayout';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize, LYRIC_LINE} from '../../styles/type';

const LABEL = forEachTextSize(points => ({
  fontSize: Math.round(points * 0.85),
  fontWeight: '700',
  marginBottom: 2,
}));
const GAP_BELOW = forEachTextSize(points => ({marginBottom: points * 0.8}));

// The title bar and the toolbar, at their smallest.
const BARS_HEIGHT = 118;

/**
 * How many parts are enough to fill the screen, or Infinity if all of
 * them leave room for the credits. It assumes that no line wraps, so it never falls short.
 */
export function partsToFill(parts, size, {height, fontScale}) {
  const {lineHeight, marginBottom} = LYRIC_LINE[size];
  const frame = LABEL[size].fontSize + GAP_BELOW[size].marginBottom;
  let room = (height - BARS_HEIGHT) / Math.min(fontScale, 1);
  let count = 0;
  while (room > 0 && count < parts.length) {
    room -= frame + parts[count++].lines.length * (lineHeight + marginBottom);
  }
  return room > 0 ? Infinity : count;
}

/** A stanza under its number, or a chorus. `stanzaViews` collects the stanzas. */
export const SungPart = memo(function Part({part, size, stanzaViews}) {
  const styles = useStyles();
  const {kind, index, lines} = part;
  const isChorus = kind === 'chorus';
  const keep = view => {
    stanzaViews[index - 1] = view;
  };

  return (
    <View
      ref={isChorus ? undefined : keep}
      style={[GAP_BELOW[size], isChorus && styles.chorus]}
      testID={`hymn.${kind}.${index}`}>
      <Text style={[LABEL[size], styles.label]}>
        {isChorus ? CHORUS_LABEL : index}
      </Text>
      <LyricLines isChorus={isChorus} lines={lines} size={size} />
    </View>
  );
});

const useStyles = themed(palette =>
  StyleSheet.create({
    chorus: {
      borderLeftColor: palette.rule,
      borderLeftWidth: 3,
      marginLeft: SPACE.s,
      paddingLeft: SPACE.m,
    },
    label: {color: palette.accent},
  }),
);
