import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChartScene } from '@core/chart/scene';
import { Chart, type ChartController } from '@features/chart/Chart';
import { RoundButton } from '@ui/components/RoundButton';
import { SPACING, TOUCH_TARGET } from '@ui/metrics';

/** Leaves room for the plot, so the boat stays in view while it is scrubbed. */
const WINDOW_HEIGHT_RATIO = 0.42;
const MIN_HEIGHT = 240;
const RAIL_INSETS = { right: TOUCH_TARGET.regular };

export function ReplayChart({ scene }: { scene: ChartScene }) {
  const chartRef = useRef<ChartController>(null);
  const [showHeatmap, setShowHeatmap] = useState(false);
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return (
    <View style={{ height }}>
      <Chart fitTrack ref={chartRef} scene={scene} insets={RAIL_INSETS} showHeatmap={showHeatmap} />
      <View style={styles.rail}>
        <RoundButton
          icon="hexagon-multiple-outline"
          label="Heatmap"
          isOn={showHeatmap}
          onPress={() => setShowHeatmap(!showHeatmap)}
        />
        <RoundButton
          icon="crosshairs-gps"
          label="Recentre"
          onPress={() => chartRef.current?.recenter()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
});
