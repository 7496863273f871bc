import {AboutPage} from '../pages/AboutPage';
import {AddHymnsPage} from '../pages/Collections/AddHymnsPage';
import {CollectionsPage} from '../pages/Collections/CollectionsPage';
import {ThemePage} from '../pages/Collections/ThemePage';
import {HomePage} from '../pages/Home/HomePage';
import {HymnPage} from '../pages/Hymn/HymnPage';
import {NotePage} from '../pages/Note/NotePage';
import {SearchPage} from '../pages/Search/SearchPage';
import {SettingsPage} from '../pages/Settings/SettingsPage';
import {BrowserHistory} from './BrowserHistory';
import {DailyNotification} from './DailyNotification';
import {CollectionPage, FavoritesPage} from './gesturePages';
import {TabsUnderStack} from './TabsUnderStack';

// Metro defers a named import until its first use, which is inside these functions.
const TABS = {
  home: () => HomePage,
  search: () => SearchPage,
  collections: () => CollectionsPage,
  favorites: () => FavoritesPage,
  settings: () => SettingsPage,
};

const STACKED = {
  hymn: () => HymnPage,
  note: () => NotePage,
  collection: () => CollectionPage,
  addHymns: () => AddHymnsPage,
  theme: () => ThemePage,
  about: () => AboutPage,
};

export function Routes() {
  return (
    <TabsUnderStack stacked={STACKED} tabs={TABS}>
      <BrowserHistory />
      <DailyNotification />
    </TabsUnderStack>
  );
}
