import {say} from '../../logic/localization';
import {ActionButton} from '../buttons/ActionButton';
import {Prose} from '../text/Prose';
import {Sheet, SheetBody, SheetButtons} from './Sheet';

/** Asks before something is lost. Either answer closes it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = say('actions.cancel'),
  onConfirm,
  onClose,
}) {
  return (
    <Sheet onClose={onClose} testID="confirm" title={title}>
      <SheetBody>
        <Prose>{message}</Prose>
        <SheetButtons>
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
      </SheetBody>
    </Sheet>
  );
}
