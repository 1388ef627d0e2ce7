import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { ActionButton } from './ActionButton';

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

/** Visible for as long as it is mounted. It renders in a portal, so an alarm can cover it. */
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
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.divider };
  return (
    <Portal>
      <Modal visible onDismiss={onCancel} contentContainerStyle={[styles.dialog, colors]}>
        <ScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text variant="bodyLarge">{message}</Text>
          <ActionButton
            variant={isDestructive ? 'destructive' : 'main'}
            size={buttonSize}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <ActionButton variant="text" size={buttonSize} label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
});
