import {StyleSheet, View} from 'react-native';

import {Prose} from '../../components/text/Prose';
import {creditLines} from '../../logic/hymnLayout';
import {say, sayLabel} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';

export function Credits({hymn}) {
  const styles = useStyles();
  const lines = creditLines(hymn, sayLabel);
  return (
    lines.length > 0 && (
      <View style={styles.credits} testID="hymn.credits">
        <Prose kind="heading" style={styles.heading}>
          {say('labels.credits')}
        </Prose>
        {lines.map(line => (
          <Prose key={line} kind="aside">
            {line}
          </Prose>
        ))}
      </View>
    )
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    credits: {
      borderTopColor: palette.rule,
      borderTopWidth: 1,
      gap: SPACE.xs,
      paddingTop: SPACE.m,
    },
    heading: {fontSize: 15},
  }),
);
