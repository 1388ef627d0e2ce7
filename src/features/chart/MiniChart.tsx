import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Insets, Size } from '@core/chart/camera';
import { getChartPalette } from '@core/chart/chartPalette';
import { createChartShapes } from '@core/chart/chartShapes';
import { fitCamera } from '@core/chart/fitCamera';
import type { ChartScene } from '@core/chart/scene';
import { useSettings } from '@state/servicesContext';
import { useAppTheme } from '@ui/theme';

import { ShapeLayer } from './ShapeLayer';
import { useLayoutSize } from './useLayoutSize';

interface MiniChartProps {
  /** Its track is projected on every render, so keep it to a few hundred fixes. */
  scene: ChartScene;
  /** Without a label the chart is decorative. */
  label?: string;
  /** The edges that the circle, the boat and the track keep clear of. */
  insets?: Insets;
  /** Sets the size. Without it the chart fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A still chart with no base map, fitted to the circle, the boat and the whole track. */
export function MiniChart({ scene, label, insets, style = styles.fill }: MiniChartProps) {
  const { units, accuracyThresholdM } = useSettings();
  const palette = getChartPalette(useAppTheme().name);
  const { size, handleLayout } = useLayoutSize();

  function createShapes(chartSize: Size) {
    const positions = scene.track.filter(({ accuracyM }) => accuracyM <= accuracyThresholdM);
    const viewport = { ...fitCamera(scene, chartSize, { insets, positions }), ...chartSize };
    return createChartShapes(scene, viewport, { palette, units, accuracyThresholdM });
  }

  return (
    <View
      accessible={!!label}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      onLayout={handleLayout}
      style={[styles.chart, { backgroundColor: palette.water }, style]}
    >
      {size && <ShapeLayer shapes={createShapes(size)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden' },
  fill: { flex: 1 },
});
