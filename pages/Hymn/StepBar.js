import {useMemo, useState} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useSelector} from 'react-redux';

import {ControlRow} from '../../components/bars/ControlRow';
import {Tappable} from '../../components/buttons/Tappable';
import {Glyph} from '../../components/text/Glyph';
import {listSelector} from '../../data/store/lists';
import {positionIn} from '../../logic/listPosition';
import {say} from '../../logic/localization';
import {SPACE, TOUCH_TARGET} from '../../styles/metrics';
import {themed, usePalette} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {useOpenHymn} from '../shared/useOpenHymn';
import {usePageKeys} from './usePageKeys';

function StepButton({way, hasWords, ...props}) {
  const styles = useStyles();
  const isNext = way === 'next';
  return (
    <Tappable
      aria-label={say(`steps.${way}`)}
      style={[styles.button, isNext && styles.mirrored]}
      testID={`hymn.${way}`}
      {...props}>
      <Glyph
        color={usePalette().deepAccent}
        name={isNext ? 'chevron-right' : 'chevron-left'}
        size={hasWords ? 28 : 40}
      />
      {hasWords && (
        <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.label}>
          {say(`steps.${way}`)}
        </Text>
      )}
    </Tappable>
  );
}

/** The hymn's position in its list, between Previous and Next. */
export function StepBar({list, number, isAtSide}) {
  const styles = useStyles();
  const openHymn = useOpenHymn();
  const numbers = useSelector(useMemo(() => listSelector(list), [list]));
  const [former, setFormer] = useState(numbers);
  if (numbers !== former && numbers.includes(number)) {
    setFormer(numbers);
  }
  const {position, previous, next} = positionIn(numbers, number, former);
  const canStep = numbers.length > 0 && former.includes(number);
  const stepTo = other => canStep && openHymn(other, {from: 'step', list});
  usePageKeys(['ArrowLeft', 'ArrowRight'], key =>
    stepTo(key === 'ArrowLeft' ? previous : next),
  );

  const buttonTo = (other, way) => (
    <StepButton
      disabled={!other}
      hasWords={!isAtSide}
      onPress={() => stepTo(other)}
      way={way}
    />
  );
  return (
    canStep && (
      <ControlRow>
        {buttonTo(previous, 'previous')}
        <Text
          aria-live="polite"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          style={styles.position}
          testID="hymn.position">
          {position
            ? say('steps.position', {position, total: numbers.length})
            : say('steps.removed')}
        </Text>
        {buttonTo(next, 'next')}
      </ControlRow>
    )
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      flexDirection: 'row',
      flexGrow: 1,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.xs,
    },
    mirrored: {flexDirection: 'row-reverse'},
    label: {color: palette.deepAccent, fontSize: 18, fontWeight: '600'},
    position: {
      color: palette.ink,
      flexShrink: 1,
      fontSize: 17,
      textAlign: 'center',
    },
  }),
);
