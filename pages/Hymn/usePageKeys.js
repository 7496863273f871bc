import {useNavigation} from '@react-navigation/native';

import {useKeys} from '../../components/inputs/useKeys';
import {isSheetOpen} from '../../components/popups/openSheets';

/** Calls `onKey` for each of `keys` that is pressed while nothing covers this page. */
export function usePageKeys(keys, onKey) {
  const navigation = useNavigation();
  useKeys(
    key => keys.includes(key) && navigation.isFocused() && !isSheetOpen(),
    onKey,
  );
}
