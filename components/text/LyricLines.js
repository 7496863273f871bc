import {StyleSheet, Text} from 'react-native';

import {withEchoesMarked} from '../../logic/echoes';
import {themed} from '../../styles/theme';
import {LYRIC_LINE} from '../../styles/type';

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
    <Text key={key} style={style}>
      {runs.map(drawRun)}
    </Text>
  ));
}

const useStyles = themed(palette =>
  StyleSheet.create({
    line: {color: palette.ink},
    italic: {fontStyle: 'italic'},
    echo: {color: palette.echoInk},
  }),
);
