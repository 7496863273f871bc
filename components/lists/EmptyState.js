import {StyleSheet, View} from 'react-native';

import {SPACE} from '../../styles/metrics';
import {usePalette} from '../../styles/theme';
import {Glyph} from '../text/Glyph';
import {Prose} from '../text/Prose';

export function EmptyState({glyph, message, children}) {
  return (
    <View style={styles.empty}>
      <Glyph name={glyph} size={48} color={usePalette().deepAccent} />
      <Prose style={styles.message}>{message}</Prose>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: SPACE.m, padding: SPACE.xl},
  message: {maxWidth: '100%', textAlign: 'center'},
});
