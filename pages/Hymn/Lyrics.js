import {useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {selectTextSize} from '../../data/store/settings';
import {partOfPlace, placeOfPart, sungOrder} from '../../logic/hymnLayout';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {Credits} from './Credits';
import {SungPart} from './SungPart';
import {usePageKeys} from './usePageKeys';
import {useReadingPlace} from './useReadingPlace';
import {useSavedPlace} from './useSavedPlace';

// How far each key scrolls, in screenfuls. A page-turning pedal sends these.
const KEY_SCROLLS = {
  ' ': 0.85,
  PageDown: 0.85,
  PageUp: -0.85,
  ArrowDown: 0.15,
  ArrowUp: -0.15,
};

/** A hymn's scrolling text, from the place `start`. Children go above the words. */
export function Lyrics({hymn, start, children}) {
  const size = useSelector(selectTextSize);
  const parts = useMemo(() => sungOrder(hymn), [hymn]);
  const firstPart = partOfPlace(parts, start);
  const savePlace = useSavedPlace(
    hymn.number,
    placeOfPart(parts, firstPart),
    start.list,
  );
  const {goToTop, isResumed, minHeight, partViews, scrollProps} =
    useReadingPlace({
      firstPart,
      size,
      onMove: part => savePlace(placeOfPart(parts, part)),
    });
  usePageKeys(Object.keys(KEY_SCROLLS), key => {
    const view = scrollProps.ref.current;
    view.scrollBy(0, KEY_SCROLLS[key] * view.offsetHeight);
  });

  return (
    <View style={styles.frame}>
      <ScrollView
        contentContainerStyle={[styles.page, {minHeight}]}
        style={styles.scroller}
        tabIndex={0}
        testID="hymn.lyrics"
        {...scrollProps}>
        {children}
        {parts.map((part, position) => (
          <SungPart
            key={position}
            part={part}
            position={position}
            size={size}
            views={partViews}
          />
        ))}
        <Credits hymn={hymn} />
      </ScrollView>
      {isResumed && (
        <ActionButton
          label={say('recent.backToStart')}
          onPress={goToTop}
          style={styles.backToStart}
          testID="hymn.backToStart"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  // A browser's own way of holding the text still would pass for the reader's scroll.
  scroller: {overflowAnchor: 'none'},
  page: {...COLUMN, padding: SPACE.l, paddingBottom: SPACE.xl},
  backToStart: {alignSelf: 'center', bottom: SPACE.xs, position: 'absolute'},
});
