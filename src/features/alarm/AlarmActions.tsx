import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SNOOZE_DURATION_MS } from '@core/alarms/alarm';
import { getActionTargetIds, getSnoozeRemainingMs } from '@core/alarms/alarmAlerts';
import type { Alert } from '@core/alarms/alert';
import type { AlarmAction } from '@core/watch/watchEvent';
import { useServices } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Icon } from '@ui/components/Icon';
import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE, SPACING, TOUCH_TARGET } from '@ui/metrics';

/** Replaces the Silence button at the same height, so that Acknowledge never moves. */
function SilenceStatus({ remainingMs }: { remainingMs: number | null }) {
  return (
    <View style={styles.status}>
      <Icon name="volume-off" />
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
        style={styles.statusText}
      >
        {remainingMs === null
          ? 'Quiet unless the boat leaves again'
          : `Silenced for ${Math.ceil(remainingMs / 1000)} s`}
      </Text>
    </View>
  );
}

export function AlarmActions({ alerts }: { alerts: Alert[] }) {
  const { inputs } = useServices();

  function dispatchAction(type: AlarmAction['type']) {
    inputs.dispatch({ type, alarmIds: getActionTargetIds(alerts) });
  }

  return (
    <View style={styles.actions}>
      {alerts.some((alert) => alert.phase === 'sounding') ? (
        <ActionButton
          size="alarm"
          label={`Silence ${SNOOZE_DURATION_MS / 1000} s`}
          onPress={() => dispatchAction('silence')}
        />
      ) : (
        <SilenceStatus remainingMs={getSnoozeRemainingMs(alerts)} />
      )}
      <ActionButton
        variant="main"
        size="alarm"
        label="Acknowledge"
        onPress={() => dispatchAction('acknowledge')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.alarm,
  },
  statusText: { flexShrink: 1 },
});
