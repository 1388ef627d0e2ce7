import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@ui/components/Icon';
import { RADIUS, SPACING } from '@ui/metrics';
import { getToneColors, usePalette } from '@ui/theme';

const BADGES = {
  // Neutral, because a running watch is not necessarily a safe one.
  running: { label: 'In progress', icon: 'anchor', tone: 'neutral' },
  interrupted: { label: 'Interrupted', icon: 'alert-outline', tone: 'caution' },
} as const;

export function SessionBadge({ status }: { status: keyof typeof BADGES }) {
  const { label, icon, tone } = BADGES[status];
  const { foreground, background } = getToneColors(usePalette(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="labelMedium" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
