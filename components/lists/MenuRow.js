import {StyleSheet, View} from 'react-native';

import {SPACE} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {Tappable} from '../buttons/Tappable';
import {Glyph} from '../text/Glyph';
import {Prose} from '../text/Prose';

/**
 * A full-width row with a leading icon. It is a button if it has `onPress`.
 * Children go at its end.
 */
export function MenuRow({
  glyph,
  label,
  detail,
  problem,
  leadsOn,
  children,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  const Row = props.onPress ? Tappable : View;
  return (
    <Row style={styles.row} {...props}>
      <Glyph name={glyph} color={palette.accent} />
      <View style={styles.words}>
        <Prose>{label}</Prose>
        {detail && <Prose kind="aside">{detail}</Prose>}
        {problem && <Prose kind="error">{problem}</Prose>}
      </View>
      {children}
      {leadsOn && <Glyph name="chevron-right" color={palette.accent} />}
    </Row>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      backgroundColor: palette.card,
      borderTopColor: palette.page,
      borderTopWidth: 1,
      columnGap: SPACE.l,
      flexDirection: 'row',
      minHeight: 60,
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.s,
    },
    words: {flex: 1},
  }),
);
