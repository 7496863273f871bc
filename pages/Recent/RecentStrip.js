import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {Prose} from '../../components/text/Prose';
import {removeFromRecent} from '../../data/store/history';
import {selectTextSize} from '../../data/store/settings';
import {say} from '../../logic/localization';
import {peekingCardWidth} from '../../logic/stripLayout';
import {COLUMN, SPACE} from '../../styles/metrics';
import {useOpenHymn} from '../shared/useOpenHymn';
import {RecentCard, wantedCardWidth} from './RecentCard';
import {RecentOptions} from './RecentOptions';
import {stripInput} from './stripInput';
import {useSteadyRecent} from './useSteadyRecent';

/** Where the first card starts, in line with the daily card, and each card's width. */
function useStripLayout(size) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const margin = Math.max(0, width - COLUMN.maxWidth) / 2 + SPACE.l;
  const cardWidth = peekingCardWidth({
    wanted: wantedCardWidth(size, window.fontScale),
    room: width - margin,
    gap: SPACE.m,
  });
  return {margin, cardWidth};
}

export function RecentStrip() {
  const dispatch = useDispatch();
  const openHymn = useOpenHymn();
  const size = useSelector(selectTextSize);
  const {margin, cardWidth} = useStripLayout(size);
  const {numbers, opens, hold, letGo} = useSteadyRecent();
  const [optionsFor, setOptionsFor] = useState(null);

  if (numbers.length === 0) {
    return null;
  }
  const reopen = number => openHymn(number, {resume: true});
  const remove = number => dispatch(removeFromRecent(number));

  return (
    <View style={styles.strip} testID="home.recent">
      <Prose kind="heading" style={{marginHorizontal: margin}}>
        {say('recent.title')}
      </Prose>
      {/* Each open starts a new scroll view: a covered one may ignore scrollTo. */}
      <ScrollView
        contentContainerStyle={[styles.cards, {paddingHorizontal: margin}]}
        horizontal
        key={opens}
        testID="home.recent.cards"
        {...stripInput(hold, letGo)}>
        {numbers.map((number, index) => (
          <RecentCard
            key={number}
            number={number}
            onOpen={reopen}
            onOptions={setOptionsFor}
            onRemove={remove}
            position={index + 1}
            size={size}
            total={numbers.length}
            width={cardWidth}
          />
        ))}
      </ScrollView>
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
  strip: {paddingTop: SPACE.m},
  cards: {columnGap: SPACE.m, paddingVertical: SPACE.s},
});
