import { Text } from 'react-native-paper';

import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  buttonSize?: 'regular' | 'alarm';
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  buttonSize = 'regular',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const actions = (
    <>
      <ActionButton
        variant={isDestructive ? 'destructive' : 'main'}
        size={buttonSize}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <ActionButton variant="text" size={buttonSize} label={cancelLabel} onPress={onCancel} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onDismiss={onCancel}>
      <Text variant="bodyLarge">{message}</Text>
    </Dialog>
  );
}
