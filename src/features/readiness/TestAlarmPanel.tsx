import { StyleSheet, View } from 'react-native';

import { findBlockingCheck } from '@core/readiness/deviceChecks';
import { TEST_ALARM_DELAY_MS } from '@core/readiness/testAlarm';
import { formatDuration } from '@core/units/time';
import { useServices, useServiceState } from '@state/servicesContext';
import { ActionButton } from '@ui/components/ActionButton';
import { Row } from '@ui/components/Row';
import { SPACING } from '@ui/metrics';

const READY_DESCRIPTION = `A test rings after ${formatDuration(TEST_ALARM_DELAY_MS)}, so you have time to lock the phone.`;
const BLOCKED_DESCRIPTION = 'A locked phone can ring only when precise location is always allowed.';

export function TestAlarmPanel() {
  const { testAlarm, readiness } = useServices();
  const countdownMs = useServiceState(testAlarm.store, (state) => state.countdownMs);
  const isBlocked = useServiceState(
    readiness.store,
    ({ results }) => results !== null && findBlockingCheck(results) !== undefined,
  );

  if (countdownMs !== null) {
    return (
      <View>
        <Row
          icon="cellphone-lock"
          title={`Ringing in ${Math.ceil(countdownMs / 1000)} s`}
          description="Lock the phone now, and put it where it will lie tonight."
        />
        <ActionButton
          label="Cancel the test"
          style={styles.button}
          onPress={() => testAlarm.cancelAlarm()}
        />
      </View>
    );
  }
  return (
    <View>
      <Row
        icon="bell-ring-outline"
        title="Would it wake you?"
        description={isBlocked ? BLOCKED_DESCRIPTION : READY_DESCRIPTION}
      />
      <ActionButton
        label="Test the alarm"
        isDisabled={isBlocked}
        style={styles.button}
        onPress={() => testAlarm.scheduleAlarm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
