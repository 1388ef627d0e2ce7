import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_TEXT_SCALE, RADIUS, SPACING } from '../metrics';
import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: palette.accentContainer }]}>
        <Icon name={icon} size={40} color={palette.primary} />
      </View>
      <Text
        role="heading"
        variant="titleLarge"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
        style={styles.centeredText}
      >
        {title}
      </Text>
      <Text variant="bodyLarge" style={[styles.centeredText, { color: palette.textMuted }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  badge: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADIUS.pill },
  centeredText: { textAlign: 'center' },
});
