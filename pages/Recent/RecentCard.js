import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';

import {Tappable} from '../../components/buttons/Tappable';
import {getHymn} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {raisedCard, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {forEachTextSize, SERIF} from '../../styles/type';
import {cardInput} from './stripInput';

// Older hands press slowly, so anything up to a second still opens the hymn.
const LONG_PRESS_MS = 1100;
// Room for a twelve-letter word.
const TITLE_EMS = 7;

const TITLE = forEachTextSize(points => {
  const fontSize = Math.round(points * 0.7 + 4);
  return {fontFamily: SERIF, fontSize, lineHeight: Math.round(fontSize * 1.3)};
});
const NUMBER = forEachTextSize(points => ({fontSize: points + 16}));

export const wantedCardWidth = (size, fontScale) =>
  TITLE[size].fontSize * TITLE_EMS * fontScale + 2 * SPACE.m;

export function RecentCard({
  number,
  position,
  total,
  size,
  width,
  onOpen,
  onOptions,
  onRemove,
}) {
  const styles = useStyles();
  const {title} = useMemo(() => getHymn(number), [number]);
  const open = () => onOpen(number);
  const showOptions = () => onOptions(number);

  return (
    <Tappable
      accessibilityActions={[{name: 'remove', label: say('recent.remove')}]}
      aria-label={say('recent.card', {number, title, position, total})}
      delayLongPress={LONG_PRESS_MS}
      onAccessibilityAction={() => onRemove(number)}
      onLongPress={showOptions}
      onPress={open}
      style={[styles.card, {width}]}
      testID={`home.recent.card.${number}`}
      {...cardInput({open, showOptions, longPressMs: LONG_PRESS_MS})}>
      <Text style={[NUMBER[size], styles.number]}>{number}</Text>
      <Text style={[TITLE[size], styles.title]}>{title}</Text>
    </Tappable>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    card: {
      ...raisedCard(palette),
      padding: SPACE.m,
      paddingTop: SPACE.s,
      userSelect: 'none',
    },
    number: {color: palette.accent, fontWeight: '700'},
    title: {color: palette.ink},
  }),
);
