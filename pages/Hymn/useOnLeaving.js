import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {onAppLeave} from '../../device/appState';

/** Calls `handler` when this page is left, for another page or another app. */
export function useOnLeaving(handler) {
  useFocusEffect(
    useCallback(() => {
      const stopListening = onAppLeave(handler);
      return () => {
        stopListening();
        handler();
      };
    }, [handler]),
  );
}
