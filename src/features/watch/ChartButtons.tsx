import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartController } from '@features/chart/Chart';
import { useServices, useSettings } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';
import { RADIUS, SPACING } from '@ui/metrics';
import { usePalette } from '@ui/theme';

export interface ChartButtonsProps {
  /** The `ref` of the screen's `Chart`. */
  chartRef: RefObject<ChartController | null>;
  showHeatmap: boolean;
  onToggleHeatmap: () => void;
}

const CameraButtons = memo(function CameraButtons({
  chartRef,
}: Pick<ChartButtonsProps, 'chartRef'>) {
  return (
    <>
      <RoundButton isPlain icon="plus" label="Zoom in" onPress={() => chartRef.current?.zoomIn()} />
      <RoundButton
        isPlain
        icon="minus"
        label="Zoom out"
        onPress={() => chartRef.current?.zoomOut()}
      />
      <RoundButton
        isPlain
        icon="crosshairs-gps"
        label="Recentre"
        onPress={() => chartRef.current?.recenter()}
      />
    </>
  );
});

/** Two capsules of buttons: what the chart shows, and where it looks. */
export function ChartButtons({
  chartRef,
  showHeatmap,
  onToggleHeatmap,
  direction,
}: ChartButtonsProps & { direction: 'row' | 'column' }) {
  const { ports, settings } = useServices();
  const { surface, outline } = usePalette();
  const isSatellite = useSettings().mapView === 'satellite';
  const toggleMapView = () => settings.update({ mapView: isSatellite ? 'standard' : 'satellite' });
  const groupStyle = [
    styles.group,
    { flexDirection: direction, backgroundColor: surface, outlineColor: outline },
  ];
  return (
    <View style={styles[direction]}>
      <View style={groupStyle}>
        {ports.baseMap && (
          <RoundButton
            isPlain={!isSatellite}
            icon="earth"
            label="Satellite view"
            caption="Satellite"
            isOn={isSatellite}
            onPress={toggleMapView}
          />
        )}
        <RoundButton
          isPlain={!showHeatmap}
          icon="hexagon-multiple-outline"
          label="Heatmap"
          caption="Heatmap"
          isOn={showHeatmap}
          onPress={onToggleHeatmap}
        />
      </View>
      <View style={groupStyle}>
        <CameraButtons chartRef={chartRef} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  column: { gap: SPACING.sm },
  group: {
    borderRadius: RADIUS.card,
    outlineStyle: 'solid',
    outlineWidth: StyleSheet.hairlineWidth,
  },
});
