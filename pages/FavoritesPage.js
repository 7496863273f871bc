import {useDispatch, useSelector} from 'react-redux';

import {EmptyState} from '../components/lists/EmptyState';
import {
  selectAreFavoritesLoaded,
  selectFavoriteNumbers,
  setFavorite,
} from '../data/store/favorites';
import {say} from '../logic/localization';
import {HymnList} from './shared/HymnList';
import {Page} from './shared/Page';
import {RemovableRow} from './shared/RemovableRow';

export function FavoritesPage() {
  const dispatch = useDispatch();
  const numbers = useSelector(selectFavoriteNumbers);
  const isLoaded = useSelector(selectAreFavoritesLoaded);
  return (
    <Page title={say('tabs.favorites')}>
      <HymnList
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              glyph="favorite-border"
              message={say('favorites.none')}
            />
          ) : null
        }
        listID="favorites"
        numbers={numbers}
        renderItem={({item}) => (
          <RemovableRow
            listID="favorites"
            number={item}
            onRemove={() => dispatch(setFavorite(item, false))}
          />
        )}
      />
    </Page>
  );
}
