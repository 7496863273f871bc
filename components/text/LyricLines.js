import {StyleSheet, Text} from 'react-native';

import {withEchoesMarked} from '../../logic/echoes';
import {themed} from '../../styles/theme';
import {LYRIC_LINE} from '../../styles/type';

// No word is left alone on a wrapped line. A browser's setting is a style, below.
const BALANCED = {
  lineBreakStrategyIOS: 'push-out',
  textBreakStrategy: 'balanced',
};

/** The lines of a stanza or a chorus. What is in brackets is drawn more quietly. */
export function LyricLines({lines, size, isChorus}) {
  const styles = useStyles();
  const style = [LYRIC_LINE[size], styles.line, isChorus && styles.italic];
  const drawRun = ({text, isEcho}, key) =>
    isEcho ? (
      <Text key={key} style={styles.echo}>
        {text}
      </Text>
    ) : (
      text
    );
  return withEchoesMarked(lines).map((runs, key) => (
    <Text key={key} style={style} {...BALANCED}>
      {runs.map(drawRun)}
    </Text>
  ));
}

const useStyles = themed(palette =>
  StyleSheet.create({
    line: {color: palette.ink, textWrap: 'balance'},
    italic: {fontStyle: 'italic'},
    echo: {color: palette.echoInk},
  }),
);
