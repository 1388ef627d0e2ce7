import { memo, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { NO_INSETS, unprojectPoint, type Insets, type Size } from '@core/chart/camera';
import { getChartPalette } from '@core/chart/chartPalette';
import { fitCamera } from '@core/chart/fitCamera';
import { createGridShapes, createScaleShapes, SCALE_BAR_CLEARANCE } from '@core/chart/gridShapes';
import { getSceneAnchor, type ChartScene } from '@core/chart/scene';
import { isLabelShape } from '@core/chart/shapes';
import { createSymbolShapes } from '@core/chart/symbolShapes';
import { createZoneShapes } from '@core/chart/zoneShapes';
import type { Position } from '@core/geo/position';
import { useServices, useSettings } from '@state/servicesContext';
import { SPACING } from '@ui/metrics';
import { useAppTheme } from '@ui/theme';

import { BaseMapLayer } from './BaseMapLayer';
import { createChartGesture } from './chartGesture';
import { DragHandle, type ChartHandle } from './DragHandle';
import { HeatmapLegend } from './HeatmapLegend';
import { MapCredits } from './MapCredits';
import { ShapeLayer } from './ShapeLayer';
import { TrackLayers } from './TrackLayers';
import { useChartCamera, type ChartController } from './useChartCamera';
import { useLayoutSize } from './useLayoutSize';

export type { ChartController, ChartHandle };

/** What the scale bar and the legend take from the circle's room, beyond the fit's own padding. */
const CORNER_HEIGHTS = { scaleBar: 20, withLegend: 66 };

/** Keeps handles away from the screen's sides, where a drag is Android's Back gesture. */
const HANDLE_SIDE_CLEARANCE = 20;

export interface ChartProps {
  scene: ChartScene;
  showHeatmap?: boolean;
  /** Keeps the whole track in view, as well as the circle and the boat. */
  fitTrack?: boolean;
  /** Further positions to keep in view. */
  fitPositions?: readonly Position[];
  /** The edges that cards, buttons and sheets cover. The circle is fitted to the rest. */
  insets?: Partial<Insets>;
  handles?: readonly ChartHandle[];
  onPress?: (position: Position) => void;
  ref?: Ref<ChartController>;
}

function SizedChart({
  scene,
  size,
  showHeatmap = false,
  fitTrack = false,
  fitPositions = [],
  insets: partialInsets,
  handles = [],
  onPress,
  ref,
}: ChartProps & { size: Size }) {
  const { baseMap } = useServices().ports;
  const { units, mapView, accuracyThresholdM } = useSettings();
  const palette = getChartPalette(useAppTheme().name, baseMap ? mapView : 'standard');
  const insets = { ...NO_INSETS, ...partialInsets };
  const cornerHeight = showHeatmap ? CORNER_HEIGHTS.withLegend : CORNER_HEIGHTS.scaleBar;
  const sideClearance = handles.some(({ kind }) => kind === 'vertex') ? HANDLE_SIDE_CLEARANCE : 0;
  const fitInsets = {
    top: insets.top,
    right: insets.right + sideClearance,
    bottom: insets.bottom + cornerHeight,
    left: insets.left + sideClearance,
  };
  const { track, nowMs, boat } = scene;
  const hasAnchor = getSceneAnchor(scene) !== null;
  const hasPosition = hasAnchor || boat !== null || track.length > 0;
  const trackPositions = useMemo(
    () => (fitTrack ? track.filter(({ accuracyM }) => accuracyM <= accuracyThresholdM) : []),
    [fitTrack, track, accuracyThresholdM],
  );
  const positions = [...trackPositions, ...fitPositions];
  const { viewport, panBy, zoomBy, setLocked } = useChartCamera({
    fittedCamera: fitCamera(scene, size, { insets: fitInsets, positions }),
    size,
    insets,
    // A live drag brings the boat back into view. A replayed one leaves the user's zoom alone.
    resetKey: [hasAnchor, hasPosition, !fitTrack && !!boat?.isInAlarm].join(),
    controllerRef: ref,
  });

  const gesture = createChartGesture({
    panBy,
    zoomBy,
    onTap: (point) => onPress?.(unprojectPoint(viewport, point)),
  });

  const groundShapes = [
    ...createGridShapes(scene, viewport, { palette, units, insets }),
    ...createZoneShapes(scene, viewport, palette),
  ];
  const cornerStyle = {
    left: insets.left + SPACING.md,
    bottom: insets.bottom + SCALE_BAR_CLEARANCE,
  };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Chart"
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.water }]}
        >
          {baseMap && hasPosition && (
            <BaseMapLayer baseMap={baseMap} viewport={viewport} view={mapView} palette={palette} />
          )}
          <ShapeLayer shapes={groundShapes.filter((shape) => !isLabelShape(shape))} />
          <TrackLayers
            track={track}
            nowMs={nowMs}
            viewport={viewport}
            palette={palette}
            showHeatmap={showHeatmap}
          />
          <ShapeLayer
            shapes={[
              ...groundShapes.filter(isLabelShape),
              ...createSymbolShapes(scene, viewport, palette),
              ...createScaleShapes(viewport, { palette, units, insets }),
            ]}
          />
        </View>
      </GestureDetector>
      <View style={[styles.corner, cornerStyle]}>
        {baseMap && hasPosition && <MapCredits credits={baseMap.credits[mapView]} />}
        {showHeatmap && <HeatmapLegend palette={palette} units={units} />}
      </View>
      {handles.map((handle) => (
        <DragHandle key={handle.id} handle={handle} viewport={viewport} onTouchChange={setLocked} />
      ))}
    </>
  );
}

/** The interactive chart. It fills its parent. `MiniChart` is the still variant. */
export const Chart = memo(function Chart(props: ChartProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View testID="chart" onLayout={handleLayout} style={styles.chart}>
      {size && <SizedChart {...props} size={size} />}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
