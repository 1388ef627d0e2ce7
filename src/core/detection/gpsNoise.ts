import { z } from 'zod';

import { getDistanceM, getOffset } from '../geo/geodesy';
import type { Position } from '../geo/position';
import { covarianceSchema, getMinorDeviation } from './covariance';
import { jumpCounterSchema, updateJumpCounter } from './jumpCounter';
import { minuteMeansSchema, updateMinuteMeans, type TimedPosition } from './minuteMeans';

/** A clear sky gives a scatter of 1.5 to 2.5 m, and poor reception 4 m or more. */
const JUMPY_SCATTER_M = 3.5;
/** Three jumps within a few minutes. */
const JUMPY_JUMP_COUNT = 2.1;
/** One jump within the last three minutes. */
const RECENT_JUMP_COUNT = 0.7;

/** The assumed scatter until it is measured, and its weight in samples. */
const PRIOR_SCATTER_M = 3;
const PRIOR_SAMPLE_COUNT = 4;
/** Poor reception has quiet spells of up to an hour, which the average has to outlast. */
const MAX_SAMPLE_COUNT = 120;
/** A shorter average notices when reception worsens, as when the phone is taken below deck. */
const RECENT_SAMPLE_COUNT = 15;
/** Discounts the shorter average by its sampling error. */
const RECENT_SCATTER_WEIGHT = 0.8;
/** Bounds the influence of a single event, such as the phone being moved. */
const MAX_SAMPLE_M = 12;
/** Net travel in two minutes beyond which the boat itself is taken to be moving. */
const MAX_TRAVEL_M = 20;
/** GPS error in an arbitrary direction, relative to its direction of least spread. */
const TYPICAL_ANISOTROPY = 1.35;
const MAX_ANISOTROPY = 2.2;

/** A boat under way covers more than this in a minute. */
const MAX_STATIONARY_TRAVEL_M = 60;
const MAX_ANCHORED_SPEED_M_PER_S = 1.5;
const MAX_UNDER_WAY_SPEED_M_PER_S = 4;

export const gpsNoiseSchema = z.object({
  minuteMeans: minuteMeansSchema,
  jumps: jumpCounterSchema,
  /** A sample is the second difference of three minute means, in which steady motion cancels. */
  sampleCount: z.number(),
  /** Mean square of the samples along the rode, where the boat moves least, in m². */
  radialVariance: z.number(),
  recentRadialVariance: z.number(),
  covariance: covarianceSchema,
});

/** GPS noise measured from the positions, since reported accuracy often understates it. */
export type GpsNoise = z.infer<typeof gpsNoiseSchema>;

type MeanTriple = [Position, Position, Position];

export function createGpsNoise(): GpsNoise {
  const variance = PRIOR_SCATTER_M ** 2;
  const minorVariance = variance / TYPICAL_ANISOTROPY ** 2;
  return {
    minuteMeans: { pending: null, completed: [] },
    jumps: { referenceFix: null, count: 0 },
    sampleCount: PRIOR_SAMPLE_COUNT,
    radialVariance: variance,
    recentRadialVariance: variance,
    covariance: { xx: minorVariance, yy: minorVariance, xy: 0 },
  };
}

function getSecondDifference([a, b, c]: MeanTriple, getValue: (mean: Position) => number): number {
  return getValue(a) - 2 * getValue(b) + getValue(c);
}

function updateMean(mean: number, value: number, sampleCount: number): number {
  return mean + (value - mean) / sampleCount;
}

function addPlanarSample(noise: GpsNoise, means: MeanTriple): GpsNoise {
  const sampleCount = Math.min(noise.sampleCount + 1, MAX_SAMPLE_COUNT);
  const eastM = getSecondDifference(means, (mean) => getOffset(means[0], mean).eastM);
  const northM = getSecondDifference(means, (mean) => getOffset(means[0], mean).northM);
  const covariance = {
    xx: updateMean(noise.covariance.xx, eastM * eastM, sampleCount),
    yy: updateMean(noise.covariance.yy, northM * northM, sampleCount),
    xy: updateMean(noise.covariance.xy, eastM * northM, sampleCount),
  };
  return { ...noise, sampleCount, covariance };
}

function addRadialSample(noise: GpsNoise, means: MeanTriple, anchor: Position): GpsNoise {
  const sampleM = getSecondDifference(means, (mean) => getDistanceM(anchor, mean));
  const square = Math.min(sampleM ** 2, MAX_SAMPLE_M ** 2);
  const recentSampleCount = Math.min(noise.sampleCount, RECENT_SAMPLE_COUNT);
  return {
    ...noise,
    radialVariance: updateMean(noise.radialVariance, square, noise.sampleCount),
    recentRadialVariance: updateMean(noise.recentRadialVariance, square, recentSampleCount),
  };
}

function addSample(noise: GpsNoise, anchor: Position | null): GpsNoise {
  const [last, middle, first] = noise.minuteMeans.completed;
  if (!first || !middle || !last) return noise;
  const hasJumped = noise.jumps.count >= RECENT_JUMP_COUNT;
  if (getDistanceM(first, last) > MAX_TRAVEL_M && !hasJumped) return noise;

  const next = addPlanarSample(noise, [first, middle, last]);
  if (anchor) return addRadialSample(next, [first, middle, last], anchor);
  const variance = (TYPICAL_ANISOTROPY * getMinorDeviation(next.covariance)) ** 2;
  return { ...next, radialVariance: variance, recentRadialVariance: variance };
}

function isStationary({ minuteMeans }: GpsNoise): boolean {
  const [last, previous] = minuteMeans.completed;
  return !!last && !!previous && getDistanceM(previous, last) <= MAX_STATIONARY_TRAVEL_M;
}

/** Adds one fix. Without an `anchor`, only the direction of least spread is measured. */
export function updateGpsNoise(
  noise: GpsNoise,
  { lat, lon, t }: TimedPosition,
  anchor: Position | null = null,
): GpsNoise {
  const fix = { lat, lon, t };
  const maxSpeedMPerS =
    anchor || isStationary(noise) ? MAX_ANCHORED_SPEED_M_PER_S : MAX_UNDER_WAY_SPEED_M_PER_S;
  const minuteMeans = updateMinuteMeans(noise.minuteMeans, fix);
  const next = { ...noise, minuteMeans, jumps: updateJumpCounter(noise.jumps, fix, maxSpeedMPerS) };
  return minuteMeans.completed === noise.minuteMeans.completed ? next : addSample(next, anchor);
}

export function getScatterM(noise: GpsNoise): number {
  const recentScatterM = RECENT_SCATTER_WEIGHT * Math.sqrt(noise.recentRadialVariance);
  const radialScatterM = Math.max(Math.sqrt(noise.radialVariance), recentScatterM);
  // When the pin is misplaced, yaw appears as movement along the rode.
  return Math.min(radialScatterM, MAX_ANISOTROPY * getMinorDeviation(noise.covariance));
}

export function isNoiseJumpy(noise: GpsNoise): boolean {
  return getScatterM(noise) >= JUMPY_SCATTER_M || noise.jumps.count >= JUMPY_JUMP_COUNT;
}
