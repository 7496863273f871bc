import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACE} from '../../styles/metrics';
import {usePalette} from '../../styles/theme';
import {Prose} from './Prose';

export function Busy({message, testID}) {
  return (
    <View style={styles.busy} testID={testID}>
      <ActivityIndicator
        aria-label={message}
        color={usePalette().accent}
        size="large"
      />
      <Prose>{message}</Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  busy: {alignItems: 'center', gap: SPACE.m, padding: SPACE.xl},
});
