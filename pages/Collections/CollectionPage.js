import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import {EmptyState} from '../../components/lists/EmptyState';
import {selectCollection} from '../../data/store/collections';
import {say} from '../../logic/localization';
import {Page} from '../shared/Page';
import {CollectionToolbar} from './CollectionToolbar';
import {ReorderableHymns} from './ReorderableHymns';

export function CollectionPage({navigation, route}) {
  const collection = useSelector(state =>
    selectCollection(state, route.params.id),
  );
  const isDeleted = !collection;
  // Going back closes the page in front, so this one waits until it is that page.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  return (
    collection && (
      <Page
        footer={<CollectionToolbar collection={collection} />}
        onBack={navigation.goBack}
        testID="collection.header"
        title={collection.name}>
        {collection.hymnNumbers.length > 0 ? (
          <ReorderableHymns collection={collection} />
        ) : (
          <EmptyState glyph="playlist-add" message={say('collections.empty')} />
        )}
      </Page>
    )
  );
}
