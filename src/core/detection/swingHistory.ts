import { z } from 'zod';

import { getBearingDeg, getDistanceM, normalizeLongitude } from '../geo/geodesy';
import { positionSchema, type Position } from '../geo/position';
import { clamp } from '../math/clamp';
import { getElapsedS, getSmoothingWeight, interpolatePosition } from './smoothing';
import { roundToDecimetre } from './statistics';
import {
  HISTORY_MINUTES,
  mapTimescales,
  timescaleDistancesSchema,
  type TimescaleDistances,
} from './timescales';

const SAMPLE_INTERVAL_S = 5;
const RECENT_SAMPLE_COUNT = 8;

const USUAL_POSITION_MINUTES = 30;

/** Someone who carries the phone aft covers this distance. */
const STEP_DISTANCE_M = 7;
/** The walk takes 15 s, and can straddle two fixes that are 10 s apart. */
const STEP_DURATION_S = 25;

/** Surge reverses within this time, so the outward speed that remains is likely to last as long. */
const LOOK_AHEAD_S = 20;
/** Bounds the look-ahead for a carried phone, which is faster than most drags and then stops. */
const MAX_LOOK_AHEAD_M = 6.5;

/** Speed is timed over this distance, which is well above GPS noise. */
const SPEED_BASELINE_M = 10;

const distanceSampleSchema = z.object({ t: z.number(), distanceM: z.number() });

/** How the boat's distance from the anchor has developed. Lists hold the newest entry first. */
export const swingHistorySchema = z.object({
  /** Time of the latest fix. */
  t: z.number(),
  smoothedDistancesM: timescaleDistancesSchema,
  /** Rate of change of the fast smoothed distance, averaged over `LOOK_AHEAD_S`. */
  radialVelocityMPerS: z.number(),
  recentSamples: z.array(distanceSampleSchema),
  minuteDistancesM: z.array(z.number()),
  /** Time of the latest sudden outward step. */
  steppedAt: z.number().nullable(),
  /** Mean position over about `USUAL_POSITION_MINUTES`. */
  usualPosition: positionSchema.nullable(),
  /** Angle at the anchor between the latest minute mean and `usualPosition`. */
  turnDeg: z.number(),
});

export type SwingHistory = z.infer<typeof swingHistorySchema>;
type DistanceSample = z.infer<typeof distanceSampleSchema>;

export function createSwingHistory({ t, distanceM }: DistanceSample): SwingHistory {
  return {
    t,
    smoothedDistancesM: mapTimescales(() => distanceM),
    radialVelocityMPerS: 0,
    recentSamples: [],
    minuteDistancesM: [],
    steppedAt: null,
    usualPosition: null,
    turnDeg: 0,
  };
}

/** The newest sample always counts, so that a step is also found at long fix intervals. */
function isOutwardStep(recentSamples: DistanceSample[], fix: DistanceSample): boolean {
  return recentSamples.some(
    (sample, index) =>
      fix.distanceM - sample.distanceM >= STEP_DISTANCE_M &&
      (index === 0 || getElapsedS(sample, fix) <= STEP_DURATION_S),
  );
}

function addRecentSample(samples: DistanceSample[], fix: DistanceSample): DistanceSample[] {
  if (samples[0] && getElapsedS(samples[0], fix) < SAMPLE_INTERVAL_S) return samples;
  const sample = { t: fix.t, distanceM: roundToDecimetre(fix.distanceM) };
  return [sample, ...samples.slice(0, RECENT_SAMPLE_COUNT - 1)];
}

function updateRadialVelocity(velocityMPerS: number, changeM: number, elapsedS: number): number {
  if (elapsedS === 0) return velocityMPerS;
  const weight = getSmoothingWeight(elapsedS, LOOK_AHEAD_S);
  return velocityMPerS + weight * (changeM / elapsedS - velocityMPerS);
}

export function addSwingFix(history: SwingHistory, fix: DistanceSample): SwingHistory {
  const elapsedS = getElapsedS(history, fix);
  const smoothedDistancesM = mapTimescales(({ timeConstantS, maxSpeedMPerS }, name) => {
    const previousM = history.smoothedDistancesM[name];
    const changeM = getSmoothingWeight(elapsedS, timeConstantS) * (fix.distanceM - previousM);
    return previousM + clamp(changeM, -maxSpeedMPerS * elapsedS, maxSpeedMPerS * elapsedS);
  });
  const fastChangeM = smoothedDistancesM.fast - history.smoothedDistancesM.fast;
  return {
    ...history,
    t: fix.t,
    smoothedDistancesM,
    radialVelocityMPerS: updateRadialVelocity(history.radialVelocityMPerS, fastChangeM, elapsedS),
    recentSamples: addRecentSample(history.recentSamples, fix),
    steppedAt: isOutwardStep(history.recentSamples, fix) ? fix.t : history.steppedAt,
  };
}

export function addSwingMinute(
  history: SwingHistory,
  mean: Position,
  anchor: Position,
): SwingHistory {
  const distanceM = roundToDecimetre(getDistanceM(anchor, mean));
  const usualPosition = history.usualPosition ?? mean;
  const turnDeg = getBearingDeg(anchor, mean) - getBearingDeg(anchor, usualPosition);
  const minuteCount = Math.min(history.minuteDistancesM.length + 1, USUAL_POSITION_MINUTES);
  return {
    ...history,
    minuteDistancesM: [distanceM, ...history.minuteDistancesM.slice(0, HISTORY_MINUTES - 1)],
    usualPosition: interpolatePosition(usualPosition, mean, 1 / minuteCount),
    turnDeg: Math.abs(normalizeLongitude(turnDeg)),
  };
}

/**
 * The smoothed distances, with the fast one projected outward by `LOOK_AHEAD_S`. A multipath
 * excursion starts as fast as a drag, so the projection fades out as `noiseLevel` rises to 1.
 */
export function getProjectedDistancesM(
  { smoothedDistancesM, radialVelocityMPerS }: SwingHistory,
  noiseLevel: number,
): TimescaleDistances {
  const lookAheadM = clamp(radialVelocityMPerS * LOOK_AHEAD_S, 0, MAX_LOOK_AHEAD_M);
  return { ...smoothedDistancesM, fast: smoothedDistancesM.fast + (1 - noiseLevel) * lookAheadM };
}

/** Speed over the last `SPEED_BASELINE_M` away from the anchor, or null without such a movement. */
export function getOutwardSpeedMPerS(history: SwingHistory): number | null {
  const [latest] = history.recentSamples;
  if (!latest) return null;
  const minuteSamples = history.minuteDistancesM.map((distanceM, index) => ({
    t: latest.t - (index + 1) * 60_000,
    distanceM,
  }));
  const start = [...history.recentSamples, ...minuteSamples].find(
    ({ distanceM }) => latest.distanceM - distanceM >= SPEED_BASELINE_M,
  );
  return start ? (latest.distanceM - start.distanceM) / getElapsedS(start, latest) : null;
}
