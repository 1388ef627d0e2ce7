import { useMemo, useState } from 'react';

import { projectPosition, type Viewport } from '@core/chart/camera';
import type { ChartPalette } from '@core/chart/chartPalette';
import { binFixes, createHeatmapShapes } from '@core/chart/heatmap';
import { formatTranslation } from '@core/chart/shapes';
import { createTrackShapes } from '@core/chart/trackShapes';
import type { Position } from '@core/geo/position';
import type { Fix } from '@core/watch/fix';
import { useSettings } from '@state/servicesContext';

import { ShapeLayer } from './ShapeLayer';

/** The older part of the track is projected again only this often. */
const OLDER_TRACK_INTERVAL_MS = 5 * 60_000;
const RECENT_TRACK_INTERVAL_MS = 10_000;

interface TrackLayersProps {
  track: readonly Fix[];
  nowMs: number;
  viewport: Viewport;
  palette: ChartPalette;
  showHeatmap: boolean;
}

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/** A projection that survives pans and small zooms, and the transform from it to `viewport`. */
function useLayerProjection(viewport: Viewport, origin: Position) {
  const lat = roundDown(origin.lat, 0.01);
  const lon = roundDown(origin.lon, 0.01);
  const metresPerPoint = 2 ** (Math.round(2 * Math.log2(viewport.metresPerPoint)) / 2);
  const projection = useMemo<Viewport>(
    () => ({ center: { lat, lon }, metresPerPoint, width: 0, height: 0 }),
    [lat, lon, metresPerPoint],
  );
  const translation = formatTranslation(projectPosition(viewport, projection.center));
  const scale = metresPerPoint / viewport.metresPerPoint;
  return { projection, transform: `${translation} scale(${scale})` };
}

/** Splits `track` at `splitMs`. `olderFixes` keeps its identity until a fix joins it. */
function useSplitTrack(track: readonly Fix[], splitMs: number) {
  const olderCount = track.findLastIndex(({ t }) => t < splitMs) + 1;
  const [olderFixes, setOlderFixes] = useState(() => track.slice(0, olderCount));
  if (olderFixes.at(-1) !== track[olderCount - 1] || olderCount > olderFixes.length) {
    setOlderFixes(track.slice(0, olderCount));
  }
  const recentFixes = useMemo(() => track.slice(olderCount), [track, olderCount]);
  return { olderFixes, recentFixes };
}

/** The heatmap and the track. A new fix costs only the last few minutes of either. */
export function TrackLayers({ track, nowMs, viewport, palette, showHeatmap }: TrackLayersProps) {
  const { accuracyThresholdM } = useSettings();
  const olderNowMs = roundDown(nowMs, OLDER_TRACK_INTERVAL_MS);
  const recentNowMs = roundDown(nowMs, RECENT_TRACK_INTERVAL_MS);
  const { olderFixes, recentFixes } = useSplitTrack(track, olderNowMs - OLDER_TRACK_INTERVAL_MS);
  const origin = olderFixes.at(-1) ?? recentFixes[0] ?? viewport.center;
  const { projection, transform } = useLayerProjection(viewport, origin);

  const olderShapes = useMemo(
    () =>
      createTrackShapes(olderFixes, projection, palette, { nowMs: olderNowMs, accuracyThresholdM }),
    [olderFixes, projection, palette, olderNowMs, accuracyThresholdM],
  );
  const recentShapes = useMemo(() => {
    const joinedFixes = [...olderFixes.slice(-1), ...recentFixes];
    return createTrackShapes(joinedFixes, projection, palette, {
      nowMs: recentNowMs,
      accuracyThresholdM,
    });
  }, [olderFixes, recentFixes, projection, palette, recentNowMs, accuracyThresholdM]);
  const olderCells = useMemo(
    () => (showHeatmap ? binFixes(olderFixes, projection) : null),
    [showHeatmap, olderFixes, projection],
  );
  const heatmapShapes = useMemo(
    () => olderCells && createHeatmapShapes(binFixes(recentFixes, projection, olderCells), palette),
    [olderCells, recentFixes, projection, palette],
  );

  return (
    <>
      <ShapeLayer shapes={olderShapes} transform={transform} />
      {heatmapShapes && <ShapeLayer shapes={heatmapShapes} transform={transform} />}
      <ShapeLayer shapes={recentShapes} transform={transform} />
    </>
  );
}
