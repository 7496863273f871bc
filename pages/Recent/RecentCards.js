import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {selectTextSize} from '../../data/store/settings';
import {peekingCardWidth} from '../../logic/stripLayout';
import {SPACE} from '../../styles/metrics';
import {RecentCard, wantedCardWidth} from './RecentCard';
import {stripInput} from './stripInput';

/**
 * The scrolling row of cards, `width` wide, with the first card `indent` from its
 * edge. `recent` is what useSteadyRecent gives. Other props go to each card.
 */
export function RecentCards({recent, width, indent, stripID, ...card}) {
  const {numbers, lastOpen, hold, letGo} = recent;
  const size = useSelector(selectTextSize);
  const {fontScale} = useWindowDimensions();
  const cardWidth = peekingCardWidth({
    wanted: wantedCardWidth(size, fontScale),
    room: width - indent,
    gap: SPACE.m,
  });

  // Each open starts a new scroll view, since a covered one may ignore scrollTo.
  return (
    <ScrollView
      contentContainerStyle={[styles.cards, {paddingHorizontal: indent}]}
      horizontal
      key={lastOpen}
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, {maxWidth: width}]}
      testID={`${stripID}.cards`}
      {...stripInput(hold, letGo)}>
      {numbers.map((number, index) => (
        <RecentCard
          fontScale={fontScale}
          key={number}
          number={number}
          position={index + 1}
          size={size}
          testID={`${stripID}.card.${number}`}
          total={numbers.length}
          width={cardWidth}
          {...card}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', flexGrow: 0, width: '100%'},
  cards: {columnGap: SPACE.m, paddingVertical: SPACE.s},
});
