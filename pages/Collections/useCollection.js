import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {selectCollection} from '../../data/store/collections';

/** A page's collection. Once that is deleted, the page closes. */
export function useCollection(id) {
  const navigation = useNavigation();
  const collection = useSelector(state => selectCollection(state, id));
  const isDeleted = !collection;
  // Going back closes the page in front, so this waits until it is that page.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );
  return collection;
}
