// The libraries for swiping and dragging are a third of the app's code, so a
// browser gets these pages after the first screen.
import {say} from '../logic/localization';
import {laterPage} from '../pages/shared/laterPage';

export const CollectionPage = laterPage(
  async () =>
    (await import('../pages/Collections/CollectionPage')).CollectionPage,
  ({navigation}) => ({
    onBack: navigation.goBack,
    title: say('hymn.collection'),
  }),
);

export const FavoritesPage = laterPage(
  async () => (await import('../pages/FavoritesPage')).FavoritesPage,
  () => ({title: say('tabs.favorites')}),
);
