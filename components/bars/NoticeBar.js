import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {say} from '../../logic/localization';
import {COLUMN, SPACE} from '../../styles/metrics';
import {themed} from '../../styles/theme';
import {BAR_TEXT_GROWTH} from '../../styles/type';
import {ActionButton} from '../buttons/ActionButton';
import {GlyphButton} from '../buttons/GlyphButton';
import {Prose} from '../text/Prose';

/** A message that takes a row of its own, so that it covers nothing. */
export function NoticeBar({message, isError, onUndo, onClose}) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.bar, isError && styles.errorBar]} testID="notice">
      <View style={styles.row}>
        <Prose
          kind={isError ? 'error' : 'body'}
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          role={isError ? 'alert' : 'status'}
          style={styles.message}>
          {message}
        </Prose>
        {onUndo && (
          <ActionButton
            kind="quiet"
            label={say('actions.undo')}
            onPress={onUndo}
            testID="notice.undo"
          />
        )}
        <GlyphButton
          glyph="close"
          label={say('actions.close')}
          onPress={onClose}
          testID="notice.close"
        />
      </View>
    </View>
  );
}

const useStyles = themed(palette =>
  StyleSheet.create({
    bar: {
      backgroundColor: palette.card,
      borderTopColor: palette.accent,
      borderTopWidth: 3,
    },
    errorBar: {borderTopColor: palette.danger},
    row: {
      ...COLUMN,
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      paddingLeft: SPACE.l,
    },
    message: {
      flexBasis: 130,
      flexGrow: 1,
      fontSize: 16,
      lineHeight: 22,
      paddingVertical: SPACE.s,
    },
  }),
);
