import type { Fix } from '../watch/fix';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { createPath, formatPoint, type Shape } from './shapes';

const MINUTE_MS = 60_000;
const AGE_BANDS = [
  { maxAgeMs: 3 * MINUTE_MS, strokeOpacity: 0.95, strokeWidth: 2 },
  { maxAgeMs: 10 * MINUTE_MS, strokeOpacity: 0.65, strokeWidth: 1.75 },
  { maxAgeMs: 30 * MINUTE_MS, strokeOpacity: 0.42, strokeWidth: 1.5 },
  { maxAgeMs: 120 * MINUTE_MS, strokeOpacity: 0.28, strokeWidth: 1.25 },
  { maxAgeMs: Infinity, strokeOpacity: 0.2, strokeWidth: 1 },
];
/** Shorter segments are merged into the next one. */
const MIN_SEGMENT_LENGTH = 2;

export interface TrackOptions {
  nowMs: number;
  /** Fixes with a worse accuracy are left out of the line. */
  accuracyThresholdM: number;
}

/** A fix after `nowMs` occurs while a night is replayed, and is as faint as the oldest. */
function getBandIndex(ageMs: number): number {
  if (ageMs < -MINUTE_MS) return AGE_BANDS.length - 1;
  return AGE_BANDS.findIndex(({ maxAgeMs }) => ageMs <= maxAgeMs);
}

/** The track as one path for each age band, the oldest first. */
export function createTrackShapes(
  fixes: readonly Fix[],
  viewport: Viewport,
  palette: ChartPalette,
  { nowMs, accuracyThresholdM }: TrackOptions,
): Shape[] {
  const paths = AGE_BANDS.map(() => '');
  let previousPoint: Point | null = null;
  let previousBandIndex = -1;
  for (const fix of fixes) {
    if (fix.accuracyM > accuracyThresholdM) continue;
    const point = projectPosition(viewport, fix);
    previousPoint ??= point;
    const segmentLength = Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
    if (segmentLength < MIN_SEGMENT_LENGTH) continue;
    const bandIndex = getBandIndex(nowMs - fix.t);
    if (bandIndex !== previousBandIndex) paths[bandIndex] += `M${formatPoint(previousPoint)}`;
    paths[bandIndex] += `L${formatPoint(point)}`;
    previousPoint = point;
    previousBandIndex = bandIndex;
  }
  return AGE_BANDS.flatMap(({ strokeOpacity, strokeWidth }, index) => {
    const path = paths[index];
    const style = { stroke: palette.track, strokeOpacity, strokeWidth };
    return path ? [createPath(path, { id: `track-${index}`, ...style })] : [];
  }).reverse();
}
