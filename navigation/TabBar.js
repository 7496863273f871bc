import {BottomBar} from '../components/bars/BottomBar';
import {BarButton} from '../components/buttons/BarButton';
import {say} from '../logic/localization';

const TAB_GLYPHS = {
  home: 'home',
  search: 'search',
  collections: 'library-books',
  favorites: 'favorite',
  settings: 'settings',
};

export function TabBar({state, navigation}) {
  function press({key, name}) {
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <BottomBar role="tablist">
      {state.routes.map((route, index) => (
        <BarButton
          aria-selected={index === state.index}
          glyph={TAB_GLYPHS[route.name]}
          isLit={index === state.index}
          key={route.key}
          label={say(`tabs.${route.name}`)}
          onPress={() => press(route)}
          role="tab"
          testID={`tab.${route.name}`}
        />
      ))}
    </BottomBar>
  );
}
