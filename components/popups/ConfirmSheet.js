import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {StyleSheet} from 'react-native';

import {say} from '../../logic/localization';
import {SPACE} from '../../styles/metrics';
import {ActionButton} from '../buttons/ActionButton';
import {Prose} from '../text/Prose';
import {Sheet, SheetBody, SheetButtons} from './Sheet';

/**
 * Asks before something is lost. Either answer closes it.
 *
 * Tapping again where it was asked must never confirm. A tab's page may ask from
 * anywhere but the tab bar, so the answers lie over that. Other pages ask from
 * their top or their foot, so the harmless answer takes the foot.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = say('actions.cancel'),
  onConfirm,
  onClose,
}) {
  const isOverTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const answers = (
    <SheetButtons style={[styles.answers, !isOverTabs && styles.stacked]}>
      <ActionButton
        kind="quiet"
        label={cancelLabel}
        onPress={onClose}
        testID="confirm.no"
      />
      <ActionButton
        kind="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
        testID="confirm.yes"
      />
    </SheetButtons>
  );
  return (
    <Sheet footer={answers} onClose={onClose} testID="confirm" title={title}>
      <SheetBody>
        <Prose>{message}</Prose>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: {paddingHorizontal: SPACE.l, paddingVertical: SPACE.s},
  stacked: {flexDirection: 'column-reverse', flexWrap: 'nowrap', gap: SPACE.xl},
});
