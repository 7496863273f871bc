import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';

import {Tappable} from '../../components/buttons/Tappable';
import {getHymn} from '../../data/hymnal/book';
import {CHORUS_LABEL} from '../../logic/hymnLayout';
import {hyphenateLongWords} from '../../logic/hyphenate';
import {say} from '../../logic/localization';
import {raisedCard, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize, lettersToFill, serifTitle} from '../../styles/type';
import {optionsInput} from './stripInput';
import {useHeldPlace} from './useHeldPlace';

// Older hands press slowly, so anything up to a second still opens the hymn.
const LONG_PRESS_MS = 1100;
// Room for a twelve-letter word.
const TITLE_EMS = 7;

const TITLE = forEachTextSize(points => serifTitle(points * 0.7 + 4));
const PLACE = forEachTextSize(points => ({fontSize: points / 2 + 6}));
const NUMBER = forEachTextSize(points => ({fontSize: points + 16}));

export const wantedCardWidth = (size, fontScale) =>
  TITLE[size].fontSize * TITLE_EMS * fontScale + 2 * SPACE.m;

// Every card keeps this line, so that none changes size when it holds a place.
const BLANK_LINE = '\u00a0';

/** Props for a card that can be removed: by its options, or by a screen reader. */
const removalInput = (showOptions, remove) => ({
  accessibilityActions: [{name: 'remove', label: say('recent.remove')}],
  delayLongPress: LONG_PRESS_MS,
  onAccessibilityAction: remove,
  onLongPress: showOptions,
  ...optionsInput(showOptions),
});

export function RecentCard({
  number,
  position,
  total,
  size,
  fontScale,
  width,
  titleLines,
  onOpen,
  onOptions,
  onRemove,
  testID,
}) {
  const styles = useStyles();
  const {title} = useMemo(() => getHymn(number), [number]);
  const {stanza, chorus, ...inList} = useHeldPlace(number);
  const part = chorus ? CHORUS_LABEL : stanza && say('hymn.stanza', {stanza});
  const place = part || (inList.position && say('steps.position', inList));
  const spoken = part || (inList.position && say('recent.inList', inList));
  const name = say('recent.card', {number, title, position, total});
  const shownTitle = hyphenateLongWords(
    title,
    lettersToFill(width - 2 * SPACE.m, TITLE[size].fontSize * fontScale),
  );

  return (
    <Tappable
      aria-label={spoken ? `${name}, ${spoken}` : name}
      onPress={() => onOpen(number)}
      style={[styles.card, {width}]}
      testID={testID}
      {...(onRemove &&
        removalInput(
          () => onOptions(number),
          () => onRemove(number),
        ))}>
      <Text style={[NUMBER[size], styles.number]}>{number}</Text>
      <Text
        // Android ignores soft hyphens unless hyphenation is on.
        android_hyphenationFrequency={shownTitle === title ? 'none' : 'normal'}
        numberOfLines={titleLines}
        style={[TITLE[size], styles.title]}>
        {shownTitle}
      </Text>
      <Text numberOfLines={1} style={[PLACE[size], styles.place]}>
        {place || BLANK_LINE}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    card: {
      ...raisedCard(palette),
      paddingHorizontal: SPACE.m,
      paddingVertical: SPACE.s,
      userSelect: 'none',
    },
    number: {color: palette.accent, fontWeight: '700'},
    title: {color: palette.ink},
    place: {color: palette.accent, fontWeight: '600', marginTop: 'auto'},
  }),
);
