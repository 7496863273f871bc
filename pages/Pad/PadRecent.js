import {StyleSheet, View} from 'react-native';

import {Prose} from '../../components/text/Prose';
import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {RecentCards} from '../Recent/RecentCards';
import {useSteadyRecent} from '../Recent/useSteadyRecent';
import {useOpenHymn} from '../shared/useOpenHymn';

// With more, the keys would not fit on a small phone at XL.
const TITLE_LINES = 2;

export function PadRecent({width, onLayout}) {
  const styles = useStyles();
  const openHymn = useOpenHymn();
  const recent = useSteadyRecent();
  return (
    <View onLayout={onLayout} style={styles.ground}>
      {recent.numbers.length > 0 ? (
        <RecentCards
          indent={SPACE.l}
          onOpen={number => openHymn(number, {from: 'pad', resume: true})}
          recent={recent}
          stripID="pad.recent"
          titleLines={TITLE_LINES}
          width={width}
        />
      ) : (
        <Prose style={styles.hint}>{say('pad.hint')}</Prose>
      )}
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    ground: {backgroundColor: palette.page, paddingVertical: SPACE.xs},
    hint: {padding: SPACE.l, paddingVertical: 44, textAlign: 'center'},
  }),
);
