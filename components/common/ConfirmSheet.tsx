import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called for either answer. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      <ButtonRow>
        <Button label={cancelLabel} onPress={onClose} />
        <Button
          variant="danger"
          icon={Trash}
          label={confirmLabel}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
