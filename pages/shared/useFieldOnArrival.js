import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import {afterPaint} from './afterPaint';

/**
 * Arriving readies the field, with any old query selected so that the next
 * number replaces it. Someone who was only browsing is left to go on.
 */
export function useFieldOnArrival(query) {
  const navigation = useNavigation();
  const field = useRef();
  const wantsKeyboard = useRef(true);
  useEffect(() => {
    const stops = [
      navigation.addListener('blur', () => {
        wantsKeyboard.current = query !== '';
        field.current?.blur();
      }),
      navigation.addListener('tabPress', () => {
        wantsKeyboard.current = true;
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, query]);
  useFocusEffect(
    useCallback(
      () => afterPaint(() => wantsKeyboard.current && field.current.focus()),
      [],
    ),
  );
  return field;
}
