import {useMemo} from 'react';
import {Dimensions, ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ActionButton} from '../../components/buttons/ActionButton';
import {selectTextSize} from '../../data/store/settings';
import {sungOrder} from '../../logic/hymnLayout';
import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {useDrawnCount} from '../shared/useDrawnCount';
import {Credits} from './Credits';
import {partsToFill, SungPart} from './SungPart';
import {useReadingPlace} from './useReadingPlace';

/** The scrolling text of a hymn. Children go above its first stanza. */
export function Lyrics({hymn, resumedStanza, children}) {
  const styles = useStyles();
  const size = useSelector(selectTextSize);
  const parts = useMemo(() => sungOrder(hymn), [hymn]);
  const place = useReadingPlace({hymn, resumedStanza, size});

  const drawn = useDrawnCount(() =>
    resumedStanza
      ? Infinity
      : partsToFill(parts, size, Dimensions.get('window')),
  );

  return (
    <>
      <View ref={place.frameRef} style={styles.frame}>
        <ScrollView
          contentContainerStyle={[styles.page, {minHeight: place.pageHeight}]}
          tabIndex={0}
          testID="hymn.lyrics"
          {...place.scrollProps}>
          {children}
          {parts.slice(0, drawn).map((part, position) => (
            <SungPart
              key={position}
              part={part}
              size={size}
              stanzaViews={place.stanzaViews}
            />
          ))}
          {drawn > parts.length && <Credits hymn={hymn} />}
        </ScrollView>
      </View>
      {place.isResumed && (
        <ActionButton
          kind="quiet"
          label={say('recent.backToStart')}
          onPress={place.backToStart}
          style={styles.backToStart}
          testID="hymn.backToStart"
        />
      )}
    </>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    frame: {flex: 1},
    page: {...COLUMN, padding: SPACE.l, paddingBottom: SPACE.xl},
    backToStart: {
      borderRadius: 0,
      borderTopColor: palette.rule,
      borderTopWidth: 1,
    },
  }),
);
