import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {say} from '../logic/localization';
import {FaultGuard} from '../pages/Faults/FaultGuard';
import {usePalette} from '../styles/theme';
import {useReducedMotion} from '../styles/useReducedMotion';
import {TabBar} from './TabBar';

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

/**
 * Five tabs under one stack. `tabs` and `stacked` map route names to functions
 * that give the page, so a page's code loads when it is first shown.
 */
export function TabsUnderStack({tabs, stacked, children}) {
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
  const tabsElement = useMemo(
    () => (
      <Tabs.Navigator
        screenLayout={guarded}
        screenOptions={tabOptions}
        tabBar={drawTabBar}>
        {screensOf(Tabs.Screen, tabs)}
      </Tabs.Navigator>
    ),
    [tabs],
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
        <Stack.Screen name="tabs">{() => tabsElement}</Stack.Screen>
        {screensOf(Stack.Screen, stacked)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without this, a browser scrolls the whole page, bars and all.
  card: {flex: 1},
  // A browser only stacks the tabs, so its Tab key would reach those beneath.
  covered: {visibility: 'hidden'},
});
