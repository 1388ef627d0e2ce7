import { useRouter } from 'expo-router';
import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChartController } from '@features/chart/Chart';
import { useServices, useSettings } from '@state/servicesContext';
import { RoundButton } from '@ui/components/RoundButton';
import { RADIUS, SPACING, TOUCH_TARGET } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { useDisplayedWatch } from './useDisplayedWatch';

/** In a shorter window the chart's buttons fold away behind one. */
const MIN_UNFOLDED_WINDOW_HEIGHT = 780;

interface WatchRailProps {
  /** The `ref` of the screen's `Chart`. */
  chartRef: RefObject<ChartController | null>;
  showHeatmap: boolean;
  onToggleHeatmap: () => void;
  /** Further round buttons. */
  children?: ReactNode;
}

function ButtonGroup({ children }: { children: ReactNode }) {
  const { surface, outline } = usePalette();
  return (
    <View style={[styles.group, { backgroundColor: surface, outlineColor: outline }]}>
      {children}
    </View>
  );
}

function LayerButtons({
  showHeatmap,
  onToggleHeatmap,
}: Pick<WatchRailProps, 'showHeatmap' | 'onToggleHeatmap'>) {
  const { ports, settings } = useServices();
  const isSatellite = useSettings().mapView === 'satellite';
  const toggleMapView = () => settings.update({ mapView: isSatellite ? 'standard' : 'satellite' });
  return (
    <ButtonGroup>
      {ports.baseMap && (
        <RoundButton
          isPlain={!isSatellite}
          icon="earth"
          label="Satellite view"
          isOn={isSatellite}
          onPress={toggleMapView}
        />
      )}
      <RoundButton
        isPlain={!showHeatmap}
        icon="hexagon-multiple-outline"
        label="Heatmap"
        isOn={showHeatmap}
        onPress={onToggleHeatmap}
      />
    </ButtonGroup>
  );
}

function CameraButtons({ chartRef }: Pick<WatchRailProps, 'chartRef'>) {
  return (
    <ButtonGroup>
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
    </ButtonGroup>
  );
}

/** The column of round buttons at the right of the chart. It is one touch target wide when folded. */
export function WatchRail({ chartRef, showHeatmap, onToggleHeatmap, children }: WatchRailProps) {
  const router = useRouter();
  const hasWatch = useDisplayedWatch() !== null;
  const isFoldable = useWindowDimensions().height < MIN_UNFOLDED_WINDOW_HEIGHT;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chartButtons = (
    <>
      <LayerButtons showHeatmap={showHeatmap} onToggleHeatmap={onToggleHeatmap} />
      <CameraButtons chartRef={chartRef} />
    </>
  );
  return (
    <View style={styles.rail}>
      {isFoldable && isUnfolded && chartButtons}
      <View style={styles.column}>
        {isFoldable ? (
          <RoundButton
            icon="layers-outline"
            label="Chart tools"
            isOn={isUnfolded}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        ) : (
          chartButtons
        )}
        {hasWatch && (
          <RoundButton
            icon="weather-night"
            label="Bunk view"
            onPress={() => router.push('/bunk')}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  column: { width: TOUCH_TARGET.regular, gap: SPACING.sm, pointerEvents: 'box-none' },
  group: {
    borderRadius: RADIUS.pill,
    outlineStyle: 'solid',
    outlineWidth: StyleSheet.hairlineWidth,
  },
});
