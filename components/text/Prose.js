import {StyleSheet, Text} from 'react-native';

import {themed} from '../../styles/theme';

/** Interface text. `kind` is 'body', 'aside', 'heading' or 'error'. */
export function Prose({kind = 'body', style, ...props}) {
  const styles = useStyles();
  return (
    <Text
      {...(kind === 'heading' && {role: 'heading', 'aria-level': 2})}
      {...(kind === 'error' && {role: 'alert'})}
      style={[styles[kind], style]}
      {...props}
    />
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    body: {color: palette.ink, fontSize: 18, lineHeight: 25},
    aside: {color: palette.softInk, fontSize: 15, lineHeight: 21},
    heading: {color: palette.deepAccent, fontSize: 18, fontWeight: '700'},
    error: {color: palette.danger, fontSize: 17, lineHeight: 24},
  }),
);
