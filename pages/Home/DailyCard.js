import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {Tappable} from '../../components/buttons/Tappable';
import {LyricLines} from '../../components/text/LyricLines';
import {Prose} from '../../components/text/Prose';
import {hymnOfTheDay} from '../../data/hymnal/book';
import {selectTextSize} from '../../data/store/settings';
import {msUntilTomorrow} from '../../logic/dailyHymn';
import {say} from '../../logic/localization';
import {raisedCard, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {SERIF} from '../../styles/type';
import {useOpenHymn} from '../shared/useOpenHymn';
import {useRedrawAfter} from '../shared/useRedrawAfter';

export function DailyCard() {
  const styles = useStyles();
  const now = new Date();
  const hymn = hymnOfTheDay(now);
  useRedrawAfter(msUntilTomorrow(now));
  const size = useSelector(selectTextSize);
  const openHymn = useOpenHymn();
  const open = () => openHymn(hymn.number);

  // Open comes before the stanza, so that a long one cannot push it from view.
  // The whole card takes a tap too, but keyboards and screen readers use Open.
  return (
    <Tappable
      accessible={false}
      onPress={open}
      role={undefined}
      style={styles.card}
      tabIndex={-1}
      testID="home.daily">
      <View style={styles.top}>
        <View style={styles.label}>
          <Prose kind="heading">{say('home.daily')}</Prose>
          <Text style={styles.number}>{hymn.number}</Text>
        </View>
        <ActionButton
          label={say('actions.open')}
          onPress={open}
          testID="home.daily.open"
        />
      </View>
      <Text style={styles.title}>{hymn.title}</Text>
      <LyricLines lines={hymn.stanzas[0].split('\n')} size={size} />
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    card: {...raisedCard(palette), padding: SPACE.l},
    top: {
      alignItems: 'center',
      columnGap: SPACE.m,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    label: {flexShrink: 1},
    number: {color: palette.accent, fontSize: 48, fontWeight: '700'},
    title: {
      borderBottomColor: palette.rule,
      borderBottomWidth: 1,
      color: palette.ink,
      fontFamily: SERIF,
      fontSize: 28,
      lineHeight: 35,
      marginBottom: SPACE.m,
      paddingBottom: SPACE.m,
    },
  }),
);
