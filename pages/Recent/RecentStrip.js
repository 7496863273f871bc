import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Prose} from '../../components/text/Prose';
import {removeFromRecent} from '../../data/store/history';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {useColumnWidth} from '../../styles/useColumnWidth';
import {useOpenHymn} from '../shared/useOpenHymn';
import {RecentCards} from './RecentCards';
import {RecentOptions} from './RecentOptions';
import {useSteadyRecent} from './useSteadyRecent';

/** Recent as Home shows it: a heading, the cards and their options. */
export function RecentStrip() {
  const dispatch = useDispatch();
  const openHymn = useOpenHymn();
  const column = useColumnWidth();
  const recent = useSteadyRecent();
  const [optionsFor, setOptionsFor] = useState(null);

  if (recent.numbers.length === 0) {
    return null;
  }
  const reopen = number => openHymn(number, {resume: true});
  const remove = number => dispatch(removeFromRecent(number));
  // Cards run off a phone's edges. On a tablet they end where the daily card does.
  const margin = column < COLUMN.maxWidth ? 0 : SPACE.l;

  return (
    <View style={styles.strip} testID="home.recent">
      <Prose kind="heading" style={styles.heading}>
        {say('recent.title')}
      </Prose>
      <RecentCards
        indent={SPACE.l - margin}
        onOpen={reopen}
        onOptions={setOptionsFor}
        onRemove={remove}
        recent={recent}
        stripID="home.recent"
        width={column - 2 * margin}
      />
      {optionsFor && (
        <RecentOptions
          number={optionsFor}
          onClose={() => setOptionsFor(null)}
          onOpen={reopen}
          onRemove={remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {...COLUMN, paddingTop: SPACE.m},
  heading: {marginHorizontal: SPACE.l},
});
