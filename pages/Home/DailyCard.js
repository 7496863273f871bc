import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {Tappable} from '../../components/buttons/Tappable';
import {Prose} from '../../components/text/Prose';
import {selectTextSize} from '../../data/store/settings';
import {DAILY_HYMN_LABEL} from '../../logic/dailyHymn';
import {say} from '../../logic/localization';
import {raisedCard, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {LYRIC_LINE, SERIF} from '../../styles/type';
import {useOpenHymn} from '../shared/useOpenHymn';
import {useHymnOfTheDay} from './useHymnOfTheDay';

export function DailyCard() {
  const styles = useStyles();
  const hymn = useHymnOfTheDay();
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
          <Prose kind="heading">{DAILY_HYMN_LABEL}</Prose>
          <Text style={styles.number}>{hymn.number}</Text>
        </View>
        <ActionButton
          label={say('actions.open')}
          onPress={open}
          testID="home.daily.open"
        />
      </View>
      <Text style={styles.title}>{hymn.title}</Text>
      {hymn.stanzas[0].split('\n').map((line, position) => (
        <Text key={position} style={[LYRIC_LINE[size], styles.line]}>
          {line}
        </Text>
      ))}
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
    line: {color: palette.ink},
  }),
);
