import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TitleBar} from '../../components/bars/TitleBar';
import {Notice} from './Notice';

/** A screen: its title bar, its content, any message, and its `footer`. */
export function Page({children, footer, hasKeyboard, style, ...titleBar}) {
  const {bottom, left, right} = useSafeAreaInsets();
  // A footer or the tab bar keeps clear of the home bar. Other pages must.
  const marginBottom = titleBar.onBack && !footer ? bottom : 0;
  const content = (
    <>
      <TitleBar {...titleBar} />
      <View
        style={[
          styles.fill,
          {marginBottom, marginLeft: left, marginRight: right},
        ]}>
        {children}
        <Notice />
      </View>
      {footer}
    </>
  );
  return hasKeyboard ? (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
      {content}
    </KeyboardAvoidingView>
  ) : (
    <View style={[styles.fill, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
