import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Alert } from '@core/alarms/alert';
import { formatDriftSpeed } from '@core/anchor/driftSpeed';
import { isFixCurrent } from '@core/chart/watchBoat';
import { getBearingDeg } from '@core/geo/geodesy';
import { getStaleTimeoutMs } from '@core/settings/settings';
import { formatBearing, getCompassPoint } from '@core/units/angle';
import { formatDistance } from '@core/units/length';
import { formatClockTime } from '@core/units/time';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import { useSettings } from '@state/servicesContext';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { isDragAlert } from './isDragAlert';

interface ReadingProps {
  label: string;
  value: string;
  isPrimary?: boolean;
}

function Reading({ label, value, isPrimary = false }: ReadingProps) {
  return (
    <View accessible>
      <Text
        variant={isPrimary ? 'displaySmall' : 'titleMedium'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.prominent}
      >
        {value}
      </Text>
      <Text variant="bodySmall" style={{ color: usePalette().textMuted }}>
        {label}
      </Text>
    </View>
  );
}

function formatDrift(driftDeg: number): string {
  return `${getCompassPoint(driftDeg)} ${formatBearing(driftDeg)}`;
}

export function AlarmReadings({ alert, watch }: { alert: Alert; watch: WatchSnapshot }) {
  const settings = useSettings();
  const { fix, setup, driftSpeedMPerS = null } = watch;
  const isCurrent = isFixCurrent(watch, getStaleTimeoutMs(settings));
  return (
    <View style={styles.readings}>
      {fix && (
        <>
          <Reading
            isPrimary
            label={isCurrent ? 'Distance' : 'Last known'}
            value={formatDistance(fix.distanceM, settings.units)}
          />
          <Reading
            label={isDragAlert(alert) ? 'Drift' : 'From anchor'}
            value={formatDrift(getBearingDeg(setup.anchor, fix))}
          />
        </>
      )}
      {isCurrent && driftSpeedMPerS !== null && (
        <Reading label="Drift speed" value={formatDriftSpeed(driftSpeedMPerS, settings.units)} />
      )}
      <Reading label="First rang" value={formatClockTime(alert.firedAt)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
