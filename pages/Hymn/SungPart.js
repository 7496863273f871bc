import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {LyricLines} from '../../components/text/LyricLines';
import {CHORUS_LABEL} from '../../logic/hymnLayout';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize} from '../../styles/type';

const LABEL = forEachTextSize(points => ({
  fontSize: Math.round(points * 0.85),
  fontWeight: '700',
  marginBottom: 2,
}));
const GAP_BELOW = forEachTextSize(points => ({marginBottom: points * 0.8}));

/** A stanza under its number, or a chorus. Its view is kept in `views[position]`. */
export const SungPart = memo(function Part({part, position, size, views}) {
  const styles = useStyles();
  const {kind, index, lines} = part;
  const isChorus = kind === 'chorus';
  const keep = view => {
    views[position] = view;
  };

  return (
    <View
      ref={keep}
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
