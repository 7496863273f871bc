import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {SystemTheme, themed, usePalette} from '../styles/theme';

function Ground({children}) {
  const {isDark} = usePalette();
  return (
    <GestureHandlerRootView style={useStyles().ground}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {children}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** What every screen stands on: the theme, gestures and the safe area. */
export function Frame({children}) {
  return (
    <SystemTheme>
      <Ground>{children}</Ground>
    </SystemTheme>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({ground: {backgroundColor: palette.page, flex: 1}}),
);
