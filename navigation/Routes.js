import {HomePage} from '../pages/Home/HomePage';
import {HymnPage} from '../pages/Hymn/HymnPage';
import {SearchPage} from '../pages/Search/SearchPage';
import {SettingsPage} from '../pages/Settings/SettingsPage';
import {TabsUnderStack} from './TabsUnderStack';

// Metro defers a named import until its first use, which is inside these functions.
const TABS = {
  home: () => HomePage,
  search: () => SearchPage,
  collections: () => SettingsPage,
  favorites: () => SettingsPage,
  settings: () => SettingsPage,
};

const STACKED = {
  hymn: () => HymnPage,
};

export function Routes() {
  return <TabsUnderStack stacked={STACKED} tabs={TABS} />;
}
