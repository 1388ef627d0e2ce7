import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { createLegendEntries, PLOT_SIDE_PADDING } from '@core/session/distancePlot';
import type { Session } from '@core/session/session';
import { formatSessionTime } from '@core/session/sessionText';
import { ShapeLayer } from '@features/chart/ShapeLayer';
import { SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

/** The plot's time axis, and a key to the marks that it shows. */
export const PlotLegend = memo(function PlotLegend({ session }: { session: Session }) {
  const palette = usePalette();
  const { summary } = session;
  const textProps = { variant: 'bodySmall', style: { color: palette.textMuted } } as const;
  return (
    <View style={styles.legend}>
      <View style={[styles.line, styles.axis]}>
        <Text {...textProps}>{formatSessionTime(summary, summary.startedAt)}</Text>
        <Text {...textProps}>{formatSessionTime(summary, summary.recordedUntil)}</Text>
      </View>
      <View aria-hidden style={styles.line}>
        {createLegendEntries(session, palette).map(({ label, shape }) => (
          <View key={label} style={styles.entry}>
            <View style={styles.swatch}>
              <ShapeLayer shapes={[shape]} />
            </View>
            <Text {...textProps}>{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs, paddingHorizontal: PLOT_SIDE_PADDING, paddingBottom: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  axis: { justifyContent: 'space-between' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 15, height: 12 },
});
