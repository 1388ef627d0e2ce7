import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { SPACING, TOUCH_TARGET } from '../metrics';
import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';

export interface RowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  trailing?: ReactNode;
}

export function Row({ title, description, icon, iconColor, trailing }: RowProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={iconColor ?? palette.textMuted} />}
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        {description !== undefined && (
          <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A row that opens another screen. */
export function LinkRow({ onPress, ...rowProps }: RowProps & { onPress: () => void }) {
  const palette = usePalette();
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <Row trailing={<Icon name="chevron-right" color={palette.textMuted} />} {...rowProps} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.main,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
