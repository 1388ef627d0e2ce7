import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TEXT_SCALE, RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { HintedScrollView } from './HintedScrollView';

const MAX_WIDTH = 440;

interface DialogProps {
  title: string;
  /** Stay visible while the content scrolls. */
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Visible for as long as it is mounted. It renders in a portal, so an alarm can cover it. */
export function Dialog({ title, actions, onDismiss, children }: DialogProps) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // On iOS, Paper splits this style between two nested views, which breaks percentage sizes.
  const modalStyle = {
    width: Math.min(MAX_WIDTH, width - 2 * SPACING.md),
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.md,
    backgroundColor: palette.surface,
    borderColor: palette.divider,
  };
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} contentContainerStyle={[styles.modal, modalStyle]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <HintedScrollView contentContainerStyle={styles.content}>
            <Text
              role="heading"
              variant="titleLarge"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
            >
              {title}
            </Text>
            {children}
          </HintedScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignSelf: 'center', borderWidth: 1, borderRadius: RADIUS.card },
  dialog: { flexShrink: 1 },
  content: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
  },
  actions: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
