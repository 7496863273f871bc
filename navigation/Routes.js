import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {say} from '../logic/localization';
import {AboutPage} from '../pages/AboutPage';
import {AddHymnsPage} from '../pages/Collections/AddHymnsPage';
import {CollectionsPage} from '../pages/Collections/CollectionsPage';
import {ThemePage} from '../pages/Collections/ThemePage';
import {FaultGuard} from '../pages/Faults/FaultGuard';
import {HomePage} from '../pages/Home/HomePage';
import {HymnPage} from '../pages/Hymn/HymnPage';
import {NotePage} from '../pages/Note/NotePage';
import {SearchPage} from '../pages/Search/SearchPage';
import {SettingsPage} from '../pages/Settings/SettingsPage';
import {usePalette} from '../styles/theme';
import {useReducedMotion} from '../styles/useReducedMotion';
import {BrowserHistory} from './BrowserHistory';
import {DailyNotification} from './DailyNotification';
import {CollectionPage, FavoritesPage} from './gesturePages';
import {TabBar} from './TabBar';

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

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const drawTabBar = props => <TabBar {...props} />;
const guarded = ({children, navigation}) => (
  <FaultGuard isFocused={navigation.isFocused()}>{children}</FaultGuard>
);
const DOCUMENT_TITLE = {formatter: () => say('appName')};

function tabOptions({navigation, route}) {
  const {index, routes} = navigation.getState();
  const isCovered = routes[index].key !== route.key;
  return {headerShown: false, sceneStyle: isCovered && styles.covered};
}

const screensOf = (Screen, pages) =>
  Object.entries(pages).map(([name, getPage]) => (
    <Screen getComponent={getPage} key={name} name={name} />
  ));

const tabs = (
  <Tabs.Navigator
    screenLayout={guarded}
    screenOptions={tabOptions}
    tabBar={drawTabBar}>
    {screensOf(Tabs.Screen, TABS)}
  </Tabs.Navigator>
);

/** Five tabs under one stack. */
export function Routes() {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: {...DefaultTheme.colors, background: palette.page},
    }),
    [palette],
  );

  return (
    <NavigationContainer documentTitle={DOCUMENT_TITLE} theme={theme}>
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{
          animation: isMotionReduced ? 'none' : undefined,
          cardStyle: styles.card,
          headerShown: false,
        }}>
        <Stack.Screen name="tabs">{() => tabs}</Stack.Screen>
        {screensOf(Stack.Screen, STACKED)}
      </Stack.Navigator>
      <BrowserHistory />
      <DailyNotification />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without this, a browser scrolls the whole page, bars and all.
  card: {flex: 1},
  // A browser only stacks the tabs, so its Tab key would reach those beneath.
  covered: {visibility: 'hidden'},
});
