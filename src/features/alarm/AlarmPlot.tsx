import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SCALE_BAR_CLEARANCE } from '@core/chart/gridShapes';
import { createWatchBoat } from '@core/chart/watchBoat';
import { getStaleTimeoutMs } from '@core/settings/settings';
import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import { useServices, useServiceState, useSettings } from '@state/servicesContext';
import { MAX_TEXT_SCALE, RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { MiniChart } from '../chart/MiniChart';

const PLOT_DURATION_MS = 30 * 60_000;
/** Keeps a boat that drags south from under the scale bar. */
const PLOT_INSETS = { top: 0, right: SPACING.sm, bottom: SCALE_BAR_CLEARANCE, left: SPACING.sm };

/** The recent track, whose shape tells a swing from a drag. */
export function AlarmPlot({ watch }: { watch: WatchSnapshot }) {
  const palette = usePalette();
  const fixes = useServiceState(useServices().liveTrack.store, (state) => state.fixes);
  const scene = {
    setup: watch.setup,
    boat: createWatchBoat(watch, getStaleTimeoutMs(useSettings())),
    track: fixes.filter((fix) => fix.t >= watch.nowMs - PLOT_DURATION_MS),
    nowMs: watch.nowMs,
    marginM: watch.steadyMarginM ?? 0,
  };
  return (
    <View style={[styles.plot, { borderColor: palette.divider }]}>
      <MiniChart
        scene={scene}
        insets={PLOT_INSETS}
        label="Track of the last half hour"
        style={StyleSheet.absoluteFill}
      />
      <Text
        aria-hidden
        variant="labelMedium"
        maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        style={[styles.caption, { color: palette.textMuted }]}
      >
        Last 30 min
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexGrow: 1,
    minHeight: 180,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
