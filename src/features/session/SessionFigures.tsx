import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getSessionDurationMs, type SessionSummary } from '@core/session/sessionSummary';
import { formatDistance } from '@core/units/length';
import { formatDuration } from '@core/units/time';
import { useSettings } from '@state/servicesContext';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

function Figure({ label, value, color }: { label: string; value: string; color?: string }) {
  const palette = usePalette();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="labelMedium" style={{ color: palette.textMuted }}>
        {label}
      </Text>
      <Text variant="titleLarge" style={{ color: color ?? palette.text }}>
        {value}
      </Text>
    </View>
  );
}

export function SessionFigures({ summary }: { summary: SessionSummary }) {
  const palette = usePalette();
  const { units } = useSettings();
  const alarmColor = summary.alarmCount > 0 ? palette.alarm : undefined;
  return (
    <View style={styles.figures}>
      <Figure label="Duration" value={formatDuration(getSessionDurationMs(summary))} />
      <Figure label="Max distance" value={formatDistance(summary.maxDistanceM, units)} />
      <Figure label="Alarms" value={String(summary.alarmCount)} color={alarmColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
