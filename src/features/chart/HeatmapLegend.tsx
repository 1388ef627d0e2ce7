import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ChartPalette } from '@core/chart/chartPalette';
import { getHeatmapLegend } from '@core/chart/heatmap';
import type { UnitSystem } from '@core/units/length';
import { RADIUS, SPACING } from '@ui/metrics';

interface HeatmapLegendProps {
  palette: ChartPalette;
  units: UnitSystem;
}

export const HeatmapLegend = memo(function HeatmapLegend({ palette, units }: HeatmapLegendProps) {
  const textProps = {
    variant: 'labelSmall',
    maxFontSizeMultiplier: 1.3,
    style: { color: palette.ink },
  } as const;
  return (
    <View style={[styles.legend, { backgroundColor: palette.casing }]}>
      <Text {...textProps}>GPS accuracy</Text>
      <View style={styles.entries}>
        {getHeatmapLegend(palette, units).map(({ color, label }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text {...textProps}>{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  entries: { flexDirection: 'row', gap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
