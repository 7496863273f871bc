import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {COLUMN} from './metrics';

/** The width that COLUMN has on this screen, known before it is laid out. */
export function useColumnWidth() {
  const {width} = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  return Math.min(width - left - right, COLUMN.maxWidth);
}
