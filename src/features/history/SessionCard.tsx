import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { getSessionTitle, type SessionListEntry } from '@core/session/session';
import {
  getSessionDurationMs,
  getSessionStatus,
  type SessionSummary,
} from '@core/session/sessionSummary';
import { formatAlarmCount } from '@core/session/sessionText';
import { formatDistance } from '@core/units/length';
import { formatClockTime, formatDate, formatDuration } from '@core/units/time';
import { useSettings } from '@state/servicesContext';
import { Icon, type IconName } from '@ui/components/Icon';
import { RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { SessionBadge } from './SessionBadge';
import { useIsSessionRunning } from './useIsSessionRunning';

function Figure({ icon, text, color }: { icon: IconName; text: string; color: string }) {
  return (
    <View style={styles.figure}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodyMedium" style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

function Figures({ summary }: { summary: SessionSummary }) {
  const palette = usePalette();
  const { units } = useSettings();
  const duration = formatDuration(getSessionDurationMs(summary));
  const maxDistance = `Max ${formatDistance(summary.maxDistanceM, units)}`;
  const hasAlarms = summary.alarmCount > 0;
  return (
    <View style={styles.line}>
      <Figure icon="clock-outline" text={duration} color={palette.textMuted} />
      <Figure icon="radius-outline" text={maxDistance} color={palette.textMuted} />
      <Figure
        icon={hasAlarms ? 'bell-ring' : 'bell-outline'}
        text={formatAlarmCount(summary.alarmCount)}
        color={hasAlarms ? palette.alarm : palette.textMuted}
      />
    </View>
  );
}

export const SessionCard = memo(function SessionCard({ entry }: { entry: SessionListEntry }) {
  const palette = usePalette();
  const { id, startedAt, summary, notes } = entry;
  const isRunning = useIsSessionRunning(id);
  const status = summary && getSessionStatus(summary, isRunning);
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => router.navigate(`/session/${id}`)}
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.divider }]}
    >
      <View style={styles.content}>
        <View style={[styles.line, styles.dateLine]}>
          <Text variant="bodyMedium" style={{ color: palette.textMuted }}>
            {formatDate(startedAt)} · {formatClockTime(startedAt)}
          </Text>
          {status && status !== 'ended' && <SessionBadge status={status} />}
        </View>
        <Text variant="titleMedium" numberOfLines={2}>
          {summary ? getSessionTitle(notes, summary) : 'This session can’t be read'}
        </Text>
        {summary && <Figures summary={summary} />}
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  dateLine: { justifyContent: 'space-between' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
