import {StatusBar, StyleSheet, View} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {SystemTheme, themed, usePalette} from '../styles/theme';

function Ground({children}) {
  const {isDark} = usePalette();
  return (
    <View style={useStyles().ground}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {children}
      </SafeAreaProvider>
    </View>
  );
}

/**
 * What every screen stands on: the theme and the safe area. The root view that
 * gestures need on a phone comes with the stack navigator.
 */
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
