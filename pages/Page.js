import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TitleBar} from '../components/bars/TitleBar';
import {Notice} from './Notice';

/** A screen: its title bar, its content, any message, and its `footer`. */
export function Page({children, footer, hasKeyboard, style, ...titleBar}) {
  const {left, right} = useSafeAreaInsets();
  const content = (
    <>
      <TitleBar {...titleBar} />
      <View style={[styles.fill, {marginLeft: left, marginRight: right}]}>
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
