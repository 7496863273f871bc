import {useImperativeHandle, useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectTextSize} from '../../data/store/settings';
import {sungOrder} from '../../logic/hymnLayout';
import {COLUMN, SPACE} from '../../styles/metrics';
import {Credits} from './Credits';
import {SungPart} from './SungPart';
import {usePageKeys} from './usePageKeys';
import {useReadingPlace} from './useReadingPlace';
import {useSavedPlace} from './useSavedPlace';

// How far each key scrolls, in screenfuls. A page-turning pedal sends these.
const KEY_SCROLLS = {
  PageDown: 0.85,
  PageUp: -0.85,
  ArrowDown: 0.15,
  ArrowUp: -0.15,
};

/**
 * The scrolling text of a hymn. Children go above its first stanza, and its ref
 * has `goToTop()`.
 */
export function Lyrics({hymn, firstPlace, list, onReachTop, ref, children}) {
  const size = useSelector(selectTextSize);
  const parts = useMemo(() => sungOrder(hymn), [hymn]);
  const savePlace = useSavedPlace(hymn.number, firstPlace, list);
  const {goToTop, minHeight, scrollProps, stanzaViews} = useReadingPlace({
    firstPlace,
    hymn,
    size,
    onMove(place) {
      savePlace(place);
      if (!place) {
        onReachTop();
      }
    },
  });
  useImperativeHandle(ref, () => ({goToTop}), [goToTop]);
  usePageKeys(Object.keys(KEY_SCROLLS), key => {
    const view = scrollProps.ref.current;
    view.scrollBy(0, KEY_SCROLLS[key] * view.offsetHeight);
  });

  return (
    <ScrollView
      contentContainerStyle={[styles.page, {minHeight}]}
      tabIndex={0}
      testID="hymn.lyrics"
      {...scrollProps}>
      {children}
      {parts.map((part, position) => (
        <SungPart
          key={position}
          part={part}
          size={size}
          stanzaViews={stanzaViews}
        />
      ))}
      <Credits hymn={hymn} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {...COLUMN, padding: SPACE.l, paddingBottom: SPACE.xl},
});
