import {useWindowDimensions} from 'react-native';

const LOW_SCREEN = 500;

/** True on a phone in landscape, where height is too scarce to spend on bars. */
export function useIsScreenLow() {
  const {height, width} = useWindowDimensions();
  return height < LOW_SCREEN && width > LOW_SCREEN;
}
