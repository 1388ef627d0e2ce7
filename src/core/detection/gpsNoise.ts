import { z } from 'zod';

import { getDistanceM, getOffset } from '../geo/geodesy';
import type { Position } from '../geo/position';
import {
  minuteMeansSchema,
  timedPositionSchema,
  updateMinuteMeans,
  type TimedPosition,
} from './minuteMeans';
import { getElapsedS } from './smoothing';
import { clamp } from './statistics';

/** Receivers with a clear sky stay below the first scatter, and obstructed ones above the second. */
const CLEAR_SCATTER_M = 2.8;
const POOR_SCATTER_M = 3.4;
/** Until it is measured, the scatter is assumed to lie between the two. */
const PRIOR_SCATTER_M = 3;
const PRIOR_SAMPLE_COUNT = 4;
/** Poor reception has quiet spells of up to an hour, which the average has to outlast. */
const MAX_SAMPLE_COUNT = 120;
/** Bounds the influence of a single event, such as the phone being moved. */
const MAX_SAMPLE_M = 10;
/** Net travel over three minute means beyond which the boat itself is taken to be moving. */
const MAX_TRAVEL_M = 15;
/** Scales a cross-track deviation to the value that the same noise gives along the rode. */
const CROSS_TRACK_SCALE = 5;

const UNCERTAINTY_SAMPLE_COUNT = 8;
const MAX_UNCERTAINTY = 0.35;
const MARGIN_SCATTER_RATIO = 3.2;
const MAX_MARGIN_M = 20;

/** A jump exceeds what a boat covers at 8 knots by this distance. */
const JUMP_DISTANCE_M = 8;
const MAX_BOAT_SPEED_M_PER_S = 4;
const JUMP_MEMORY_S = 600;
const JUMPY_JUMP_COUNT = 2.5;

export const gpsNoiseSchema = z.object({
  previousFix: timedPositionSchema.nullable(),
  minuteMeans: minuteMeansSchema,
  sampleCount: z.number(),
  /** Mean squares, in m², of the deviations along the rode and across the boat's track. */
  radialVariance: z.number(),
  crossTrackVariance: z.number(),
  /** Decays with a time constant of `JUMP_MEMORY_S`. */
  jumpCount: z.number(),
});

/** GPS noise measured from the positions, since reported accuracy often understates it. */
export type GpsNoise = z.infer<typeof gpsNoiseSchema>;

type MeanTriple = [TimedPosition, TimedPosition, TimedPosition];

export function createGpsNoise(): GpsNoise {
  return {
    previousFix: null,
    minuteMeans: { pending: null, completed: [] },
    sampleCount: PRIOR_SAMPLE_COUNT,
    radialVariance: PRIOR_SCATTER_M ** 2,
    crossTrackVariance: PRIOR_SCATTER_M ** 2,
    jumpCount: 0,
  };
}

/** Second difference of the distance from `anchor`. Swinging and steady dragging both cancel. */
function getRadialDeviationM([first, middle, last]: MeanTriple, anchor: Position): number {
  const outerSumM = getDistanceM(anchor, first) + getDistanceM(anchor, last);
  return Math.abs(outerSumM - 2 * getDistanceM(anchor, middle));
}

/** Smallest height of the triangle. Any motion along one line cancels. */
function getCrossTrackDeviationM([first, middle, last]: MeanTriple): number {
  const toFirst = getOffset(middle, first);
  const toLast = getOffset(middle, last);
  const doubleArea = Math.abs(toFirst.eastM * toLast.northM - toFirst.northM * toLast.eastM);
  const longestSideM = Math.max(
    getDistanceM(first, middle),
    getDistanceM(middle, last),
    getDistanceM(first, last),
  );
  return longestSideM === 0 ? 0 : (CROSS_TRACK_SCALE * doubleArea) / longestSideM;
}

function addSample(noise: GpsNoise, anchor: Position | null): GpsNoise {
  const [last, middle, first] = noise.minuteMeans.completed;
  if (!first || !middle || !last || getDistanceM(first, last) > MAX_TRAVEL_M) return noise;

  const crossTrackM = getCrossTrackDeviationM([first, middle, last]);
  const radialM = anchor ? getRadialDeviationM([first, middle, last], anchor) : crossTrackM;
  const sampleCount = Math.min(noise.sampleCount + 1, MAX_SAMPLE_COUNT);
  const updateVariance = (variance: number, sampleM: number) =>
    variance + (Math.min(sampleM, MAX_SAMPLE_M) ** 2 - variance) / sampleCount;
  return {
    ...noise,
    sampleCount,
    radialVariance: updateVariance(noise.radialVariance, radialM),
    crossTrackVariance: updateVariance(noise.crossTrackVariance, crossTrackM),
  };
}

function countJumps({ previousFix, jumpCount }: GpsNoise, fix: TimedPosition): number {
  if (!previousFix) return jumpCount;
  const elapsedS = getElapsedS(previousFix, fix);
  const isJump =
    getDistanceM(previousFix, fix) > JUMP_DISTANCE_M + MAX_BOAT_SPEED_M_PER_S * elapsedS;
  return jumpCount * Math.exp(-elapsedS / JUMP_MEMORY_S) + (isJump ? 1 : 0);
}

/** Adds one fix. `anchor` is null before the anchor is down. */
export function updateGpsNoise(
  noise: GpsNoise,
  { lat, lon, t }: TimedPosition,
  anchor: Position | null = null,
): GpsNoise {
  const fix = { lat, lon, t };
  const minuteMeans = updateMinuteMeans(noise.minuteMeans, fix);
  const next = { ...noise, previousFix: fix, minuteMeans, jumpCount: countJumps(noise, fix) };
  return minuteMeans.completed === noise.minuteMeans.completed ? next : addSample(next, anchor);
}

/** The boat's own motion can only add to either variance, so the smaller is the better estimate. */
export function getScatterM(noise: GpsNoise): number {
  return Math.sqrt(Math.min(noise.radialVariance, noise.crossTrackVariance));
}

/** A short measurement often misses the excursions, so it is scaled up. */
function getScatterBoundM(noise: GpsNoise): number {
  return (
    getScatterM(noise) *
    (1 + Math.min(MAX_UNCERTAINTY, UNCERTAINTY_SAMPLE_COUNT / noise.sampleCount))
  );
}

/** 0 under a clear sky, rising to 1 with poor reception. */
export function getNoiseLevel(noise: GpsNoise): number {
  return clamp(
    (getScatterBoundM(noise) - CLEAR_SCATTER_M) / (POOR_SCATTER_M - CLEAR_SCATTER_M),
    0,
    1,
  );
}

/** Allowance for the multipath excursions that come with poor reception. Zero under a clear sky. */
export function getNoiseMarginM(noise: GpsNoise): number {
  return Math.min(
    MAX_MARGIN_M,
    getNoiseLevel(noise) * MARGIN_SCATTER_RATIO * getScatterBoundM(noise),
  );
}

export function isNoiseJumpy(noise: GpsNoise): boolean {
  return getScatterM(noise) >= POOR_SCATTER_M || noise.jumpCount >= JUMPY_JUMP_COUNT;
}
