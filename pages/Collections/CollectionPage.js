import {EmptyState} from '../../components/lists/EmptyState';
import {say} from '../../logic/localization';
import {Page} from '../shared/Page';
import {CollectionToolbar} from './CollectionToolbar';
import {ReorderableHymns} from './ReorderableHymns';
import {useCollection} from './useCollection';

export function CollectionPage({navigation, route}) {
  const {id} = route.params;
  const collection = useCollection(id);
  const addHymns = () => navigation.navigate('addHymns', {id});

  return (
    collection && (
      <Page
        footer={<CollectionToolbar collection={collection} onAdd={addHymns} />}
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
