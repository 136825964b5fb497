import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { type ControlTone, PillButton } from '../controls/PillButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmTone?: ControlTone;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  confirmTone = 'destructive',
  cancelLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      <PillButton tone={confirmTone} label={confirmLabel} onPress={handleConfirm} />
      <PillButton
        tone="outlined"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
