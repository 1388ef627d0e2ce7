import { useDeferredValue, useMemo, useState } from 'react';

import { projectPosition, type Viewport } from '@core/chart/camera';
import type { ChartPalette } from '@core/chart/chartPalette';
import { createHeatmapCache, createHeatmapShapes } from '@core/chart/heatmap';
import { formatTranslation } from '@core/chart/shapes';
import { createTrackCache, createTrackShapes, getFadeTimeMs } from '@core/chart/trackShapes';
import { getDistanceM } from '@core/geo/geodesy';
import type { Position } from '@core/geo/position';
import type { Fix } from '@core/watch/fix';
import { useSettings } from '@state/servicesContext';

import { ShapeLayer } from './ShapeLayer';

/** The projection is re-centred when the track has moved this far, to keep it accurate. */
const MAX_ORIGIN_DISTANCE_M = 1000;

interface TrackLayersProps {
  track: readonly Fix[];
  nowMs: number;
  viewport: Viewport;
  palette: ChartPalette;
  showHeatmap: boolean;
}

/** A projection that survives pans and small zooms, and the transform from it to `viewport`. */
function useLayerProjection(viewport: Viewport, position: Position) {
  const [origin, setOrigin] = useState(position);
  if (getDistanceM(origin, position) > MAX_ORIGIN_DISTANCE_M) setOrigin(position);
  const metresPerPoint = 2 ** (Math.round(2 * Math.log2(viewport.metresPerPoint)) / 2);
  const projection = useMemo<Viewport>(
    () => ({ center: origin, metresPerPoint, width: 0, height: 0 }),
    [origin, metresPerPoint],
  );
  const translation = formatTranslation(projectPosition(viewport, origin));
  const scale = metresPerPoint / viewport.metresPerPoint;
  return { projection, transform: `${translation} scale(${scale})` };
}

/** The track and the heatmap over it. Each fix is projected once for each scale. */
export function TrackLayers({ viewport, palette, showHeatmap, ...props }: TrackLayersProps) {
  // Deferred, so that the boat and the readings never wait for a long track.
  const track = useDeferredValue(props.track);
  const fadeMs = useDeferredValue(getFadeTimeMs(props.nowMs));
  const { accuracyThresholdM } = useSettings();
  const { projection, transform } = useLayerProjection(viewport, track.at(-1) ?? viewport.center);

  const trackCache = useMemo(
    () => createTrackCache(projection, accuracyThresholdM),
    [projection, accuracyThresholdM],
  );
  const segments = useMemo(() => trackCache.getValues(track), [trackCache, track]);
  const trackShapes = useMemo(
    () => createTrackShapes(segments, fadeMs, palette),
    [segments, fadeMs, palette],
  );
  const heatmapCache = useMemo(() => createHeatmapCache(projection), [projection]);
  const heatmapShapes = useMemo(
    () => (showHeatmap ? createHeatmapShapes(heatmapCache.getValues(track), palette) : []),
    [showHeatmap, heatmapCache, track, palette],
  );

  return (
    <>
      <ShapeLayer shapes={trackShapes} transform={transform} />
      <ShapeLayer shapes={heatmapShapes} transform={transform} />
    </>
  );
}
