import {StyleSheet, Text} from 'react-native';

import {themed} from '../../styles/theme';

/** Goes inside a Text. Shows `spans` of `{text, isMatch}`, with matches marked. */
export function Marked({spans}) {
  const styles = useStyles();
  return spans.map(({text, isMatch}, at) =>
    isMatch ? (
      <Text key={at} style={styles.match} testID="match">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

// A tint and not bold, since the serif is bundled in one weight.
const useStyles = themed(palette =>
  StyleSheet.create({
    match: {backgroundColor: palette.rule, color: palette.ink},
  }),
);
