import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TitleBar} from '../../components/bars/TitleBar';
import {TapSurface} from '../../components/buttons/useTapGuard';
import {Notice} from './Notice';

/**
 * A screen: its title bar, its content, any message, and its `footer`, which is
 * beside the content if `isFooterAtSide`. Content whose own buttons must stay at
 * the foot asks for `isNoticeOnTop`.
 */
export function Page({
  children,
  footer,
  hasKeyboard,
  isFooterAtSide,
  isNoticeOnTop,
  style,
  ...titleBar
}) {
  const {bottom, left, right} = useSafeAreaInsets();
  const clearance = {
    // A footer below or the tab bar keeps clear of the home bar. Other pages must.
    marginBottom: titleBar.onBack && !footer ? bottom : 0,
    marginLeft: left,
    marginRight: isFooterAtSide ? 0 : right,
  };
  const Frame = hasKeyboard ? KeyboardAvoidingView : View;
  return (
    <TapSurface>
      <Frame
        style={[styles.fill, style]}
        {...(hasKeyboard && {behavior: 'padding'})}>
        <TitleBar {...titleBar} />
        <View style={[styles.fill, isFooterAtSide && styles.row]}>
          <View style={[styles.fill, clearance]}>
            {isNoticeOnTop && <Notice />}
            {children}
            {!isNoticeOnTop && <Notice />}
          </View>
          {footer}
        </View>
      </Frame>
    </TapSurface>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});
