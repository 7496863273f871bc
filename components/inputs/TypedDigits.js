import {StyleSheet, TextInput} from 'react-native';

import {useFocusInSheet} from '../popups/Sheet';

/**
 * Inside a Sheet: reports a real keyboard's digits, Backspace and Enter. A phone
 * gives keys only to a text field, so this is one that cannot be seen.
 */
export function TypedDigits({digits, onChange, onGo}) {
  return (
    <TextInput
      aria-hidden
      inputMode="numeric"
      onChangeText={text => onChange(() => text)}
      onSubmitEditing={onGo}
      ref={useFocusInSheet()}
      showSoftInputOnFocus={false}
      style={styles.unseen}
      submitBehavior="submit"
      testID="pad.keyboard"
      value={digits}
    />
  );
}

const styles = StyleSheet.create({
  unseen: {height: 1, opacity: 0, position: 'absolute', width: 1},
});
