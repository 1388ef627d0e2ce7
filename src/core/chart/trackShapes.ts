import { MINUTE_MS } from '../units/time';
import { projectPosition, type Point, type Viewport } from './camera';
import type { ChartPalette } from './chartPalette';
import { createPath, formatPoint, type Shape } from './shapes';
import { ChunkCache } from './trackChunks';

const AGE_BANDS = [
  { maxAgeMs: 3 * MINUTE_MS, strokeOpacity: 0.95, strokeWidth: 2 },
  { maxAgeMs: 10 * MINUTE_MS, strokeOpacity: 0.65, strokeWidth: 1.75 },
  { maxAgeMs: 30 * MINUTE_MS, strokeOpacity: 0.42, strokeWidth: 1.5 },
  { maxAgeMs: 120 * MINUTE_MS, strokeOpacity: 0.28, strokeWidth: 1.25 },
  { maxAgeMs: Infinity, strokeOpacity: 0.2, strokeWidth: 1 },
];
const FADE_INTERVAL_MS = 30_000;
/** Shorter lines are merged into the next one. */
const MIN_LINE_LENGTH = 2;

/** One minute of the track. The points are undefined until the first accurate fix. */
interface TrackSegment {
  startMs: number;
  startPoint: Point | undefined;
  endPoint: Point | undefined;
  /** SVG line commands from `startPoint` to `endPoint`. */
  commands: string;
}

/** Projects a track to segments. Fixes worse than `accuracyThresholdM` are left out of the line. */
export function createTrackCache(viewport: Viewport, accuracyThresholdM: number) {
  return new ChunkCache<TrackSegment>(MINUTE_MS, (fixes, previousSegment) => {
    const points = fixes
      .filter(({ accuracyM }) => accuracyM <= accuracyThresholdM)
      .map((fix) => projectPosition(viewport, fix));
    const startPoint = previousSegment?.endPoint ?? points[0];
    let endPoint = startPoint;
    let commands = '';
    for (const point of points) {
      if (endPoint && Math.hypot(point.x - endPoint.x, point.y - endPoint.y) < MIN_LINE_LENGTH) {
        continue;
      }
      commands += `L${formatPoint(point)}`;
      endPoint = point;
    }
    return { startMs: fixes[0]?.t ?? 0, startPoint, endPoint, commands };
  });
}

/** Rounds `nowMs` up to the next time at which the track's fading is updated. */
export function getFadeTimeMs(nowMs: number): number {
  return Math.ceil(nowMs / FADE_INTERVAL_MS) * FADE_INTERVAL_MS;
}

/** A negative age occurs while a night is replayed, and is as faint as the oldest. */
function getBandIndex(ageMs: number): number {
  if (ageMs < -MINUTE_MS) return AGE_BANDS.length - 1;
  return AGE_BANDS.findIndex(({ maxAgeMs }) => ageMs <= maxAgeMs);
}

/** The track as one path for each age band, the oldest first. */
export function createTrackShapes(
  segments: TrackSegment[],
  nowMs: number,
  palette: ChartPalette,
): Shape[] {
  const paths = AGE_BANDS.map(() => '');
  let previousBandIndex = -1;
  for (const { startMs, startPoint, commands } of segments) {
    if (!startPoint || !commands) continue;
    const bandIndex = getBandIndex(nowMs - startMs);
    if (bandIndex !== previousBandIndex) paths[bandIndex] += `M${formatPoint(startPoint)}`;
    paths[bandIndex] += commands;
    previousBandIndex = bandIndex;
  }
  return AGE_BANDS.flatMap(({ strokeOpacity, strokeWidth }, index) => {
    const path = paths[index];
    const style = { stroke: palette.track, strokeOpacity, strokeWidth };
    return path ? [createPath(path, { id: `track-${index}`, ...style })] : [];
  }).reverse();
}
