import { z } from 'zod';

import type { AnchorSetup } from '../anchor/anchorSetup';
import { findBreach, type Breach } from '../anchor/boundaries';
import { getSwingCircle } from '../anchor/swingCircle';
import { getDistanceM } from '../geo/geodesy';
import type { GpsNoise } from './gpsNoise';
import { timedPositionSchema, type TimedPosition } from './minuteMeans';
import { getSteadyAllowance } from './noiseAllowance';
import { getElapsedS, getSmoothingWeight, interpolatePosition } from './smoothing';

const CLEAR_TIME_CONSTANT_S = 3;
const POOR_TIME_CONSTANT_S = 45;
/** Faster than a boat drags, and slow enough that a brief jump of any size moves the filter little. */
const MAX_SPEED_M_PER_S = 1.5;
/** No GPS excursion lasts this long, so a boat that stays outside the limit loses its margin. */
const MARGIN_TIMEOUT_MS = 10 * 60_000;

export const steadyFilterSchema = z.object({
  position: timedPositionSchema,
  marginM: z.number(),
  /** When `position` left the circle's limit. Null while it is inside. */
  outsideSince: z.number().nullable(),
});

type SteadyFilter = z.infer<typeof steadyFilterSchema>;

function filterPosition(previous: TimedPosition, fix: TimedPosition, noiseLevel: number) {
  const elapsedS = getElapsedS(previous, fix);
  const timeConstantS =
    CLEAR_TIME_CONSTANT_S + noiseLevel * (POOR_TIME_CONSTANT_S - CLEAR_TIME_CONSTANT_S);
  const distanceM = getDistanceM(previous, fix);
  const maxWeight = distanceM === 0 ? 1 : (MAX_SPEED_M_PER_S * elapsedS) / distanceM;
  const weight = Math.min(getSmoothingWeight(elapsedS, timeConstantS), maxWeight);
  const { lat, lon } = interpolatePosition(previous, fix, weight);
  return { lat, lon, t: fix.t };
}

export function updateSteadyFilter(
  filter: SteadyFilter | null,
  fix: TimedPosition,
  setup: AnchorSetup,
  noise: GpsNoise,
): SteadyFilter {
  const { level, marginM: noiseMarginM } = getSteadyAllowance(noise);
  const position = filterPosition(filter?.position ?? fix, fix, level);
  if (getDistanceM(setup.anchor, position) <= getSwingCircle(setup).limitM) {
    return { position, marginM: noiseMarginM, outsideSince: null };
  }
  const outsideSince = filter?.outsideSince ?? fix.t;
  const hasTimedOut = fix.t - outsideSince >= MARGIN_TIMEOUT_MS;
  // The margin must not grow ahead of a boat that is already outside.
  const marginM = hasTimedOut ? 0 : (filter?.marginM ?? noiseMarginM);
  return { position, marginM, outsideSince };
}

/** The margin widens only the circle: it could cancel a narrow keep-out area or sector entirely. */
export function findSteadyBreach(filter: SteadyFilter, setup: AnchorSetup): Breach | null {
  const manualBufferM = getSwingCircle(setup).bufferM + filter.marginM;
  return findBreach({ ...setup, manualBufferM }, filter.position);
}
