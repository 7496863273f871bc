import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DigitKeys} from '../../components/inputs/DigitKeys';
import {TypedDigits} from '../../components/inputs/TypedDigits';
import {Sheet} from '../../components/popups/Sheet';
import {hasHymn, hymnNumbers} from '../../data/hymnal/book';
import {say} from '../../logic/localization';
import {useColumnWidth} from '../../styles/useColumnWidth';
import {useIsScreenLow} from '../../styles/useIsScreenLow';
import {useOpenHymn} from '../shared/useOpenHymn';
import {DialledHymn} from './DialledHymn';
import {PadRecent} from './PadRecent';

// One digit too many still shows, so that it cannot seem to be another hymn's number.
const MOST_DIGITS = String(hymnNumbers[hymnNumbers.length - 1]).length + 1;

const asDialled = text => text.replace(/\D/g, '').slice(0, MOST_DIGITS);

/** Large digits that open a hymn by its number. Until one is typed, Recent shows. */
export function NumberPad({firstDigits = '', onClose}) {
  const openHymn = useOpenHymn();
  const isLow = useIsScreenLow();
  const half = {width: useColumnWidth() / (isLow ? 2 : 1)};
  const [digits, setDigits] = useState(asDialled(firstDigits));
  const number = Number(digits);
  // The cards' room is kept when they go, so that no key moves under a finger.
  const cardsHeight = useRef();
  const noteHeight = ({nativeEvent}) => {
    cardsHeight.current = nativeEvent.layout.height;
  };

  const change = edit => setDigits(typed => asDialled(edit(typed)));
  const go = () => openHymn(number, {from: 'pad'});

  return (
    <Sheet onClose={onClose} testID="pad" title={say('pad.title')}>
      <View style={isLow && styles.sideBySide}>
        <View style={half}>
          {digits === '' ? (
            <PadRecent onLayout={noteHeight} width={half.width} />
          ) : (
            <DialledHymn digits={digits} minHeight={cardsHeight.current} />
          )}
        </View>
        <DigitKeys
          canGo={hasHymn(number)}
          // Double taps make 4455 of 45, and erasing a digit would leave hymn 445.
          erasesAll={digits !== '' && !hasHymn(number)}
          onChange={change}
          onGo={go}
          style={half}
          testID="pad"
        />
      </View>
      <TypedDigits digits={digits} onChange={change} onGo={go} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sideBySide: {alignItems: 'center', flexDirection: 'row'},
});
