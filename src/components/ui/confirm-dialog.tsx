import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { Portal } from './portal';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  /** The label of the destructive button. */
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  /** Called on cancellation, and before `onConfirm`. */
  readonly onClose: () => void;
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }
  return (
    <Portal>
      <Dialog title={title} onClose={onClose}>
        <AppText color="textMuted">{message}</AppText>
        <ButtonRow>
          <Button label={cancelLabel} variant="neutral" isCompact onPress={onClose} />
          <Button label={confirmLabel} variant="danger" isCompact onPress={confirmAction} />
        </ButtonRow>
      </Dialog>
    </Portal>
  );
}
