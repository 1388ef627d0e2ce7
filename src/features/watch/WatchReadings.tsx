import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getBearingDeg } from '@core/geo/geodesy';
import { formatBearing } from '@core/units/angle';
import { formatDistance } from '@core/units/length';
import { formatDuration } from '@core/units/time';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import type { WatchFix } from '@core/watch/watchState';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { MAX_TEXT_SCALE, SPACING } from '@ui/metrics';

import { NO_READING } from './watchSummary';

interface ReadingColors {
  labelColor: string;
  valueColor: string;
}

interface ReadingProps extends ReadingColors {
  label: string;
  value: string | null;
}

interface WatchReadingsProps extends ReadingColors {
  watch: WatchSnapshot | null;
  currentFix: WatchFix | null;
}

const Reading = memo(function Reading({ label, value, labelColor, valueColor }: ReadingProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? 'unknown'}`}>
      <Text
        variant="bodySmall"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        style={{ color: labelColor }}
      >
        {label}
      </Text>
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        style={[styles.value, { color: valueColor }]}
      >
        {value ?? NO_READING}
      </Text>
    </View>
  );
});

/** Without a current fix, only the accuracy of a newer, rejected fix still says anything. */
function getShownAccuracyM({ accuracyM, fix }: WatchSnapshot, currentFix: WatchFix | null) {
  return currentFix || accuracyM !== fix?.accuracyM ? accuracyM : null;
}

/** The header's small readings. Without a watch, accuracy and battery are this phone's own. */
export function WatchReadings({ watch, currentFix, ...colors }: WatchReadingsProps) {
  const { position, inputs, crew } = useServices();
  const { units } = useSettings();
  const ownAccuracyM = useServiceState(position.store, ({ fix }) => fix?.accuracyM ?? null);
  const ownBatteryPct = useServiceState(inputs.store, ({ battery }) => battery.pct);
  const isLinkLost = useServiceState(
    crew.store,
    ({ snapshot, linkLossCause }) => snapshot === watch && linkLossCause !== null,
  );
  const accuracyM = watch ? getShownAccuracyM(watch, currentFix) : ownAccuracyM;
  const batteryPct = watch ? watch.batteryPct : ownBatteryPct;
  const battery = batteryPct === null || isLinkLost ? null : `${batteryPct}%`;
  const bearing =
    watch && currentFix && formatBearing(getBearingDeg(currentFix, watch.setup.anchor));
  const accuracy = accuracyM === null ? null : `±${formatDistance(accuracyM, units)}`;
  return (
    <View style={styles.readings}>
      <Reading {...colors} label="To anchor" value={bearing} />
      <Reading {...colors} label="Accuracy" value={accuracy} />
      <Reading {...colors} label="Battery" value={battery} />
      <Reading
        {...colors}
        label="Fix age"
        value={watch?.fix ? formatDuration(watch.fixAgeMs) : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  value: { fontSize: 16 },
});
