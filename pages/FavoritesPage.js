import {useDispatch, useSelector} from 'react-redux';

import {EmptyState} from '../components/lists/EmptyState';
import {FAVORITES} from '../data/storage/records';
import {removeFavorite, selectFavoriteNumbers} from '../data/store/favorites';
import {say} from '../logic/localization';
import {HymnList} from './shared/HymnList';
import {OnceRead} from './shared/OnceRead';
import {Page} from './shared/Page';
import {RemovableRow} from './shared/RemovableRow';

const RECORDS = [FAVORITES];

export function FavoritesPage() {
  const dispatch = useDispatch();
  const numbers = useSelector(selectFavoriteNumbers);
  return (
    <Page title={say('tabs.favorites')}>
      <OnceRead records={RECORDS}>
        <HymnList
          ListEmptyComponent={
            <EmptyState
              glyph="favorite-border"
              message={say('favorites.none')}
            />
          }
          listID="favorites"
          numbers={numbers}
          renderItem={({item}) => (
            <RemovableRow
              list="favorites"
              listID="favorites"
              number={item}
              onRemove={() => dispatch(removeFavorite(item))}
            />
          )}
        />
      </OnceRead>
    </Page>
  );
}
