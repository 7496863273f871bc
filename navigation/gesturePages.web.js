// The libraries for swiping and dragging are a third of the app's code, so a
// browser gets these pages after the first screen.
import {say} from '../logic/localization';
import {LaterPage} from '../pages/shared/LaterPage';

const loadCollection = async () =>
  (await import('../pages/Collections/CollectionPage')).CollectionPage;

const loadFavorites = async () =>
  (await import('../pages/FavoritesPage')).FavoritesPage;

export const CollectionPage = props => (
  <LaterPage
    load={loadCollection}
    onBack={props.navigation.goBack}
    title={say('hymn.collection')}
    {...props}
  />
);

export const FavoritesPage = () => (
  <LaterPage load={loadFavorites} title={say('tabs.favorites')} />
);
