import { getDistanceM } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { clamp } from '../math/clamp';
import type { Fix } from '../watch/fix';

/** Fixes of a stationary boat are skipped, so that they do not evict the approach. */
const MIN_FIX_SPACING_M = 4;
const MAX_FIX_AGE_MS = 3 * 60 * 60_000;
/** The chart fits the whole track, and a longer one would make a point too hard to pick. */
const MAX_FIX_DISTANCE_M = 300;
export const MAX_APPROACH_FIX_COUNT = 500;

/** Returns `track` itself when `fix` is too near its last fix to be recorded. */
export function appendApproachFix(track: Fix[], fix: Fix): Fix[] {
  const lastFix = track.at(-1);
  if (lastFix && getDistanceM(lastFix, fix) < MIN_FIX_SPACING_M) return track;
  const lastExpiredIndex = track.findLastIndex(
    (trackFix) =>
      fix.t - trackFix.t > MAX_FIX_AGE_MS || getDistanceM(trackFix, fix) > MAX_FIX_DISTANCE_M,
  );
  return [...track.slice(lastExpiredIndex + 1), fix].slice(-MAX_APPROACH_FIX_COUNT);
}

export function findNearestFix(track: Fix[], position: Position): Fix | null {
  const distancesM = track.map((fix) => getDistanceM(fix, position));
  return track[distancesM.indexOf(Math.min(...distancesM))] ?? null;
}

/** The fix before or after `fix`, clamped to the track. A null `fix` stands for the newest. */
export function getAdjacentFix(track: Fix[], fix: Fix | null, step: -1 | 1): Fix | null {
  const lastIndex = track.length - 1;
  const index = fix ? track.indexOf(fix) : lastIndex;
  return track[clamp(index + step, 0, lastIndex)] ?? null;
}
